import type { Account } from '@/services/account/account';
import type { OutboxEntry } from '@/services/outbox/outbox';
import { logUnexpectedError } from '@/utils/app-error';

import { getActiveUploads, getUploadPath } from './upload-transfer';
import { discardAttachment, getReferencedAttachmentIds, listUploads } from './uploads';

/** Removes files that the app stored but did not queue or clean up before it was killed. */
async function removeOrphanedUploads(account: Account): Promise<void> {
  const { files } = account.services;
  const storedPaths = await files.listUploadPaths(account.userId);
  const queuedPaths = listUploads(account.outbox.entries).map(({ payload }) =>
    getUploadPath(account, payload.id),
  );
  for (const path of storedPaths) {
    if (!queuedPaths.includes(path)) await files.removeUpload(path);
  }
}

async function cleanUpRemovedEntry(account: Account, entry: OutboxEntry): Promise<void> {
  if (entry.kind === 'upload') {
    getActiveUploads(account).getState()[entry.payload.id]?.controller.abort();
    await account.services.files.removeUpload(getUploadPath(account, entry.payload.id));
    return;
  }
  const referencedIds = account.outbox.entries.flatMap(getReferencedAttachmentIds);
  const releasedIds = getReferencedAttachmentIds(entry).filter((id) => !referencedIds.includes(id));
  for (const { payload } of listUploads(account.outbox.entries)) {
    if (releasedIds.includes(payload.id)) await discardAttachment(account, payload.id);
  }
}

/** Removes a file when its upload leaves the outbox, and an upload when its last dependent does. */
export function maintainUploads(account: Account): () => void {
  removeOrphanedUploads(account).catch(logUnexpectedError);
  const unsubscribe = account.outbox.store.subscribe(({ entries }, previousState) => {
    const entryIds = new Set(entries.map(({ id }) => id));
    for (const entry of previousState.entries) {
      if (!entryIds.has(entry.id)) cleanUpRemovedEntry(account, entry).catch(logUnexpectedError);
    }
  });
  return () => {
    unsubscribe();
    for (const upload of Object.values(getActiveUploads(account).getState()))
      upload?.controller.abort();
  };
}

/** Removes the account's files from the device, except those that its outbox still has to send. */
export async function clearLocalFiles(account: Account): Promise<void> {
  await Promise.all([account.services.files.clearDownloads(), removeOrphanedUploads(account)]);
}
