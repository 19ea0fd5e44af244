import type { RecordOf } from '@/constants/collections';
import type { Account } from '@/services/account/account';
import type { OutboxEntry } from '@/services/outbox/outbox';
import {
  applyEdits,
  isEditSuperseded,
  type CreateFields,
  type EditableCollection,
  type RecordEdit,
  type UpdateFields,
} from '@/utils/record-edits';

export function selectEditEntries(entries: OutboxEntry[]): OutboxEntry<'edit'>[] {
  return entries.filter((entry) => entry.kind === 'edit');
}

/** Returns the edits to show. A rejected one stays visible, unless it would hide its record. */
export function selectQueuedEdits(entries: OutboxEntry[], name: EditableCollection): RecordEdit[] {
  return selectEditEntries(entries)
    .filter(({ payload, errorCode }) => errorCode === null || payload.operation !== 'delete')
    .map(({ payload }) => payload)
    .filter(({ collection }) => collection === name);
}

/** Returns a collection, by id, with this device's queued edits applied. */
export function getLocalRecords<Name extends EditableCollection>(
  account: Account,
  name: Name,
): Record<string, RecordOf<Name>> {
  return applyEdits<RecordOf<Name>>(
    account.records.getState().collections[name],
    selectQueuedEdits(account.outbox.entries, name),
  );
}

/** Like `applyEdits`, for the record with `id`. `record` is undefined if the server has none. */
export function applyRecordEdits<Item extends object>(
  id: string,
  record: Item | undefined,
  edits: RecordEdit[],
): Item | undefined {
  return applyEdits(record ? { [id]: record } : {}, edits)[id];
}

/** Returns one record with this device's queued edits applied. */
export function getLocalRecord<Name extends EditableCollection>(
  account: Account,
  name: Name,
  id: string,
): RecordOf<Name> | undefined {
  const record: RecordOf<Name> | undefined = account.records.getState().collections[name][id];
  return applyRecordEdits(id, record, selectQueuedEdits(account.outbox.entries, name));
}

async function queueEdit(account: Account, change: Omit<RecordEdit, 'updatedAt'>): Promise<void> {
  // The edit follows the version that the user saw, even if this device's clock is behind.
  const record = getLocalRecord(account, change.collection, change.recordId);
  const editTime = Math.max(Date.now(), record ? Date.parse(record.updatedAt) + 1 : 0);
  const edit = { ...change, updatedAt: new Date(editTime).toISOString() };

  const supersededEntries = selectEditEntries(account.outbox.entries).filter(({ payload }) =>
    isEditSuperseded(payload, edit),
  );
  await account.outbox.enqueue('edit', edit);
  await Promise.all(supersededEntries.map(({ id }) => account.outbox.remove(id)));
}

export function createRecord<Name extends EditableCollection>(
  account: Account,
  collection: Name,
  recordId: string,
  fields: CreateFields<Name>,
): Promise<void> {
  return queueEdit(account, { collection, recordId, operation: 'create', fields });
}

export function updateRecord<Name extends EditableCollection>(
  account: Account,
  collection: Name,
  recordId: string,
  fields: UpdateFields<Name>,
): Promise<void> {
  return queueEdit(account, { collection, recordId, operation: 'update', fields });
}

export function deleteRecord(
  account: Account,
  collection: EditableCollection,
  recordId: string,
): Promise<void> {
  return queueEdit(account, { collection, recordId, operation: 'delete', fields: {} });
}
