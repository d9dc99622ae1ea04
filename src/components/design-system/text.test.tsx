import { render, screen } from '@testing-library/react-native';

import { Text } from './text';

it('renders a string unchanged', () => {
  render(<Text>Je passe demain, 18:00 – 19:00</Text>);

  expect(screen.getByText(/^Je passe/).children).toEqual(['Je passe demain, 18:00 – 19:00']);
});
