import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useChangeAnnouncement } from './use-announcement';

function renderAnnouncement() {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { rerender } = renderHook(
    ({ id, message }: { id: string; message: string }) => useChangeAnnouncement(id, message),
    { initialProps: { id: 'order-1', message: 'Pending' } },
  );
  return { announce, rerender };
}

it('announces a new message of the same subject, and not the first one', () => {
  const { announce, rerender } = renderAnnouncement();

  rerender({ id: 'order-1', message: 'Accepted' });

  expect(announce.mock.calls).toEqual([['Accepted']]);
});

it('announces nothing when a list reuses the component for another subject', () => {
  const { announce, rerender } = renderAnnouncement();

  rerender({ id: 'order-2', message: 'Accepted' });

  expect(announce).not.toHaveBeenCalled();
});
