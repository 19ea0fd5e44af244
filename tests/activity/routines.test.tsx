import { screen } from '@testing-library/react-native';

import { buildAgent, buildRoutine } from '@/tests/support/builders';
import { addCreationHandlers } from '@/tests/support/fake-server/creation-handlers';
import { enterText, press, TestApp } from '@/tests/support/test-app';

const lastRunAt = '2020-01-08T16:00:00Z';

let app: TestApp;
let agentId: string;
beforeEach(() => {
  app = new TestApp();
  agentId = app.server.save('agents', buildAgent()).id;
  addCreationHandlers(app.server);
  app.server.onRequest('POST /routines/preview', () => ({ occurrences: ['2020-01-31T17:00:00Z'] }));
});

test.each([
  ['Morning pulse', 'Every day at 8:00 AM'],
  ['Evening pulse', 'Every day at 6:00 PM'],
])('creates a check-in from the template %s', async (title, expectedSchedule) => {
  await app.open('/activity?tab=routines');

  await press('New check-in');
  await press(title);
  await press('Save');

  expect(await screen.findByText(expectedSchedule)).toBeOnTheScreen();
  expect(app.server.list('routines')).toMatchObject([{ title, agentId, isPulse: true }]);
});

test('previews the last day of the month', async () => {
  await app.open('/routines/new');

  await press('Repeat');
  await press('Last day of the month', 'radio');

  expect(screen.getByText('Every month on the last day at 9:00 AM')).toBeOnTheScreen();
  expect(await screen.findByText('Fri, Jan 31, 2020, 9:00 AM')).toBeOnTheScreen();
  expect(app.server.getRequestBodies('POST /routines/preview').at(-1)).toMatchObject({
    rrule: 'FREQ=MONTHLY;BYMONTHDAY=-1',
  });
});

test('renaming keeps a rule that the picker cannot express', async () => {
  const rrule = 'FREQ=MONTHLY;BYDAY=1FR';
  const { id } = app.server.save('routines', buildRoutine({ agentId, rrule }));
  await app.open(`/routines/${id}`);

  await enterText('Name', 'Monthly review');
  await press('Save');

  expect(app.server.get('routines', id)).toMatchObject({ title: 'Monthly review', rrule });
});

test('runs a check-in now and shows its result', async () => {
  app.server.save('routines', buildRoutine({ agentId }));
  app.server.onRequest('POST /routines/:id/run', ({ params }) =>
    app.server.update('routines', params.id, {
      lastRunAt,
      lastRunState: 'reported',
      lastResult: 'Two new stories',
    }),
  );
  await app.open('/activity?tab=routines');

  await press('Run now');

  expect(screen.getByText('Two new stories')).toBeOnTheScreen();
});

test('says why a failing check-in was paused, and resumes it', async () => {
  const failure = { pauseErrorCode: 'model_key_missing', lastErrorCode: 'model_key_missing' };
  const { id } = app.server.save(
    'routines',
    buildRoutine({ agentId, paused: true, lastRunAt, lastRunState: 'failed', ...failure }),
  );
  await app.open('/activity?tab=routines');
  expect(screen.getByText('Paused because it kept failing')).toBeOnTheScreen();
  expect(screen.getByText(/No model key configured/)).toBeOnTheScreen();

  await press('Resume');

  expect(app.server.get('routines', id).paused).toBe(false);
});

test('asks for an agent when the user has no active one', async () => {
  app.server.update('agents', agentId, { archived: true });

  await app.open('/routines/new');

  expect(screen.getByText('A check-in needs an agent')).toBeOnTheScreen();
});
