import { setImmediate as settlePromises } from 'node:timers/promises';

import type { Account } from '@/services/account/account';
import { updateRecord } from '@/services/sync/record-edits';
import { buildTask } from '@/tests/support/builders';
import { FakeApiError, FakeServer } from '@/tests/support/fake-server';
import { addDefaultHandlers } from '@/tests/support/fake-server/default-handlers';
import { createFakeServices } from '@/tests/support/fakes';
import { enqueueMessage, startAccount } from '@/tests/support/start-account';
import { waitUntil } from '@/tests/support/wait-until';

let server: FakeServer;
let account: Account;

beforeEach(async () => {
  server = new FakeServer();
  account = await startAccount(createFakeServices(server), server.createSession());
});

describe.each([
  ['database_unavailable', 503],
  ['storage_full', 507],
])('%s', (code, status) => {
  test('leaves an edit pending until the server recovers', async () => {
    const { id } = server.save('tasks', buildTask());
    server.failRequest('PATCH /tasks/:id', status, code);
    await updateRecord(account, 'tasks', id, { done: true });
    await settlePromises();
    expect(server.getRequestBodies(`PATCH /tasks/${id}`)).not.toEqual([]);
    expect(account.outbox.entries).toMatchObject([{ errorCode: null }]);

    addDefaultHandlers(server);

    await waitUntil(() => expect(server.get('tasks', id).done).toBe(true));
  });

  test('leaves a message pending until the server recovers', async () => {
    server.onSocketRequest('message:send', () => {
      throw new FakeApiError(status, code);
    });
    await enqueueMessage(account, server.guide.id, 'Hello');
    await settlePromises();
    expect(server.socketRequests).not.toEqual([]);
    expect(account.outbox.entries).toMatchObject([{ errorCode: null }]);

    addDefaultHandlers(server);

    await waitUntil(() => expect(server.list('messages')).toMatchObject([{ text: 'Hello' }]));
  });
});
