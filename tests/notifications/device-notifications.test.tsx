import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { labels } from '@/locales/en/notifications.json';
import { deviceNotifications } from '@/services/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high', DEFAULT: 'default', LOW: 'low' },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const listener = {
  shouldPresentPush: async () => false,
  onResponse: jest.fn(),
  onPushTokenChange: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('creates the channels and the category that the server names', async () => {
  await deviceNotifications.configure(labels);

  const channels = nativeModule.setNotificationChannelAsync.mock.calls.map(
    ([id, { importance }]) => `${id}:${importance}`,
  );
  expect(channels).toEqual(
    Platform.OS === 'android' ? ['reminders:high', 'updates:default', 'silent:low'] : [],
  );
  expect(nativeModule.setNotificationCategoryAsync.mock.calls).toMatchObject([
    ['reminder', [{ identifier: 'done' }, { identifier: 'snooze' }]],
  ]);
});

test('passes on the button that launched the app, and clears it', () => {
  const data = { kind: 'reminder' };
  nativeModule.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: 'snooze',
    notification: { request: { identifier: 'id', content: { data } } },
  } as never);

  deviceNotifications.subscribe(listener);

  expect(listener.onResponse).toHaveBeenCalledWith('snooze', data);
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ type: 'push' }, false],
  [{ type: 'date' }, true],
  [null, true],
])('only a push can be suppressed: trigger %j', async (trigger, isShown) => {
  deviceNotifications.subscribe(listener);
  const handler = nativeModule.setNotificationHandler.mock.calls[0]?.[0];

  const behavior = await handler?.handleNotification({
    request: { trigger, content: {} },
  } as never);

  expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldPlaySound: isShown });
});
