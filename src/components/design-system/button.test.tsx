import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';

it('is disabled by a disabled reason', () => {
  render(<Button label="Pay" disabledReason="You are offline" />);

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

it('says why it is disabled', () => {
  render(<Button label="Pay" disabledReason="You are offline" />);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('ignores presses while loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Pay" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).not.toHaveBeenCalled();
});
