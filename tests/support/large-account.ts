import { COLLECTION_NAMES } from '@/constants/collections';
import type { SyncPage } from '@/types/api.generated';

import { buildAgent, buildMessage, buildNote, buildTask } from './builders';
import type { FakeServer } from './fake-server';

export const LARGE_ACCOUNT = {
  agentCount: 50,
  messageCount: 100_000,
  guideMessageCount: 10_000,
  taskCount: 10_000,
  noteCount: 2_000,
};
// The real server's page sizes.
const SYNC_PAGE_SIZE = 200;
const DEFAULT_PAGE_SIZE = 50;

function addThread(server: FakeServer, agentId: string, messageCount: number): void {
  for (let sequence = 1; sequence <= messageCount; sequence += 1)
    server.save('messages', buildMessage({ agentId, sequence, text: `Message ${sequence}` }));
  server.update('agents', agentId, { lastSequence: messageCount });
}

/** Splits `snapshot` into pages in revision order. Each page but the last has a `page/N` cursor. */
function paginateSnapshot(snapshot: SyncPage): SyncPage[] {
  const rows = COLLECTION_NAMES.flatMap((name) =>
    (snapshot[name] ?? []).map((record) => ({ name, record })),
  ).sort((first, second) => first.record.revision - second.record.revision);
  const pageCount = Math.ceil(rows.length / SYNC_PAGE_SIZE);
  return Array.from({ length: pageCount }, (_, index) => {
    const pageRows = rows.slice(index * SYNC_PAGE_SIZE, (index + 1) * SYNC_PAGE_SIZE);
    const collections = COLLECTION_NAMES.map((name) => [
      name,
      pageRows.filter((row) => row.name === name).map(({ record }) => record),
    ]);
    const hasMore = index + 1 < pageCount;
    const cursor = hasMore ? `page/${index + 1}` : snapshot.cursor;
    return { ...snapshot, ...Object.fromEntries(collections), cursor, hasMore };
  });
}

/** Adds `LARGE_ACCOUNT` to `server`, which then pages its snapshot and its agents. */
export function seedLargeAccount(server: FakeServer): void {
  const { agentCount, messageCount, guideMessageCount, taskCount, noteCount } = LARGE_ACCOUNT;
  for (let index = 0; index < taskCount; index += 1) server.save('tasks', buildTask());
  for (let index = 0; index < noteCount; index += 1) server.save('notes', buildNote());
  for (let index = 1; index <= agentCount; index += 1) {
    const { id } = server.save('agents', buildAgent({ name: `Agent ${index}` }));
    addThread(server, id, (messageCount - guideMessageCount) / agentCount);
  }
  addThread(server, server.guide.id, guideMessageCount);

  const pages = paginateSnapshot(server.getSyncPage(undefined));
  server.onRequest('GET /sync', ({ query }) => {
    const cursor = String(query.cursor ?? 'page/0');
    return cursor.startsWith('page/')
      ? pages[Number(cursor.slice('page/'.length))]
      : server.getSyncPage(Number(cursor));
  });
  server.onRequest('GET /agents', ({ query }) => {
    const agents = server.list('agents');
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE);
    return { items: agents.slice(start, end), nextCursor: end < agents.length ? `${end}` : null };
  });
}
