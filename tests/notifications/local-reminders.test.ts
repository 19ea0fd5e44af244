import { setImmediate as settlePromises } from 'node:timers/promises';

import type { Account } from '@/services/account/account';
import { Session } from '@/services/account/session';
import { deleteRecord, updateRecord } from '@/services/sync/record-edits';
import { buildReminder } from '@/tests/support/builders';
import { FakeServer } from '@/tests/support/fake-server';
import { createFakeServices, type FakeServices } from '@/tests/support/fakes';
import type { FakeNotifications } from '@/tests/support/fakes/notifications';
import { startAccount } from '@/tests/support/start-account';
import type { ReminderPublic } from '@/types/api.generated';

const FIRE_AT = '2099-01-09T17:00:00.000Z';
const LATER = '2099-01-10T17:00:00.000Z';
const PUSH_TOKEN = 'ExponentPushToken[test]';

let server: FakeServer;
let services: FakeServices;
let notifications: FakeNotifications;
let account: Account;
let reminder: ReminderPublic;
let pushData: { kind: string; userId: string; occurrenceId: string };

beforeEach(async () => {
  server = new FakeServer();
  services = createFakeServices(server);
  notifications = services.notifications;
  notifications.pushToken = PUSH_TOKEN;
  reminder = server.save('reminders', buildReminder({ text: 'Call', fireAt: FIRE_AT }));
  pushData = {
    kind: 'reminder',
    userId: server.user.id,
    occurrenceId: `${reminder.id}:${Date.parse(FIRE_AT) / 1_000}`,
  };
  account = await startAccount(services, server.createSession());
  await settlePromises();
});

async function listCopies(): Promise<string[]> {
  await settlePromises();
  return [...notifications.scheduled.values()]
    .sort((first, second) => first.fireTime - second.fireTime)
    .map(({ body, fireTime }) => `${body} ${new Date(fireTime).toISOString()}`);
}

test('registers the device with the occurrences that it holds', () => {
  expect(server.getRequestBodies('PUT /devices/current').at(-1)).toEqual({
    pushToken: PUSH_TOKEN,
    occurrenceIds: [pushData.occurrenceId],
  });
});

test.each([
  [{ fireAt: LATER }, [`Call ${LATER}`]],
  [{ text: 'Write' }, [`Write ${FIRE_AT}`]],
  [{ state: 'cancelled' as const }, []],
])('follows the edit %j from another device', async (changes, expectedCopies) => {
  server.update('reminders', reminder.id, changes);

  expect(await listCopies()).toEqual(expectedCopies);
});

test('cancels the copy of a reminder deleted on another device', async () => {
  server.remove('reminders', reminder.id);

  expect(await listCopies()).toEqual([]);
  expect(server.getRequestBodies('PUT /devices/current').at(-1)).toMatchObject({
    occurrenceIds: [],
  });
});

test('follows an offline edit and an offline deletion', async () => {
  services.network.setOnline(false);

  await updateRecord(account, 'reminders', reminder.id, { fireAt: LATER });
  expect(await listCopies()).toEqual([`Call ${LATER}`]);
  await deleteRecord(account, 'reminders', reminder.id);
  expect(await listCopies()).toEqual([]);
});

test('keeps copies when the app starts offline with no cache', async () => {
  account.stop();
  await account.cache.clear();
  services.network.setOnline(false);

  await startAccount(services, server.createSession());

  expect(await listCopies()).toEqual([`Call ${FIRE_AT}`]);
});

test('fault 8: schedules the soonest 60 of 100 reminders and tops them up', async () => {
  const reminders = Array.from({ length: 99 }, (_, index) =>
    buildReminder({
      text: String(index),
      fireAt: new Date(Date.parse(LATER) + index * 60_000).toISOString(),
    }),
  );
  const expectedCopies = [reminder, ...reminders].map(({ text, fireAt }) => `${text} ${fireAt}`);
  for (let index = 0; index < 99; index += 1)
    server.save('reminders', reminders[(index * 37) % 99]!);
  expect(await listCopies()).toEqual(expectedCopies.slice(0, 60));

  server.remove('reminders', reminder.id);

  expect(await listCopies()).toEqual(expectedCopies.slice(1, 61));
});

test.each([
  ['push', 'sync', 'copy'],
  ['sync', 'push', 'copy'],
  ['copy', 'sync', 'push'],
  ['copy', 'push', 'sync'],
] as const)('fault 9: rings once for the order %s, %s, %s', async (...eventNames) => {
  const events = {
    push: () => notifications.receivePush('Silent push', pushData),
    sync: () => server.update('reminders', reminder.id, { state: 'fired', lastFiredAt: FIRE_AT }),
    copy: () => notifications.ringUntil(FIRE_AT),
  };

  for (const eventName of eventNames) {
    await events[eventName]();
    expect([await listCopies(), notifications.alerts]).toEqual([[], ['Call']]);
  }
});

test('shows the push of a reminder with no local copy, once', async () => {
  const data = { ...pushData, occurrenceId: 'unknown:1' };

  await notifications.receivePush('Pay', data);
  await notifications.receivePush('Pay', data);

  expect(notifications.alerts).toEqual(['Pay']);
});

test.each([
  ['done', {}, 'cancelled'],
  ['snooze', {}, 'snoozed'],
  ['done', { rrule: 'FREQ=DAILY', fireAt: LATER }, 'scheduled'],
  ['snooze', { rrule: 'FREQ=DAILY', fireAt: LATER }, 'snoozed'],
  ['done', { fireAt: LATER }, 'scheduled'],
] as const)(
  'the %s button after the change %j leaves the state %s',
  async (action, changes, expectedState) => {
    server.update('reminders', reminder.id, changes);
    await settlePromises();

    notifications.respond(action, pushData);
    await settlePromises();

    expect(server.get('reminders', reminder.id).state).toBe(expectedState);
  },
);

test('signing out removes local reminders, the push token and the session', async () => {
  account.stop();
  const session = new Session(services);
  await session.signIn(server.createSession());

  await session.signOut('requested');

  expect([await listCopies(), notifications.pushToken]).toEqual([[], null]);
  expect(server.getRequestBodies('POST /auth/logout')).toHaveLength(1);
});
