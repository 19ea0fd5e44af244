import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildJob } from '@/tests/support/builders';
import { applyChange, press, TestApp } from '@/tests/support/test-app';
import type { JobPublic, MessagePublic } from '@/types/api.generated';

const PAGE_URL = 'https://shop.test/kettle?colour=red';
const STEPS = [
  { action: 'open', target: PAGE_URL, hasFailed: false },
  { action: 'type', target: 'Name', hasFailed: false },
  { action: 'click', target: 'Place order', hasFailed: false },
  { action: 'submit', target: 'https://shop.test/order', hasFailed: true },
];

let app: TestApp;
beforeEach(() => {
  app = new TestApp();
});

async function openCard(card: MessagePublic['cards'][number]): Promise<void> {
  app.server.addMessage(app.server.guide.id, { cards: [card] });
  await app.open(`/agents/${app.server.guide.id}`);
}

async function openMonitor(): Promise<JobPublic> {
  const job = app.server.save(
    'jobs',
    buildJob({ type: 'monitor', state: 'queued', dueAt: '2020-01-09T17:00:00Z' }),
  );
  await openCard({
    kind: 'monitor',
    jobId: job.id,
    url: PAGE_URL,
    condition: 'Below 35',
    intervalMinutes: 120,
  });
  return job;
}

async function openBrowseJob(fields: Partial<JobPublic>): Promise<JobPublic> {
  const job = app.server.save('jobs', buildJob({ type: 'browse', ...fields }));
  await openCard({ kind: 'browse', jobId: job.id, url: PAGE_URL, goal: 'Order a kettle' });
  return job;
}

test('a monitor shows its next check', async () => {
  await openMonitor();

  expect(screen.getByText('Next check: Thu, Jan 9, 2020, 9:00 AM')).toBeOnTheScreen();
});

test('a monitor opens its page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openMonitor();

  await press('Below 35, shop.test · Every 2 hours');

  expect(openUrl).toHaveBeenCalledWith(PAGE_URL);
});

test('a monitor is stopped from its card', async () => {
  const job = await openMonitor();
  app.server.onRequest(`POST /jobs/${job.id}/cancel`, () =>
    app.server.update('jobs', job.id, { state: 'cancelled', endedAt: job.createdAt }),
  );

  await press('Stop watching');
  await press('Stop job');

  expect(await screen.findByText('No longer watching')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Stop watching' })).toBeNull();
});

test('a browse job shows its progress as it arrives', async () => {
  const job = await openBrowseJob({ state: 'queued', result: null });
  expect(await screen.findByText('Waiting for a free browser')).toBeOnTheScreen();

  await applyChange(() =>
    app.server.update('jobs', job.id, {
      state: 'running',
      result: { steps: STEPS.slice(0, 3), isAwaitingApproval: true },
    }),
  );

  expect(await screen.findByText('Waiting for your approval')).toBeOnTheScreen();
  expect(screen.getByText('Clicked Place order')).toBeOnTheScreen();
});

test('earlier steps are collapsed until asked for', async () => {
  await openBrowseJob({ state: 'running', result: { steps: STEPS, isAwaitingApproval: false } });
  expect(await screen.findByText('Not sent to shop.test/order')).toBeOnTheScreen();
  expect(screen.queryByText('Opened shop.test/kettle')).toBeNull();

  await press('Show all 4 steps');

  expect(screen.getByText('Opened shop.test/kettle')).toBeOnTheScreen();
});

test('a failure shows its reason', async () => {
  await openCard({ kind: 'browsing_failure', url: PAGE_URL, errorCode: 'page_timeout' });

  expect(await screen.findByText('The page took too long to load.')).toBeOnTheScreen();
});
