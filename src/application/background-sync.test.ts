import { FakeSystemNotifications } from '@/dev/stand-ins/fake-system-notifications';
import { setUpAppState } from '@/dev/test-utilities/app-state';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { createNotification } from '@/dev/test-utilities/fixtures/notifications';
import { createPaidOrder } from '@/dev/test-utilities/fixtures/orders';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { mockMissedNotifications } from '@/dev/test-utilities/mock-installation';
import { createReminder, type ReminderOrder } from '@/hooks/reminders/reminders';
import { updatePickupCode } from '@/stores/pickup-code-store';
import { addPendingRevocation } from '@/stores/revocation-store';
import { clearAccountData, startSession } from '@/stores/store-lifecycle';

import { runBackgroundSync } from './background-sync';

let systemNotifications: FakeSystemNotifications;

async function setUpReminder() {
  updatePickupCode(createPaidOrder());
  await createReminder(createPaidOrder() as ReminderOrder);
}

beforeEach(() => {
  systemNotifications = new FakeSystemNotifications();
  setUpAppState({ user: createUser(), services: { systemNotifications } });
  mockApi('GET /orders', createPage([]));
  mockMissedNotifications([createNotification()]);
});

it('shows a missed notification once', async () => {
  const showNotification = jest.spyOn(systemNotifications, 'showNotification');

  await runBackgroundSync();
  await runBackgroundSync();

  expect(showNotification).toHaveBeenCalledTimes(1);
});

it('replaces the notification of a conversation with its latest message', async () => {
  const message = createNotification({ kind: 'message', conversationId: 'conversation-1' });
  mockMissedNotifications([{ ...message, id: 'notification-2', body: 'Latest' }, message]);

  await runBackgroundSync();

  expect([...systemNotifications.shown.values()]).toMatchObject([{ body: 'Latest' }]);
});

it('cancels the reminder of an order that has ended', async () => {
  await setUpReminder();

  await runBackgroundSync();

  expect(systemNotifications.scheduled.size).toBe(0);
});

it('keeps the reminder of an active order', async () => {
  await setUpReminder();
  mockApi('GET /orders', createPage([createPaidOrder()]));

  await runBackgroundSync();

  expect(systemNotifications.scheduled.size).toBe(1);
});

describe('after sign-out', () => {
  it('has removed the shown notifications and the reminders', async () => {
    await runBackgroundSync();
    await setUpReminder();

    await clearAccountData();

    expect([...systemNotifications.shown, ...systemNotifications.scheduled]).toEqual([]);
  });

  it('sends a pending revocation', async () => {
    const revokeSession = mockApi('POST /auth/sign-out');
    addPendingRevocation('test-token');
    await clearAccountData();

    await runBackgroundSync();

    expect(revokeSession).toHaveBeenCalledTimes(1);
  });

  it('does not register the installation', async () => {
    const registerInstallation = mockMissedNotifications([createNotification()]);
    await clearAccountData();

    await runBackgroundSync();

    expect(registerInstallation).not.toHaveBeenCalled();
  });

  it('drops a response that was meant for the previous user', async () => {
    const nextSession = { token: 'next-token', user: createUser({ id: 'user-2' }) };
    const userChange = Promise.resolve().then(() => startSession(nextSession));
    mockMissedNotifications(userChange.then(() => [createNotification()]));

    await runBackgroundSync();

    expect(systemNotifications.shown.size).toBe(0);
  });
});
