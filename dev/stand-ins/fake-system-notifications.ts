import type { Permission } from '@/services/device/permission';
import type {
  NotificationTarget,
  SystemNotification,
  SystemNotifications,
} from '@/services/device/system-notifications';

/** Keeps the notifications in memory, by key. */
export class FakeSystemNotifications implements SystemNotifications {
  readonly shown = new Map<string, SystemNotification>();
  readonly scheduled = new Map<string, SystemNotification & { date: Date }>();
  promptCount = 0;
  private tapListener?: (target: NotificationTarget) => void;
  private launchTarget?: NotificationTarget;

  /** `promptResult` is what the simulated user answers. */
  constructor(
    public permission: Permission = 'granted',
    private readonly promptResult: Permission = 'granted',
  ) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission !== 'requestable') return;
    this.promptCount += 1;
    this.permission = this.promptResult;
  }

  async showNotification(notification: SystemNotification) {
    this.shown.set(notification.key, notification);
  }

  async scheduleNotification(notification: SystemNotification, date: Date) {
    this.scheduled.set(notification.key, { ...notification, date });
  }

  async cancelNotification(key: string) {
    this.shown.delete(key);
    this.scheduled.delete(key);
  }

  async cancelAllNotifications() {
    this.shown.clear();
    this.scheduled.clear();
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void) {
    this.tapListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = undefined;
    return () => (this.tapListener = undefined);
  }

  /** Before the app has subscribed, this simulates the tap that launches it. */
  emitTap(target: NotificationTarget) {
    if (this.tapListener) this.tapListener(target);
    else this.launchTarget = target;
  }
}
