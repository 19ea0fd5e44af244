import { setImmediate as settlePromises } from 'node:timers/promises';

import type { Account } from '@/services/account/account';
import { updateRecord } from '@/services/sync/record-edits';
import { buildAgent, buildNote, buildTask } from '@/tests/support/builders';
import { FakeApiError, FakeServer } from '@/tests/support/fake-server';
import { createFakeServices, type FakeServices } from '@/tests/support/fakes';
import { enqueueMessage, startAccount } from '@/tests/support/start-account';
import { waitUntil } from '@/tests/support/wait-until';

const REJECTED_ENTRY = { errorCode: 'internal_error' };

let server: FakeServer;
let services: FakeServices;
let account: Account;

beforeEach(async () => {
  server = new FakeServer();
  server.failRequest('PATCH /:collection/:id', 500, 'internal_error');
  services = createFakeServices(server);
  account = await startAccount(services, server.createSession());
});

function waitForRejection(): Promise<void> {
  return waitUntil(() => expect(account.outbox.entries).toMatchObject([REJECTED_ENTRY]));
}

async function queueRejectedTaskEdit(): Promise<string> {
  const { id } = server.save('tasks', buildTask());
  await account.sync.pull();
  await updateRecord(account, 'tasks', id, { done: true });
  await waitForRejection();
  return id;
}

async function queueRejectedNoteBody(): Promise<string> {
  const { id, revision } = server.save('notes', buildNote());
  await account.sync.pull();
  await updateRecord(account, 'notes', id, { body: 'Mine', baseRevision: revision });
  await waitForRejection();
  return id;
}

test('removes a rejected edit once its record is deleted on another device', async () => {
  const id = await queueRejectedTaskEdit();

  server.remove('tasks', id);

  await waitUntil(() => expect(account.outbox.entries).toEqual([]));
});

test('removes a rejected edit whose record was deleted while signed out', async () => {
  const id = await queueRejectedTaskEdit();
  account.stop();
  await account.cache.clear();
  server.remove('tasks', id);

  account = await startAccount(services, server.createSession());

  await waitUntil(() => expect(account.outbox.entries).toEqual([]));
});

test('keeps a rejected edit whose record is only missing from the cache', async () => {
  await account.cache.flush();
  jest.spyOn(account.cache, 'flush').mockResolvedValue();
  await queueRejectedTaskEdit();
  account.stop();
  services.network.setOnline(false);
  account = await startAccount(services, server.createSession());

  await enqueueMessage(account, server.guide.id, 'Hello');
  await settlePromises();

  expect(account.outbox.entries).toMatchObject([REJECTED_ENTRY, { kind: 'message' }]);
});

test('sends a rejected note body again once the note is deleted', async () => {
  const id = await queueRejectedNoteBody();
  server.failRequest('PATCH /notes/:id', 410, 'record_deleted');

  server.remove('notes', id);

  await waitUntil(() => expect(account.outbox.entries).toEqual([]));
  expect(server.getRequestBodies(`PATCH /notes/${id}`)).toMatchObject([
    { body: 'Mine' },
    { body: 'Mine' },
  ]);
});

test('keeps a note body that is rejected again, without repeating the request', async () => {
  const id = await queueRejectedNoteBody();

  server.remove('notes', id);
  await settlePromises();

  expect(account.outbox.entries).toMatchObject([REJECTED_ENTRY]);
  expect(server.getRequestBodies(`PATCH /notes/${id}`)).toHaveLength(2);
});

test('removes a rejected message once its agent is deleted', async () => {
  const { id } = server.save('agents', buildAgent());
  await account.sync.pull();
  server.onSocketRequest('message:send', () => {
    throw new FakeApiError(500, 'internal_error');
  });
  await enqueueMessage(account, id, 'Hello');
  await waitForRejection();

  server.remove('agents', id);

  await waitUntil(() => expect(account.outbox.entries).toEqual([]));
});
