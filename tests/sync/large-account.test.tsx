import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MESSAGE_PAGE_SIZE } from '@/constants/limits';
import { loadNewestPage } from '@/services/api/threads';
import { updateRecord } from '@/services/sync/record-edits';
import { LARGE_ACCOUNT, seedLargeAccount } from '@/tests/support/large-account';
import { applyChange, TestApp } from '@/tests/support/test-app';

const { agentCount, guideMessageCount, taskCount } = LARGE_ACCOUNT;
let app: TestApp;
let threadPath: string;

beforeEach(() => {
  app = new TestApp({ tier: 'plus', agentLimit: agentCount });
  seedLargeAccount(app.server);
  threadPath = `/agents/${app.server.guide.id}`;
});

function suspendRequests(...routes: string[]): void {
  for (const route of routes) app.server.onRequest(route, () => new Promise(() => undefined));
}

async function finishSync(): Promise<void> {
  await applyChange(() => app.account.sync.pull());
  await applyChange(() => app.account.cache.flush());
}

/** Counts the reads of one stored task. Any copy or scan of the collection reads it once. */
function spyOnTaskScans(): jest.Mock {
  const task = app.server.list('tasks')[0]!;
  const readTask = jest.fn(() => task);
  const { tasks } = app.account.records.getState().collections;
  Object.defineProperty(tasks, task.id, { enumerable: true, get: readTask, set: () => undefined });
  return readTask;
}

function expectOpenTaskCount(expectedCount: number): void {
  expect(screen.getByHintText(`${expectedCount} open items`)).toBeOnTheScreen();
}

describe('the first sign-in', () => {
  test('shows the whole grid before any sync page arrives', async () => {
    suspendRequests('GET /sync');

    await app.open();

    expect(screen.getAllByText(/^(Guide|Agent \d+)$/)).toHaveLength(agentCount + 1);
  });

  test('downloads no messages and does not scan the tasks for each of its 61 pages', async () => {
    app.services.network.setOnline(false);
    await app.open();
    const tasks = app.server.list('tasks').slice(0, 1);
    await applyChange(() => app.account.records.getState().applyChanges({ tasks }));
    const readTask = spyOnTaskScans();
    // Any page could be followed by a cache write on a slow network.
    app.account.records.subscribe(() => void app.account.cache.flush());

    await applyChange(() => app.services.network.setOnline(true));
    await finishSync();

    expectOpenTaskCount(taskCount);
    expect(app.account.threads.getState().threads).toEqual({});
    expect(app.server.requests.filter(({ route }) => route.endsWith('/messages'))).toEqual([]);
    // Its own page reads it, as do the cache writes up to one full chunk and the last write.
    expect(readTask.mock.calls.length).toBeLessThanOrEqual(12);
  });
});

test.each([
  ['the server', (id: string) => app.server.update('tasks', id, { done: true })],
  ['this device', (id: string) => updateRecord(app.account, 'tasks', id, { done: true })],
])('a task change from %s scans no tasks and writes under 4 kB', async (_source, completeTask) => {
  await app.open();
  await finishSync();
  const readTask = spyOnTaskScans();
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');

  await applyChange(() => completeTask(app.server.list('tasks')[1]!.id));
  await finishSync();

  expectOpenTaskCount(taskCount - 1);
  expect(readTask).not.toHaveBeenCalled();
  expect(setItem.mock.calls.flat().join('').length).toBeLessThan(4_000);
});

test('a 10,000-message thread opens with one request for one page', async () => {
  await app.open();
  await finishSync();

  await applyChange(() => router.push(`/agents/${app.server.guide.id}`));

  expect(await screen.findByText(`Message ${guideMessageCount}`)).toBeOnTheScreen();
  const pageRequests = app.server.requests.filter(
    ({ route, query }) => route.endsWith('/messages') && query.cursor === undefined,
  );
  expect(pageRequests).toMatchObject([{ query: { limit: MESSAGE_PAGE_SIZE } }]);
});

describe('before any network reply', () => {
  beforeEach(async () => {
    await app.open();
    await applyChange(() => loadNewestPage(app.account, app.server.guide.id));
    await finishSync();
    suspendRequests('GET .*', 'PUT .*', 'POST .*', 'PATCH .*');
  });

  test('the grid draws from the cache and reads no thread', async () => {
    const getItem = jest.spyOn(app.services.keyValueStorage, 'getItem');

    await app.launch();

    expect(screen.getAllByText(/^(Guide|Agent \d+)$/)).toHaveLength(agentCount + 1);
    expect(getItem.mock.calls.filter(([key]) => key.includes('/threads/'))).toEqual([]);
  });

  test('a 10,000-message thread draws from one cached page', async () => {
    const getItem = jest.spyOn(app.services.keyValueStorage, 'getItem');

    await app.launch(threadPath);

    expect(await screen.findByText(`Message ${guideMessageCount}`)).toBeOnTheScreen();
    expect(getItem.mock.calls.filter(([key]) => key.includes('/threads/'))).toHaveLength(1);
    const thread = app.account.threads.getState().threads[app.server.guide.id];
    expect(thread?.messages).toHaveLength(MESSAGE_PAGE_SIZE);
  });
});
