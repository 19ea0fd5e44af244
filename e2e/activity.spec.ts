import type { Page } from '@playwright/test';

import { getButton, getField, getVisibleText, sendMessage } from './support/actions';
import type { DevServer } from './support/dev-server';
import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;

test.use({ permissions: ['notifications'] });

async function listReminderPushes(server: DevServer): Promise<string[]> {
  const response = await fetch(`${server.url}/dev/pushes`);
  const pushes: { body: string; data: { kind: string } }[] = await response.json();
  return pushes.filter(({ data }) => data.kind === 'reminder').map(({ body }) => body);
}

async function chooseRepetition(page: Page, name: string): Promise<void> {
  await getButton(page, 'Repeat').click();
  await page.getByRole('radio', { name }).click();
}

test('acceptance check 4: a reminder asked for in chat fires at its time', async ({
  page,
  server,
  user,
  takeScreenshots,
}) => {
  const agent = await user.createAgent();
  const registration = page.waitForResponse('**/devices/current');
  await page.goto(`/agents/${agent.id}`);
  await registration;
  await sendMessage(page, 'remind me to call the plumber tomorrow at 9');
  await expect(getVisibleText(page, /I'll remind you/)).toBeVisible();
  await expect(getButton(page, 'Stop')).toBeHidden();
  const { items } = await (await user.api.get('/reminders')).json();

  await server.advanceClock((Date.parse(items[0].fireAt) - Date.now()) / 1_000 - 600);
  expect(await listReminderPushes(server)).toEqual([]);
  await server.advanceClock(600);

  await expect(getVisibleText(page, 'Reminder: Call the plumber')).toBeVisible();
  await expect.poll(() => listReminderPushes(server)).toEqual(['Call the plumber']);
  await takeScreenshots('reminder-fired');
});

test('acceptance check 9: an offline message shows as pending and is sent once on reconnect', async ({
  page,
  context,
  user,
}) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);
  await expect(getField(page, 'Message')).toBeVisible();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'You’re offline.')).toBeVisible();

  await sendMessage(page, 'add a task to pay rent');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await context.setOffline(false);

  await expect(getButton(page, 'Created task')).toHaveCount(1);
  await expect(getVisibleText(page, 'Pending')).toBeHidden();
});

test('a task edited without a server survives a restart and merges by field', async ({
  page,
  server,
  user,
  takeScreenshots,
}) => {
  const createTask = async (title: string, dayOffset: number) =>
    (
      await user.api.post('/tasks', {
        data: { title, due: new Date(Date.now() + dayOffset * DAY_MS) },
      })
    ).json();
  const task = await createTask('Send the invoice', 3);
  await createTask('Renew the domain', -2);
  await page.goto('/activity');
  await expect(getVisibleText(page, 'Overdue')).toBeVisible();
  await page.route(`${server.url}/tasks/**`, (route) => route.abort());

  await page.getByRole('checkbox', { name: task.title }).click();
  await user.api.patch(`/tasks/${task.id}`, { data: { title: 'Send the March invoice' } });
  await getButton(page, 'New task').click();
  await getField(page, 'Task').fill('Book the dentist');
  await page.getByRole('switch', { name: 'Due date' }).click();
  await getButton(page, 'Date').click();
  await takeScreenshots('task-form');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Book the dentist' })).toBeVisible();
  await page.reload();
  await page.unrouteAll();

  await expect
    .poll(async () => (await (await user.api.get('/tasks')).json()).items)
    .toContainEqual(expect.objectContaining({ title: 'Send the March invoice', done: true }));
  await expect(page.getByRole('checkbox', { name: 'Send the March invoice' })).toBeChecked();
  await takeScreenshots('tasks');
});

test('a repeating reminder is previewed, saved and snoozed', async ({
  page,
  user,
  takeScreenshots,
}) => {
  await user.api.post('/reminders', {
    data: { text: 'Call the plumber', fireAt: new Date(Date.now() + DAY_MS) },
  });
  await page.goto('/activity?tab=reminders');
  await getButton(page, 'New reminder').click();
  await getField(page, 'Remind me to').fill('Pay the rent');
  await chooseRepetition(page, 'Weekly');
  await takeScreenshots('reminder-form');
  await chooseRepetition(page, 'Last day of the month');
  await expect(getVisibleText(page, /GMT/)).toBeVisible();
  await getButton(page, 'Save').click();

  await getButton(page, 'Snooze Call the plumber').click();
  await getButton(page, '1 hour').click();

  await expect(getVisibleText(page, /^Snoozed until/)).toBeVisible();
  await expect(getVisibleText(page, /^Every month on the last day/)).toBeVisible();
  await takeScreenshots('reminder-list');
});

test('a morning pulse reports the open tasks', async ({ page, user, takeScreenshots }) => {
  await user.createAgent();
  await user.api.post('/tasks', { data: { title: 'Send the invoice' } });
  await page.goto('/activity?tab=routines');
  await expect(getVisibleText(page, 'No check-ins yet')).toBeVisible();
  await takeScreenshots('routines-empty');
  await getButton(page, 'New check-in').click();
  await getButton(page, 'Morning pulse').click();
  await takeScreenshots('routine-form');
  await getButton(page, 'Save').click();

  await getButton(page, 'Run now').click();

  await expect(getButton(page, /^Last run.*Open tasks: Send the invoice/)).toBeVisible();
  await takeScreenshots('routines');
});

test('a note edited on two devices keeps both texts', async ({
  page,
  context,
  user,
  takeScreenshots,
}) => {
  const note = await (
    await user.api.post('/notes', { data: { title: 'Trip', body: 'Pack light' } })
  ).json();
  await page.goto('/notes');
  await getButton(page, /^Trip/).click();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'You’re offline.')).toBeVisible();
  await getField(page, 'Note text').fill('Pack light\nBring the charger');
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
  await takeScreenshots('note-editor');
  await user.api.patch(`/notes/${note.id}`, { data: { body: 'Train leaves at 9' } });

  await context.setOffline(false);
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Trip Train leaves at 9/)).toBeVisible();
  await expect(
    getButton(page, /^Trip \(other version\) Pack light Bring the charger/),
  ).toBeVisible();
  await takeScreenshots('notes');
});

test('quiet hours are saved to the account', async ({ page, user, takeScreenshots }) => {
  await page.goto('/settings/notifications');
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await takeScreenshots('quiet-hours');

  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await (await user.api.get('/me')).json()).quietHours)
    .toEqual({ start: '22:00', end: '07:00' });
});
