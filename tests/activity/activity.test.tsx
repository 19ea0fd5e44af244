import { screen } from '@testing-library/react-native';

import { buildReminder, buildTask } from '@/tests/support/builders';
import { applyChange, press, TestApp } from '@/tests/support/test-app';

let app: TestApp;
beforeEach(() => {
  app = new TestApp();
});

test.each([
  ['Tasks', 'No tasks yet'],
  ['Reminders', 'No reminders yet'],
])('the %s tab has its own empty state', async (tabName, expectedTitle) => {
  await app.open('/activity');

  await press(tabName, 'tab');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('shows a new reminder at its time in the zone of the user', async () => {
  await app.open('/activity?tab=reminders');

  await applyChange(() =>
    app.server.save('reminders', buildReminder({ fireAt: '2020-01-09T17:00:00Z' })),
  );

  expect(await screen.findByText('Thu, Jan 9, 2020, 9:00 AM')).toBeOnTheScreen();
});

test('completes a task', async () => {
  const task = app.server.save('tasks', buildTask());
  await app.open('/activity');

  await press(task.title, 'checkbox');

  expect(screen.getByRole('checkbox', { name: task.title })).toBeChecked();
  expect(app.server.get('tasks', task.id).done).toBe(true);
});

test('deletes a reminder after confirmation', async () => {
  const reminder = app.server.save('reminders', buildReminder());
  await app.open('/activity?tab=reminders');

  await press(`Delete ${reminder.text}`);
  await press('Delete');

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  expect(app.server.list('reminders')).toEqual([]);
});
