import { screen } from '@testing-library/react-native';

import { buildAgent, buildReminder } from '@/tests/support/builders';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';

let app: TestApp;
let agentId: string;
let replyData: object;
beforeEach(() => {
  app = new TestApp();
  agentId = app.server.save('agents', buildAgent()).id;
  replyData = { kind: 'reply', userId: app.server.user.id, agentId };
});

test('acceptance check 4: a reminder asked for in chat is listed and rings at its time', async () => {
  const fireAt = '2099-01-09T17:00:00Z';
  const { notifications } = app.services;
  await app.open(`/agents/${agentId}`);
  await enterText('Message', 'remind me to call the plumber tomorrow at 9');
  await press('Send');
  await applyChange(() => app.server.save('reminders', buildReminder({ fireAt })));

  await app.launch('/activity?tab=reminders');
  expect(screen.getByText('Fri, Jan 9, 2099, 9:00 AM')).toBeOnTheScreen();

  notifications.ringUntil('2099-01-09T16:59:59Z');
  expect(notifications.alerts).toEqual([]);
  notifications.ringUntil(fireAt);
  expect(notifications.alerts).toEqual(['Call the plumber']);
});

test('a banner leads to the system settings when notifications are denied', async () => {
  app.services.notifications.permission = 'denied';
  await app.open('/activity');

  await press('Open settings');

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  expect(app.services.notifications.openSystemSettings).toHaveBeenCalled();
});

test('a tap opens the thread from a cold start', async () => {
  app.services.notifications.respond('open', replyData);

  await app.open();

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('a tap on a reminder opens the Reminders tab', async () => {
  await app.open();

  await applyChange(() =>
    app.services.notifications.respond('open', { ...replyData, kind: 'reminder' }),
  );

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});

test('a push is not shown while its thread is open', async () => {
  const { notifications } = app.services;
  await app.open(`/agents/${agentId}`);

  await notifications.receivePush('Same thread', replyData);
  await notifications.receivePush('Other thread', { ...replyData, agentId: app.server.guide.id });

  expect(notifications.alerts).toEqual(['Other thread']);
});

test('saves quiet hours', async () => {
  await app.open('/settings');

  await press('Notifications');
  await press('Quiet hours', 'switch');
  await press('Until');
  await enterText('Time picker', '08:30');
  await press('Save');

  expect(await screen.findByText('Quiet from 10:00 PM to 8:30 AM')).toBeOnTheScreen();
  expect(app.server.user.quietHours).toEqual({ start: '22:00', end: '08:30' });
});
