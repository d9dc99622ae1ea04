import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { showToast, ToastHost } from './toast';

jest.useFakeTimers();

beforeEach(() => {
  render(<ToastHost />);
  act(() => showToast('Added to favourites'));
});

it('announces the message', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added to favourites');
});

it('disappears after 4 seconds', () => {
  const toast = screen.getByRole('alert');

  act(() => jest.advanceTimersByTime(4000));

  expect(toast).not.toBeOnTheScreen();
});

it('leaves no timer after it unmounts', () => {
  screen.unmount();

  act(() => jest.advanceTimersByTime(1000));

  expect(jest.getTimerCount()).toBe(0);
});

it('stays above an open keyboard', () => {
  jest.mocked(useKeyboardState).mockReturnValueOnce(300);

  screen.rerender(<ToastHost />);

  expect(screen.getByTestId('toast-container')).toHaveStyle({ bottom: 388 });
});
