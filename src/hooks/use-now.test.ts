import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useNow, useToday } from './use-now';

// 23:58 in Cayenne.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-13T02:58:00Z') }));

it('updates the time on return from the background', () => {
  const { result } = renderHook(() => useNow());
  jest.setSystemTime(new Date('2027-01-13T10:00:00Z'));

  act(() => focusManager.setFocused(true));

  expect(result.current).toEqual(new Date('2027-01-13T10:00:00Z'));
});

it('keeps the day until midnight in Cayenne', () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toEqual(new Date('2027-01-13T02:58:00Z'));
});

it('changes the day at midnight in Cayenne', () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(120_000));

  expect(result.current).toEqual(new Date('2027-01-13T03:00:00Z'));
});
