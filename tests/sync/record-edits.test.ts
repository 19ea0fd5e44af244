import { randomUUID } from 'node:crypto';
import { setImmediate as settlePromises } from 'node:timers/promises';

import type { Account } from '@/services/account/account';
import { NoteDraft } from '@/services/notes/note-draft';
import { createRecord, getLocalRecords, updateRecord } from '@/services/sync/record-edits';
import { buildNote, buildTask } from '@/tests/support/builders';
import { FakeServer } from '@/tests/support/fake-server';
import { createFakeServices, type FakeServices } from '@/tests/support/fakes';
import { startAccount } from '@/tests/support/start-account';

let server: FakeServer;
let services: FakeServices;
let account: Account;

beforeEach(async () => {
  server = new FakeServer();
  services = createFakeServices(server);
  account = await startAccount(services, server.createSession());
});

async function runOffline(operation: () => Promise<unknown>): Promise<void> {
  await account.sync.pull();
  services.network.setOnline(false);
  await operation();
  services.network.setOnline(true);
  await settlePromises();
}

test('a slow clock stamps an edit after the version that it changes', async () => {
  const { id } = server.save('tasks', buildTask({ updatedAt: '2099-01-01T00:00:00.000900Z' }));

  await runOffline(() => updateRecord(account, 'tasks', id, { done: true }));

  expect(server.get('tasks', id).updatedAt).toBe('2099-01-01T00:00:00.001Z');
});

test('an offline edit does not bring back a deleted record', async () => {
  const { id } = server.save('tasks', buildTask());

  await runOffline(async () => {
    await updateRecord(account, 'tasks', id, { done: true });
    server.remove('tasks', id);
  });

  expect([getLocalRecords(account, 'tasks'), account.outbox.entries]).toEqual([{}, []]);
});

test('keeps the edits that follow a rejected creation', async () => {
  const id = randomUUID();
  server.failRequest('POST /tasks', 500, 'internal_error');

  await runOffline(async () => {
    await createRecord(account, 'tasks', id, { title: 'First' });
    await updateRecord(account, 'tasks', id, { title: 'Second' });
  });

  expect(getLocalRecords(account, 'tasks')[id]?.title).toBe('Second');
});

test('sends many offline autosaves as one patch', async () => {
  const { id, revision } = server.save('notes', buildNote());

  await runOffline(async () => {
    for (const body of ['A', 'AB', 'ABC']) {
      const draft = new NoteDraft(account, id);
      draft.setText('body', body);
      await draft.saveTexts();
    }
  });

  expect(server.getRequestBodies(`PATCH /notes/${id}`)).toMatchObject([
    { body: 'ABC', baseRevision: revision },
  ]);
});

test('a note patch names the revision that was on screen, not one that arrived later', async () => {
  const { id, revision } = server.save('notes', buildNote());
  await account.sync.pull();
  const draft = new NoteDraft(account, id);
  draft.setText('body', 'Mine');
  server.update('notes', id, { body: 'Theirs' });
  await account.sync.pull();

  await draft.saveTexts();
  await settlePromises();

  expect(server.getRequestBodies(`PATCH /notes/${id}`)).toMatchObject([{ baseRevision: revision }]);
});
