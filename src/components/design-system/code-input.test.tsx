import { render, screen, userEvent } from '@testing-library/react-native';

import { CodeInput } from './code-input';

const onComplete = jest.fn();

beforeEach(() => {
  render(<CodeInput label="Code" value="" onChange={jest.fn()} onComplete={onComplete} />);
});

it('accepts a pasted code that contains spaces', async () => {
  await userEvent.paste(screen.getByLabelText('Code'), ' 082 913 ');

  expect(onComplete).toHaveBeenCalledWith('082913');
});

it('does not complete with five digits', async () => {
  await userEvent.paste(screen.getByLabelText('Code'), '08291');

  expect(onComplete).not.toHaveBeenCalled();
});
