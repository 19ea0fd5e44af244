import type { Account } from '@/services/account/account';
import { logUnexpectedError } from '@/utils/app-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { isEditedRecordMissing } from './edit-handler';
import type { OutboxEntry } from './outbox';

/** Whether the record or thread that would show the entry's rejection is missing. */
function isOrphaned(account: Account, { kind, payload }: OutboxEntry): boolean {
  if (kind === 'edit') return isEditedRecordMissing(account, payload);
  return kind === 'message' && !account.records.getState().collections.agents[payload.agentId];
}

/** Sends a note body again, which the server keeps as a new note, and removes any other entry. */
function resolveEntry({ outbox }: Account, { id, kind, payload }: OutboxEntry): Promise<void> {
  const hasNoteBody = kind === 'edit' && payload.collection === 'notes' && 'body' in payload.fields;
  return hasNoteBody ? outbox.retry(id) : outbox.remove(id);
}

/** Resolves the rejected entries of deleted records, for which no screen offers Retry or Discard. */
export function resolveOrphanedEntries(account: Account): () => void {
  const { connection, outbox, records, sync } = account;
  const runSerially = createSerialQueue();
  // An entry that is rejected again waits for the next launch.
  const resolvedIds = new Set<string>();

  function listOrphanedEntries(): OutboxEntry[] {
    if (records.getState().cursor === null) return [];
    return outbox.entries.filter(
      (entry) =>
        entry.errorCode !== null && !resolvedIds.has(entry.id) && isOrphaned(account, entry),
    );
  }

  async function resolveEntries(): Promise<void> {
    if (listOrphanedEntries().length === 0) return;
    // Until a pull succeeds, the record may only be missing from the cache.
    await sync.pull();
    if (connection.getState().hasSyncFailed) return;
    for (const entry of listOrphanedEntries()) {
      resolvedIds.add(entry.id);
      await resolveEntry(account, entry);
    }
  }

  const scheduleResolution = (): void => void runSerially(resolveEntries).catch(logUnexpectedError);
  const subscriptions = [
    records.subscribe(scheduleResolution),
    outbox.store.subscribe(scheduleResolution),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
