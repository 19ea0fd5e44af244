import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationAction = 'open' | 'done' | 'snooze';
export type NotificationLabels = Record<
  'reminders' | 'updates' | 'silent' | 'done' | 'snooze',
  string
>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface NotificationListener {
  /** Decides whether a push that arrives in the foreground is shown. Local ones always are. */
  shouldPresentPush(data: unknown): Promise<boolean>;
  /** Also called for the notification that launched the app. */
  onResponse(action: NotificationAction, data: unknown): void;
  onPushTokenChange(): void;
}

export interface NotificationService {
  /** Creates the Android channels and the buttons of a reminder. */
  configure(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Resolves to null if the build has no Expo project or the token cannot be fetched now. */
  getPushToken(): Promise<string | null>;
  listScheduled(): Promise<LocalNotification[]>;
  /** Replaces a reminder with the same id. With a `fireTime` of null it rings at once. */
  scheduleReminder(notification: LocalNotification, fireTime: number | null): Promise<void>;
  cancelScheduled(id: string): Promise<void>;
  /** Removes everything scheduled or shown, and invalidates the push token. */
  reset(): Promise<void>;
  subscribe(listener: NotificationListener): () => void;
}

const REMINDER_CATEGORY = 'reminder';
const REMINDER_ACTIONS = ['done', 'snooze'] as const;

async function createChannels(labels: NotificationLabels): Promise<void> {
  const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;
  await Promise.all([
    Notifications.setNotificationChannelAsync('reminders', {
      name: labels.reminders,
      importance: HIGH,
    }),
    Notifications.setNotificationChannelAsync('updates', {
      name: labels.updates,
      importance: DEFAULT,
    }),
    Notifications.setNotificationChannelAsync('silent', {
      name: labels.silent,
      importance: LOW,
      sound: null,
    }),
  ]);
}

function subscribeToNotifications(listener: NotificationListener): () => void {
  Notifications.setNotificationHandler({
    async handleNotification({ request: { trigger, content } }) {
      const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
      const isShown = !isPush || (await listener.shouldPresentPush(content.data));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  function handleResponse({
    actionIdentifier,
    notification,
  }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // Android keeps a notification on screen after one of its buttons is pressed.
    void Notifications.dismissNotificationAsync(notification.request.identifier);
    const action = REMINDER_ACTIONS.find((name) => name === actionIdentifier) ?? 'open';
    listener.onResponse(action, notification.request.content.data);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  // Fetching the token also emits this event, so only a different value counts as a change.
  let previousToken: unknown;
  function handleToken({ data: token }: Notifications.DevicePushToken): void {
    if (previousToken !== undefined && token !== previousToken) listener.onPushTokenChange();
    previousToken = token;
  }

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addPushTokenListener(handleToken),
  ];
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    Notifications.setNotificationHandler(null);
  };
}

export const deviceNotifications: NotificationService = {
  async configure(labels) {
    if (Platform.OS === 'android') await createChannels(labels);
    // A killed app runs no code for a button unless the button opens it.
    const options = { opensAppToForeground: true };
    await Notifications.setNotificationCategoryAsync(
      REMINDER_CATEGORY,
      REMINDER_ACTIONS.map((identifier) => ({
        identifier,
        buttonTitle: labels[identifier],
        options,
      })),
    );
  },

  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  openSystemSettings: () => Linking.openSettings(),

  async getPushToken() {
    const projectId: string | undefined =
      Constants.expoConfig?.extra?.eas?.projectId ?? Constants.easConfig?.projectId;
    if (!projectId) return null;
    return Notifications.getExpoPushTokenAsync({ projectId }).then(
      ({ data }) => data,
      () => null,
    );
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      data: content.data ?? {},
    }));
  },

  async scheduleReminder({ id, ...content }, fireTime) {
    const channel = { channelId: 'reminders' };
    const immediateTrigger = Platform.OS === 'android' ? channel : null;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: 'default', categoryIdentifier: REMINDER_CATEGORY },
      trigger:
        fireTime === null
          ? immediateTrigger
          : { ...channel, type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireTime },
    });
  },

  cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async reset() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    // This needs the network on Android, and sign-out does not wait for it.
    Notifications.unregisterForNotificationsAsync().catch(() => undefined);
  },

  subscribe: subscribeToNotifications,
};
