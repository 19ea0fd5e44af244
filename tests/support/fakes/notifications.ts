import type {
  LocalNotification,
  NotificationAction,
  NotificationListener,
  NotificationPermission,
  NotificationService,
} from '@/services/device/notifications';

export class FakeNotifications implements NotificationService {
  permission: NotificationPermission = 'granted';
  pushToken: string | null = null;
  readonly scheduled = new Map<string, LocalNotification & { fireTime: number }>();
  /** The body of each notification that was shown. */
  readonly alerts: string[] = [];
  readonly configure = jest.fn(async () => undefined);
  readonly openSystemSettings = jest.fn(async () => undefined);
  listener: NotificationListener | null = null;
  private launchResponse: [NotificationAction, unknown] | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.permission = 'granted';
  }

  async getPushToken(): Promise<string | null> {
    return this.pushToken;
  }

  async listScheduled(): Promise<LocalNotification[]> {
    return [...this.scheduled.values()];
  }

  async scheduleReminder(notification: LocalNotification, fireTime: number | null): Promise<void> {
    if (fireTime === null) this.alerts.push(notification.body);
    else this.scheduled.set(notification.id, { ...notification, fireTime });
  }

  async cancelScheduled(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async reset(): Promise<void> {
    this.scheduled.clear();
    this.pushToken = null;
  }

  subscribe(listener: NotificationListener): () => void {
    this.listener = listener;
    if (this.launchResponse) listener.onResponse(...this.launchResponse);
    this.launchResponse = null;
    return () => (this.listener = null);
  }

  /** Rings what is scheduled up to `instant`, as the system would. */
  ringUntil(instant: string): void {
    for (const { id, body, fireTime } of this.scheduled.values()) {
      if (fireTime <= Date.parse(instant) && this.scheduled.delete(id)) this.alerts.push(body);
    }
  }

  async receivePush(body: string, data: unknown): Promise<void> {
    if (await this.listener?.shouldPresentPush(data)) this.alerts.push(body);
  }

  /** Taps a notification or one of its buttons. With no app running, the next launch gets it. */
  respond(action: NotificationAction, data: unknown): void {
    if (this.listener) this.listener.onResponse(action, data);
    else this.launchResponse = [action, data];
  }
}
