import { render, screen, userEvent } from '@testing-library/react-native';

import { Stepper } from './stepper';

it('stops at the minimum when a step would pass it', async () => {
  const onChange = jest.fn();
  render(<Stepper label="Weight" value={350} min={0} max={5000} step={500} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Decrease: Weight' }));

  expect(onChange).toHaveBeenCalledWith(0);
});

it('disables the increase button at the maximum', () => {
  render(<Stepper label="Quantity" value={5} min={1} max={5} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase: Quantity' })).toBeDisabled();
});
