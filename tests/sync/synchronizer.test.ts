import type { Account } from '@/services/account/account';
import { markThreadRead } from '@/services/api/agents';
import { loadNewestPage } from '@/services/api/threads';
import { buildTask } from '@/tests/support/builders';
import { FakeServer } from '@/tests/support/fake-server';
import { createFakeServices, type FakeServices } from '@/tests/support/fakes';
import { getThreadTexts, startAccount } from '@/tests/support/start-account';
import { waitUntil } from '@/tests/support/wait-until';

let server: FakeServer;
let services: FakeServices;
let account: Account;

beforeEach(async () => {
  server = new FakeServer();
  services = createFakeServices(server);
  account = await startAccount(services, server.createSession());
});

function getTaskTitles(): string[] {
  return Object.values(account.records.getState().collections.tasks).map(({ title }) => title);
}

async function restartApp(whileStopped: () => unknown): Promise<void> {
  await account.sync.pull();
  await account.cache.flush();
  account.stop();
  await whileStopped();
  account = await startAccount(services, server.createSession());
}

describe('sync', () => {
  test('pulls a change that the server announces', async () => {
    server.save('tasks', buildTask({ title: 'New' }));

    await waitUntil(() => expect(getTaskTitles()).toEqual(['New']));
  });

  test('reads every page', async () => {
    const emptyPage = server.getSyncPage(Infinity);
    server.onRequest('GET /sync', ({ query }) =>
      query.cursor === 'second'
        ? { ...emptyPage, tasks: [buildTask({ title: 'Second' })] }
        : { ...emptyPage, tasks: [buildTask({ title: 'First' })], cursor: 'second', hasMore: true },
    );

    await account.sync.pull();

    expect(getTaskTitles()).toEqual(['First', 'Second']);
  });

  test('ignores a late response with a lower revision', async () => {
    const staleTask = server.save('tasks', buildTask({ title: 'Old' }));
    server.update('tasks', staleTask.id, { title: 'New' });
    await account.sync.pull();

    account.records.getState().applyChanges({ tasks: [staleTask] });

    expect(getTaskTitles()).toEqual(['New']);
  });

  test('ignores a late response for a deleted record', async () => {
    const task = server.save('tasks', buildTask());
    server.remove('tasks', task.id);
    await account.sync.pull();

    account.records.getState().applyChanges({ tasks: [task] });

    expect(getTaskTitles()).toEqual([]);
  });

  test('drops the messages of a cleared thread', async () => {
    const { sequence } = server.addMessage(server.guide.id, { text: 'Before' });
    server.addMessage(server.guide.id, { text: 'After' });
    await account.sync.pull();

    server.update('agents', server.guide.id, { clearedThroughSequence: sequence });
    await account.sync.pull();

    expect(getThreadTexts(account, server.guide.id)).toEqual(['After']);
  });

  test('pulls a change that was committed just before a read marker', async () => {
    server.onRequest('POST /agents/:id/read', ({ params }) => {
      server.save('tasks', buildTask({ title: 'Concurrent' }));
      return server.update('agents', params.id, { unreadCount: 0 });
    });
    server.update('agents', server.guide.id, { unreadCount: 1 });
    await account.sync.pull();

    await markThreadRead(account, server.guide.id, 1);

    await waitUntil(() => expect(getTaskTitles()).toEqual(['Concurrent']));
  });

  test('reports a new device time zone', async () => {
    await restartApp(() => (services.locale.settings.timezone = 'Asia/Kolkata'));

    await waitUntil(() => expect(server.user.timezone).toBe('Asia/Kolkata'));
  });
});

describe('cache', () => {
  test('restores records with no network', async () => {
    server.save('tasks', buildTask({ title: 'Cached' }));

    await restartApp(() => services.network.setOnline(false));

    expect(getTaskTitles()).toEqual(['Cached']);
  });

  test('restores an update and a deletion that followed the first write', async () => {
    const [updatedTask, deletedTask] = [buildTask(), buildTask()];
    await restartApp(() => [updatedTask, deletedTask].map((task) => server.save('tasks', task)));
    // A new snapshot moves both tasks from the journal into a chunk.
    account.records.setState({ cursor: null });
    await account.cache.flush();
    await restartApp(() => {
      server.update('tasks', updatedTask.id, { title: 'Updated' });
      server.remove('tasks', deletedTask.id);
    });

    await restartApp(() => services.network.setOnline(false));

    expect(getTaskTitles()).toEqual(['Updated']);
  });

  test('writes a change again after a failed write', async () => {
    await account.cache.flush();
    server.save('tasks', buildTask({ title: 'Kept' }));
    await account.sync.pull();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await account.cache.flush();

    await restartApp(() => services.network.setOnline(false));

    expect(getTaskTitles()).toEqual(['Kept']);
  });

  test('adds synced messages to the cached page of an unopened thread', async () => {
    server.addMessage(server.guide.id, { text: 'First' });
    await restartApp(() => server.addMessage(server.guide.id, { text: 'Second' }));
    await restartApp(() => services.network.setOnline(false));

    await account.cache.restoreThread(server.guide.id);

    expect(getThreadTexts(account, server.guide.id)).toEqual(['First', 'Second']);
  });

  test('drops a cached message that was deleted while the app was closed', async () => {
    server.addMessage(server.guide.id, { text: 'Kept' });
    const { id } = server.addMessage(server.guide.id, { text: 'Deleted' });
    await restartApp(() => server.remove('messages', id));

    await loadNewestPage(account, server.guide.id);

    expect(getThreadTexts(account, server.guide.id)).toEqual(['Kept']);
  });

  test('fetches records again when a chunk is damaged', async () => {
    server.save('tasks', buildTask({ title: 'Intact' }));
    const { values } = services.keyValueStorage;

    await restartApp(() => {
      for (const key of values.keys()) if (key.includes('/tasks/')) values.set(key, '[{"id"');
    });

    expect(getTaskTitles()).toEqual(['Intact']);
  });

  describe('with more records than it holds', () => {
    const TASK_COUNT = 1_000;
    beforeEach(() => {
      for (let index = 0; index < TASK_COUNT; index += 1) {
        server.save('tasks', buildTask({ notes: 'x'.repeat(3_000) }));
      }
    });

    test('bounds the size of each value and of the total', async () => {
      await account.sync.pull();
      await account.cache.flush();

      const values = [...services.keyValueStorage.values.values()];
      expect(Math.max(...values.map(({ length }) => length))).toBeLessThanOrEqual(128_000);
      expect(values.join('').length).toBeLessThan(600_000);
    });

    test('recovers the rest, without a record deleted meanwhile', async () => {
      await restartApp(() => server.remove('tasks', server.list('tasks').at(-1)?.id));

      expect(getTaskTitles()).toHaveLength(TASK_COUNT - 1);
    });
  });
});
