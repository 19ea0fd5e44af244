import type { Account } from '@/services/account/account';
import { createDraftRepository } from '@/storage/repositories/drafts';
import { buildAgent, buildMessage, buildNote, buildTask } from '@/tests/support/builders';
import { FakeServer } from '@/tests/support/fake-server';
import { createFakeServices, type FakeServices } from '@/tests/support/fakes';
import { FakeStorage } from '@/tests/support/fakes/storage';
import { enqueueMessage, getThreadTexts, startAccount } from '@/tests/support/start-account';

const MAX_VALUE_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;
const THREAD_COUNT = 50;
const MESSAGES_PER_THREAD = 200;
// Three bytes a character in UTF-8.
const LONG_TEXT = '字'.repeat(1_000);

function countBytes(values: Map<string, string>): number {
  return [...values.values()].reduce((total, text) => total + Buffer.byteLength(text), 0);
}

class AndroidStorage extends FakeStorage {
  override async getItem(key: string): Promise<string | null> {
    if (Buffer.byteLength(this.values.get(key) ?? '') > MAX_VALUE_BYTES)
      throw new Error('Row too big');
    return super.getItem(key);
  }

  override async setItem(key: string, value: string): Promise<void> {
    const byteCount = countBytes(new Map(this.values).set(key, value));
    if (byteCount > MAX_TOTAL_BYTES) throw new Error('Database or disk is full');
    await super.setItem(key, value);
  }
}

let server: FakeServer;
let services: FakeServices;
let account: Account;
let agentIds: string[];

beforeEach(async () => {
  server = new FakeServer();
  services = { ...createFakeServices(server), keyValueStorage: new AndroidStorage() };
  agentIds = Array.from({ length: THREAD_COUNT }, () => server.save('agents', buildAgent()).id);
  for (let index = 0; index < 1_000; index += 1) {
    server.save('notes', buildNote({ body: LONG_TEXT }));
    server.save('tasks', buildTask({ notes: LONG_TEXT }));
  }
  account = await startAccount(services, server.createSession());
  services.network.setOnline(false);
  await enqueueMessage(account, server.guide.id, 'Unsent');
  for (const agentId of agentIds) {
    const messages = Array.from({ length: MESSAGES_PER_THREAD }, (_, index) =>
      buildMessage({ agentId, sequence: index + 1, text: LONG_TEXT }),
    );
    account.threads.getState().addMessages(messages);
  }
  await account.cache.flush();
});

async function restartApp(): Promise<void> {
  account.stop();
  account = await startAccount(services, server.createSession());
}

async function isThreadCached(agentId: string): Promise<boolean> {
  await account.cache.restoreThread(agentId);
  return getThreadTexts(account, agentId).length > 0;
}

test('fault 29: starts offline after 10,000 messages, with old threads evicted', async () => {
  await restartApp();

  const { agents, notes, tasks } = account.records.getState().collections;
  expect(Object.keys(agents)).toHaveLength(THREAD_COUNT + 1);
  expect(Math.min(Object.keys(notes).length, Object.keys(tasks).length)).toBeGreaterThan(100);
  expect([await isThreadCached(agentIds[0]!), await isThreadCached(agentIds.at(-1)!)]).toEqual([
    false,
    true,
  ]);
  expect(account.outbox.entries).toMatchObject([{ payload: { text: 'Unsent' } }]);
});

test('fault 29: a growing outbox evicts the cache and loses no entry', async () => {
  for (let index = 0; index < 55; index += 1) {
    await enqueueMessage(account, server.guide.id, LONG_TEXT.repeat(30));
  }

  await restartApp();

  expect(account.outbox.entries).toHaveLength(56);
});

test('fault 29: a draft evicts the cache when storage is full', async () => {
  const storage = services.keyValueStorage;
  await storage.setItem('padding', 'x'.repeat(MAX_TOTAL_BYTES - countBytes(storage.values)));
  const repository = createDraftRepository(storage, account.userId);
  const draft = { text: 'Unsent', attachmentIds: [] };

  await repository.write(server.guide.id, draft);

  expect(await repository.read(server.guide.id)).toEqual(draft);
});
