import { render, screen } from '@testing-library/react-native';

import { Text } from './text';

it('allows no line break inside a time range', () => {
  render(<Text>Today, 18:00 – 19:00</Text>);

  expect(screen.getByText(/^Today/).children).toEqual(['Today, 18:00\u00a0–\ufeff\u00a019:00']);
});

it('allows a line break at any other dash', () => {
  render(<Text>Today, 23:00 – tomorrow, 01:00</Text>);

  expect(screen.getByText(/^Today/).children).toEqual(['Today, 23:00 – tomorrow, 01:00']);
});
