import { screen } from '@testing-library/react-native';

import { buildAgent } from '@/tests/support/builders';
import { press, TestApp } from '@/tests/support/test-app';
import type { AgentPublic, DailyUsagePublic, UsageReport } from '@/types/api.generated';

let app: TestApp;
let agent: AgentPublic;
beforeEach(() => {
  app = new TestApp();
  agent = app.server.save('agents', buildAgent({ name: 'Otto' }));
});

function buildEntry(fields: Partial<DailyUsagePublic> = {}): DailyUsagePublic {
  return {
    day: '2020-01-10',
    agentId: agent.id,
    inputTokens: 30_000,
    outputTokens: 500,
    backgroundTokens: 8_000,
    ...fields,
  };
}

function serveReport(report: Partial<UsageReport> = {}): void {
  app.server.onRequest('GET /usage', () => ({
    days: ['2020-01-09', '2020-01-10'],
    entries: [buildEntry()],
    quota: null,
    ...report,
  }));
}

test('charts each day, including one without use', async () => {
  serveReport();

  await app.open('/usage');

  expect(
    await screen.findByLabelText('Fri, Jan 10, 2020: 30.5K tokens, 8K of them in the background'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Thu, Jan 9, 2020: 0 tokens/)).toBeOnTheScreen();
});

test('sums the use of deleted agents', async () => {
  serveReport({ entries: [buildEntry({ agentId: 'first' }), buildEntry({ agentId: 'second' })] });

  await app.open('/usage');

  expect(await screen.findByText('Deleted agents')).toBeOnTheScreen();
  expect(screen.getByText('61K today · 61K in total')).toBeOnTheScreen();
});

test('offers a personal key when the quota is used up', async () => {
  serveReport({ quota: { usedTokens: 500_000, limitTokens: 500_000 } });

  await app.open('/usage');

  expect(await screen.findByRole('button', { name: 'Model key' })).toBeOnTheScreen();
});

test('raising the limit ends the pause', async () => {
  app.server.update('agents', agent.id, { dailyTokenLimit: 25_000 });
  serveReport();
  await app.open('/usage');
  await screen.findByText(/Background work is paused/);

  await press('Daily limit');
  await press('100K tokens a day', 'radio');

  expect(app.server.get('agents', agent.id).dailyTokenLimit).toBe(100_000);
  expect(screen.queryByText(/Background work is paused/)).toBeNull();
});

test('the agent form saves a daily limit', async () => {
  await app.open(`/agents/${agent.id}/edit`);

  await press('Daily limit');
  await press('250K tokens a day', 'radio');
  await press('Save');

  expect(app.server.getRequestBodies(`PATCH /agents/${agent.id}`)).toEqual([
    { dailyTokenLimit: 250_000 },
  ]);
});

test('loads again after a failure', async () => {
  app.server.failRequest('GET /usage', 500, 'internal_error');
  await app.open('/usage');
  await screen.findByText('Couldn’t load this');
  serveReport({ entries: [] });

  await press('Try again');

  expect(await screen.findByText('Nothing used this week')).toBeOnTheScreen();
});
