import type { Account } from '@/services/account/account';
import { requireUploads } from '@/services/attachments/uploads';
import { AppError, getErrorCode } from '@/utils/app-error';
import { getRecordQueueKey } from '@/utils/queue-keys';
import { recordEditSchema, type RecordEdit } from '@/utils/record-edits';

import type { OutboxHandler } from './handlers';

/** Resolves with the server's record, or with null once it is deleted. */
async function requestEdit(
  { api }: Account,
  { collection, recordId, operation, fields, updatedAt }: RecordEdit,
): Promise<object | null> {
  const path = `/${collection}/${recordId}`;
  switch (operation) {
    case 'create':
      return (await api.post(`/${collection}`, { ...fields, id: recordId, updatedAt })).data;
    case 'update':
      return (await api.patch(path, { ...fields, updatedAt })).data;
    case 'delete':
      await api.delete(path);
      return null;
  }
}

/** Whether the record is neither synced nor waiting in the outbox to be created. */
export function isEditedRecordMissing(account: Account, edit: RecordEdit): boolean {
  const isCreationQueued = account.outbox.entries.some(
    ({ kind, payload }) =>
      kind === 'edit' && payload.recordId === edit.recordId && payload.operation === 'create',
  );
  return (
    !isCreationQueued && !account.records.getState().collections[edit.collection][edit.recordId]
  );
}

async function isRecordDeleted(account: Account, edit: RecordEdit, code: string): Promise<boolean> {
  if (code === 'record_deleted') return true;
  if (code !== 'not_found' || edit.operation === 'create') return false;
  if (edit.operation === 'delete') return true;

  // An update also gets `not_found` for a missing photo, or after its creation was rejected.
  await account.sync.pull();
  if (account.connection.getState().hasSyncFailed) {
    throw new AppError({
      code: 'server_unreachable',
      message: `recordId=${edit.recordId}: sync failed`,
    });
  }
  return isEditedRecordMissing(account, edit);
}

export const editHandler: OutboxHandler<RecordEdit> = {
  payloadSchema: recordEditSchema,
  getQueueKey: ({ collection, recordId }) => getRecordQueueKey(collection, recordId),

  async send(account, edit) {
    if (Array.isArray(edit.fields.photoIds)) await requireUploads(account, edit.fields.photoIds);
    const record = await requestEdit(account, edit).catch(async (error: unknown) => {
      if (await isRecordDeleted(account, edit, getErrorCode(error))) return null;
      throw error;
    });
    // A deleted id is never used again, so the deletion outranks every revision.
    const deletion = { recordType: edit.collection, id: edit.recordId, revision: Infinity };
    account.records
      .getState()
      .applyChanges(record ? { [edit.collection]: [record] } : { deletions: [deletion] });
    // The entry is removed next. Without this, a kill and an offline start would undo the edit.
    await account.cache.flush();
  },
};
