import { screen } from '@testing-library/react-native';

import { buildJob, buildReminder, buildTask } from '@/tests/support/builders';
import { addCreationHandlers } from '@/tests/support/fake-server/creation-handlers';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';

// Friday, 12:30 in the user's zone.
const START_TIME = Date.parse('2027-01-08T20:30:00Z');
const getSystemTime = Date.now;

let app: TestApp;
beforeEach(() => {
  const offset = START_TIME - getSystemTime();
  Date.now = () => getSystemTime() + offset;
  app = new TestApp();
  addCreationHandlers(app.server);
});
afterAll(() => {
  Date.now = getSystemTime;
});

test.each([
  ['Tasks', 'No tasks yet'],
  ['Reminders', 'No reminders yet'],
  ['Jobs', 'No background jobs'],
  ['Check-ins', 'No check-ins yet'],
])('the %s tab has its own empty state', async (tabName, expectedTitle) => {
  await app.open('/activity');

  await press(tabName, 'tab');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

describe('tasks', () => {
  test('groups tasks by their due day in the zone of the user', async () => {
    app.server.save('tasks', buildTask({ title: 'Task 5', done: true }));
    app.server.save('tasks', buildTask({ title: 'Task 4' }));
    app.server.save('tasks', buildTask({ title: 'Task 3', due: '2027-01-09T08:00:00Z' }));
    app.server.save('tasks', buildTask({ title: 'Task 2', due: '2027-01-09T07:59:00Z' }));
    app.server.save('tasks', buildTask({ title: 'Task 1', due: '2027-01-08T20:00:00Z' }));

    await app.open('/activity');

    const texts = screen.getAllByText(/^(Task \d|Overdue|Today|Later|Done)$/);
    expect(texts.map(({ props }) => props.children).join()).toBe(
      'Overdue,Task 1,Today,Task 2,Later,Task 3,Task 4,Done,Task 5',
    );
  });

  test('creates a task that is due on a chosen day', async () => {
    await app.open('/activity');

    await press('New task');
    await enterText('Task', 'Pay rent');
    await press('Due date', 'switch');
    await press('Date');
    await press('Fri, Jan 15');
    await press('Save');

    expect(await screen.findByText('Due Fri, Jan 15')).toBeOnTheScreen();
    expect(app.server.list('tasks')).toMatchObject([
      { title: 'Pay rent', due: '2027-01-16T07:59:00.000Z' },
    ]);
  });

  test('sends only the field that was edited', async () => {
    const task = app.server.save('tasks', buildTask({ due: '2027-01-09T08:00:30Z' }));
    await app.open(`/tasks/${task.id}`);

    await enterText('Task', 'Send the quote');
    await press('Save');

    expect(app.server.getRequestBodies(`PATCH /tasks/${task.id}`)).toEqual([
      { title: 'Send the quote', updatedAt: expect.any(String) },
    ]);
  });

  test('completes a task offline and syncs it later', async () => {
    const task = app.server.save('tasks', buildTask());
    await app.open('/activity');
    await applyChange(() => app.services.network.setOnline(false));

    await press(task.title, 'checkbox');
    expect(screen.getByRole('checkbox', { name: task.title })).toBeChecked();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    await applyChange(() => app.services.network.setOnline(true));

    expect(app.server.get('tasks', task.id).done).toBe(true);
  });

  test('shows a rejected edit until it is discarded', async () => {
    const task = app.server.save('tasks', buildTask());
    app.server.failRequest('PATCH /tasks/:id', 500, 'internal_error');
    await app.open('/activity');

    await press(task.title, 'checkbox');
    expect(screen.getByText(/^Not synced/)).toBeOnTheScreen();
    await press('Options');
    await press('Discard change');

    expect(screen.getByRole('checkbox', { name: task.title })).not.toBeChecked();
  });
});

describe('reminders', () => {
  async function submitReminder(time: string, repetition: string): Promise<void> {
    await app.open('/activity?tab=reminders');
    await press('New reminder');
    await enterText('Remind me to', 'Stretch');
    await press('Time');
    await enterText('Time picker', time);
    await press('Repeat');
    await press(repetition, 'radio');
    await press('Save');
  }

  test('shows a new reminder at its time in the zone of the user', async () => {
    await app.open('/activity?tab=reminders');

    await applyChange(() =>
      app.server.save('reminders', buildReminder({ fireAt: '2020-01-09T17:00:00Z' })),
    );

    expect(await screen.findByText('Thu, Jan 9, 2020, 9:00 AM')).toBeOnTheScreen();
  });

  test('creates a repeating reminder', async () => {
    await submitReminder('15:30', 'Weekdays');

    expect(await screen.findByText('Every weekday at 3:30 PM')).toBeOnTheScreen();
    expect(app.server.list('reminders')).toMatchObject([
      { fireAt: '2027-01-08T23:30:00.000Z', rrule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR' },
    ]);
  });

  test('refuses a time that has passed', async () => {
    await submitReminder('09:00', 'Never');

    expect(screen.getByText('That time has already passed.')).toBeOnTheScreen();
    expect(app.server.list('reminders')).toEqual([]);
  });

  test('snoozes an upcoming reminder from its time', async () => {
    const reminder = app.server.save(
      'reminders',
      buildReminder({ fireAt: '2027-01-09T17:00:00Z' }),
    );
    await app.open('/activity?tab=reminders');

    await press(`Snooze ${reminder.text}`);
    await press('1 hour');

    expect(screen.getByText('Snoozed until Sat, Jan 9, 10:00 AM')).toBeOnTheScreen();
    expect(app.server.get('reminders', reminder.id).state).toBe('snoozed');
  });

  test('deletes a reminder after confirmation', async () => {
    const reminder = app.server.save('reminders', buildReminder());
    await app.open('/activity?tab=reminders');

    await press(`Delete ${reminder.text}`);
    await press('Delete');

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
    expect(app.server.list('reminders')).toEqual([]);
  });
});

describe('jobs', () => {
  const endedAt = '2027-01-08T20:00:00Z';

  test.each([
    [{ state: 'succeeded', summary: 'The cheapest is 35' }, 'The cheapest is 35'],
    [{ state: 'failed', errorCode: 'not_found' }, 'This no longer exists.'],
  ])('shows the outcome %j as it arrives', async (outcome, expectedText) => {
    const job = app.server.save('jobs', buildJob());
    await app.open('/activity?tab=jobs');

    await applyChange(() =>
      app.server.emit('job:update', { job: { ...job, ...outcome, endedAt } }),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the last and next check of a monitor', async () => {
    app.server.save(
      'jobs',
      buildJob({
        type: 'monitor',
        state: 'queued',
        startedAt: endedAt,
        dueAt: '2027-01-08T21:00:00Z',
      }),
    );

    await app.open('/activity?tab=jobs');

    expect(screen.getByText('Last check: Fri, Jan 8, 12:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('Next check: Fri, Jan 8, 1:00 PM')).toBeOnTheScreen();
  });

  test('stops a running job', async () => {
    const job = app.server.save('jobs', buildJob());
    app.server.onRequest('POST /jobs/:id/cancel', ({ params }) =>
      app.server.update('jobs', params.id, { state: 'cancelled', endedAt }),
    );
    await app.open('/activity?tab=jobs');

    await press(`Stop ${job.title}`);
    await press('Stop job');

    expect(screen.getByText(/^Stopped/)).toBeOnTheScreen();
  });
});
