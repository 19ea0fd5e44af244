import { createHash } from 'node:crypto';
import { setImmediate as settlePromises } from 'node:timers/promises';

import { AxiosError, type AxiosAdapter } from 'axios';

import {
  createRecord,
  deleteRecord,
  getLocalRecords,
  updateRecord,
} from '@/services/sync/record-edits';
import { buildTask } from '@/tests/support/builders';
import { FakeApiError, FakeServer } from '@/tests/support/fake-server';
import { createFakeServices } from '@/tests/support/fakes';
import { FakeNetwork } from '@/tests/support/fakes/network';
import { startAccount } from '@/tests/support/start-account';
import { waitUntil } from '@/tests/support/wait-until';

const STEP_COUNT = 200;
const CONNECTION_MODES = ['online', 'offline', 'losesResponses'] as const;

function createChooser(seed: number) {
  let drawCount = 0;
  return <Item>(items: readonly Item[]): Item => {
    drawCount += 1;
    return items[
      createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt32BE() % items.length
    ]!;
  };
}

function createServer(): FakeServer {
  const server = new FakeServer();
  const usedIds = new Set<string>();
  server.onRequest<{ id: string }>('POST /tasks', ({ body }) => {
    const existingTask = server.list('tasks').find(({ id }) => id === body.id);
    if (!existingTask && usedIds.has(body.id)) throw new FakeApiError(410, 'record_deleted');
    usedIds.add(body.id);
    return existingTask ?? server.save('tasks', buildTask(body));
  });
  return server;
}

async function startDevice(server: FakeServer) {
  let mode: (typeof CONNECTION_MODES)[number] = 'online';
  const httpAdapter: AxiosAdapter = async (config) => {
    if (mode === 'online') return server.httpAdapter(config);
    if (mode === 'losesResponses') await Promise.allSettled([server.httpAdapter(config)]);
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  };
  const services = { ...createFakeServices(server), network: new FakeNetwork(), httpAdapter };
  return {
    account: await startAccount(services, server.createSession()),
    setMode(nextMode: typeof mode) {
      mode = nextMode;
      services.network.setOnline(false);
      services.network.setOnline(mode !== 'offline');
    },
    async restartApp() {
      this.account.stop();
      this.account = await startAccount(services, server.createSession());
    },
  };
}

test.each([1, 2, 3, 4, 5])(
  'two devices converge after random edits, disconnections and restarts: seed %i',
  async (seed) => {
    const chooseItem = createChooser(seed);
    const server = createServer();
    const devices = [await startDevice(server), await startDevice(server)];
    const expectedIds = new Set<string>();

    for (let step = 0; step < STEP_COUNT; step += 1) {
      const device = chooseItem(devices);
      const action = chooseItem([
        'create',
        'update',
        'update',
        'update',
        'delete',
        'reconnect',
        'restart',
      ]);
      const taskId = chooseItem(Object.keys(getLocalRecords(device.account, 'tasks')).sort());
      if (action === 'reconnect') {
        device.setMode(chooseItem(CONNECTION_MODES));
      } else if (action === 'restart') {
        await device.restartApp();
      } else if (action === 'create' || !taskId) {
        expectedIds.add(`task-${step}`);
        await createRecord(device.account, 'tasks', `task-${step}`, { title: 'New' });
      } else if (action === 'delete') {
        expectedIds.delete(taskId);
        await deleteRecord(device.account, 'tasks', taskId);
      } else {
        await updateRecord(
          device.account,
          'tasks',
          taskId,
          chooseItem([{ title: `Step ${step}` }, { done: step % 2 === 0 }]),
        );
      }
      await settlePromises();
    }
    devices.forEach((device) => device.setMode('online'));

    await waitUntil(() => {
      const serverTasks = Object.fromEntries(server.list('tasks').map((task) => [task.id, task]));
      expect(new Set(Object.keys(serverTasks))).toEqual(expectedIds);
      for (const { account } of devices) {
        expect([getLocalRecords(account, 'tasks'), account.outbox.entries]).toEqual([
          serverTasks,
          [],
        ]);
      }
    });
  },
);
