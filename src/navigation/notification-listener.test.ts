import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FakeSystemNotifications } from '@/dev/stand-ins/fake-system-notifications';
import { getLastSocket } from '@/dev/test-utilities/fake-web-socket';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createNotification } from '@/dev/test-utilities/fixtures/notifications';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { mockMissedNotifications } from '@/dev/test-utilities/mock-installation';
import { renderApp } from '@/dev/test-utilities/render-app';
import type { Notification } from '@/services/api/generated';

import { navigationRef } from './navigation-ref';

let systemNotifications: FakeSystemNotifications;

const ORDER_ROUTE = { name: 'OrderDetail', params: { orderId: 'order-1' } };
const messageNotification = createNotification({
  kind: 'message',
  path: '/messages/conversation-1',
  conversationId: 'conversation-1',
});

async function launchApp(url?: string) {
  await renderApp({ user: createUser(), services: { systemNotifications }, url });
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await getLastSocket().acceptConnection();
}

function emitNotification(notification: Notification) {
  return getLastSocket().emitEvent('notification.new', notification);
}

function waitForRoute(expectedRoute: object) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
}

beforeEach(() => {
  systemNotifications = new FakeSystemNotifications();
  AppState.currentState = 'active';
});

describe('with the app open', () => {
  it('shows a toast instead of a system notification', async () => {
    await launchApp();

    await emitNotification(createNotification());

    expect(await screen.findByText('Refund of 6.50 €')).toBeOnTheScreen();
    expect(systemNotifications.shown.size).toBe(0);
  });

  it('opens the screen of a pressed toast', async () => {
    await launchApp();
    await emitNotification(createNotification());

    fireEvent.press(await screen.findByText('Refund of 6.50 €'));

    await waitForRoute(ORDER_ROUTE);
  });

  it('marks a notification of the conversation on screen as seen, without a toast', async () => {
    const markSeen = mockApi('POST /notifications/notification-1/seen');
    await launchApp('katouri://messages/conversation-1');

    await emitNotification(messageNotification);

    await waitFor(() => expect(markSeen).toHaveBeenCalled());
    expect(screen.queryByText(messageNotification.title)).not.toBeOnTheScreen();
  });

  it('shows a toast for another conversation', async () => {
    await launchApp('katouri://messages/conversation-2');

    await emitNotification(messageNotification);

    expect(await screen.findByText(messageNotification.title)).toBeOnTheScreen();
  });

  it('sums up several missed notifications in one toast', async () => {
    mockMissedNotifications([createNotification({ id: 'notification-2' }), createNotification()]);

    await renderApp({ user: createUser() });

    expect(await screen.findByText('2 new notifications')).toBeOnTheScreen();
  });
});

describe('with the app in the background', () => {
  it('shows a system notification, even for the open conversation', async () => {
    await launchApp('katouri://messages/conversation-1');
    AppState.currentState = 'background';

    await emitNotification(messageNotification);

    expect(systemNotifications.shown.size).toBe(1);
  });

  it('does not repeat a notification that was shown as a toast', async () => {
    await launchApp();
    await emitNotification(createNotification());
    AppState.currentState = 'background';

    await emitNotification(createNotification());

    expect(systemNotifications.shown.size).toBe(0);
  });
});

describe('a tap on a system notification', () => {
  it('opens its screen from a cold start, above the tabs', async () => {
    systemNotifications.emitTap({ path: '/orders/order-1' });

    await launchApp();

    await waitForRoute(ORDER_ROUTE);
    expect(navigationRef.canGoBack()).toBe(true);
  });

  it('opens an order card from a warm start', async () => {
    await launchApp();

    act(() => systemNotifications.emitTap({ path: '/messages/conversation-1?orderId=order-1' }));

    const params = { conversationId: 'conversation-1', orderId: 'order-1' };
    await waitForRoute({ name: 'Conversation', params });
  });

  it('opens another conversation above the one on screen', async () => {
    await launchApp('katouri://messages/conversation-1');
    await act(async () => systemNotifications.emitTap({ path: '/messages/conversation-2' }));

    await act(async () => navigationRef.goBack());

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ conversationId: 'conversation-1' });
  });

  it('opens the list for a path that this version lacks', async () => {
    await launchApp();

    act(() => systemNotifications.emitTap({ path: '/unknown/screen' }));

    await waitForRoute({ name: 'Notifications' });
  });
});

describe('the permission prompt', () => {
  beforeEach(() => {
    systemNotifications = new FakeSystemNotifications('requestable', 'requestable');
  });

  it('does not open before sign-in', async () => {
    await renderApp({ services: { systemNotifications } });
    await screen.findByRole('heading', { name: 'Welcome to Katouri' });

    expect(systemNotifications.promptCount).toBe(0);
  });

  it('opens once, even after a refusal', async () => {
    await launchApp();
    await screen.unmountAsync();

    await launchApp();

    expect(systemNotifications.promptCount).toBe(1);
  });
});
