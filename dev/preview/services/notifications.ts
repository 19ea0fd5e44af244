import type {
  LocalNotification,
  NotificationListener,
  NotificationService,
} from '@/services/device/notifications';

// `setTimeout` fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const scheduledEntries = new Map<string, { notification: LocalNotification; timer?: number }>();
let currentListener: NotificationListener | null = null;

function showNotification({ id, title, body, data }: LocalNotification): void {
  cancelScheduled(id);
  new Notification(title, { body, tag: id }).onclick = () =>
    currentListener?.onResponse('open', data);
}

function cancelScheduled(id: string): void {
  window.clearTimeout(scheduledEntries.get(id)?.timer);
  scheduledEntries.delete(id);
}

/** Rings local reminders as browser notifications. Pushes end at the dev server's stand-in. */
export const previewNotifications: NotificationService = {
  configure: async () => undefined,
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'notifications' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  requestPermission: async () => void (await Notification.requestPermission()),
  openSystemSettings: async () =>
    window.alert('Allow notifications in the browser’s site settings.'),
  getPushToken: async () => 'ExponentPushToken[browser-preview]',
  listScheduled: async () => [...scheduledEntries.values()].map(({ notification }) => notification),
  async scheduleReminder(notification, fireTime) {
    if (fireTime === null) return showNotification(notification);
    cancelScheduled(notification.id);
    const delayMs = Math.min(fireTime - Date.now(), MAX_TIMEOUT_MS);
    const timer = window.setTimeout(() => showNotification(notification), delayMs);
    scheduledEntries.set(notification.id, { notification, timer });
  },
  cancelScheduled: async (id) => cancelScheduled(id),
  reset: async () => [...scheduledEntries.keys()].forEach(cancelScheduled),
  subscribe(listener) {
    currentListener = listener;
    return () => (currentListener = null);
  },
};
