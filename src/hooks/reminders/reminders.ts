import { requestPermission } from '@/hooks/use-permission';
import { formatPickupAddress } from '@/lib/addresses';
import { formatPlainTimeRange } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { formatOrderTitle } from '@/lib/orders';
import type { Location, Order, TimeWindow } from '@/services/api/generated';
import { getServerTime, serverClock } from '@/services/api/server-clock';
import { getAppServices } from '@/services/app-services';
import { removeReminder, updateReminder, useNotificationStore } from '@/stores/notification-store';
import { usePickupCodeStore } from '@/stores/pickup-code-store';

export type ReminderOrder = Order & { window: TimeWindow; location: Location };

const LEAD_TIME_MS = 60 * 60_000;

function getNotificationKey(orderId: string): string {
  return `reminder-${orderId}`;
}

/** The texts never hold the pickup code: a lock screen shows them, and calendars are shared. */
function describeOrder(order: ReminderOrder) {
  const { handover, location, partnerName } = order;
  const titleKey = handover?.mode === 'delivery' ? 'deliveryTitle' : 'pickupTitle';
  return {
    title: i18n.t(`reminder.${titleKey}`, { partnerName }),
    items: formatOrderTitle(order),
    address: formatPickupAddress(location, handover),
  };
}

async function scheduleNotification(order: ReminderOrder): Promise<void> {
  if ((await requestPermission('systemNotifications')) !== 'granted') return;

  const startMs = Date.parse(order.window.start);
  const hasLeadTime = startMs - LEAD_TIME_MS > getServerTime().getTime();
  const timeMs = hasLeadTime ? startMs - LEAD_TIME_MS : startMs;
  const { title, items, address } = describeOrder(order);
  await getAppServices().systemNotifications.scheduleNotification(
    {
      key: getNotificationKey(order.id),
      title,
      body: [formatPlainTimeRange(order.window), items, address].join(' · '),
      target: { path: `/orders/${order.id}` },
    },
    new Date(timeMs - serverClock.getState().offsetMs),
  );
  updateReminder(order.id, { notificationTime: new Date(timeMs).toISOString() });
}

async function addCalendarEvent(order: ReminderOrder): Promise<void> {
  const { title, items, address } = describeOrder(order);
  const hasCalendarEvent = await getAppServices().calendar.addEvent({
    title,
    notes: i18n.t('reminder.eventNotes', { items }),
    location: address,
    startDate: new Date(order.window.start),
    endDate: new Date(order.window.end),
  });
  updateReminder(order.id, { hasCalendarEvent });
}

/** Creates the parts of the reminder that are missing. Each works without the other. */
export async function createReminder(order: ReminderOrder): Promise<void> {
  const existing = useNotificationStore.getState().remindersByOrderId[order.id];
  try {
    if (!existing?.notificationTime) await scheduleNotification(order);
  } finally {
    if (!existing?.hasCalendarEvent) await addCalendarEvent(order);
  }
}

/** An order is active while its pickup code is saved. The calendar is write-only, so its event stays. */
export async function cancelInactiveReminders(): Promise<void> {
  const activeOrderIds = usePickupCodeStore.getState().orders.map(({ id }) => id);
  for (const orderId of Object.keys(useNotificationStore.getState().remindersByOrderId)) {
    if (activeOrderIds.includes(orderId)) continue;
    await getAppServices().systemNotifications.cancelNotification(getNotificationKey(orderId));
    removeReminder(orderId);
  }
}
