import { render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { DetailScreen } from './detail-screen';

it('passes taps to its content while the keyboard is open', () => {
  render(<DetailScreen onBack={jest.fn()}>{null}</DetailScreen>);

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});
