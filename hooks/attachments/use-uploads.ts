import { randomUUID } from 'expo-crypto';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { defineAccountScoped } from '@/services/account/account-scoped';
import {
  discardAttachment,
  getReferencedAttachmentIds,
  isPermanentUploadError,
  listUploads,
  type UploadEntry,
} from '@/services/attachments/uploads';
import type { OutboxEntry } from '@/services/outbox/outbox';

export interface FailedUpload {
  entryId: string;
  attachmentId: string;
  fileName: string;
  errorCode: string;
  canRetry: boolean;
}

/** Whether files are being picked or compressed, by outbox queue key. */
export const getPreparationStore = defineAccountScoped(() =>
  createStore<Record<string, boolean>>(() => ({})),
);

/** While this is true, sending or saving would leave out a file that the user has chosen. */
export function useIsPreparingFiles(queueKey: string): boolean {
  return useStore(getPreparationStore(useAccount()), (state) => state[queueKey] ?? false);
}

export function useUploads(): UploadEntry[] {
  return useStore(
    useAccount().outbox.store,
    useShallow(({ entries }) => listUploads(entries)),
  );
}

export function useFailedUploads(attachmentIds: readonly string[]): FailedUpload[] {
  return useUploads().flatMap(({ id, payload, errorCode }) => {
    if (errorCode === null || !attachmentIds.includes(payload.id)) return [];
    const canRetry = !isPermanentUploadError(errorCode);
    return {
      entryId: id,
      attachmentId: payload.id,
      fileName: payload.fileName,
      errorCode,
      canRetry,
    };
  });
}

export function useHasQueuedDependent(attachmentId: string): boolean {
  return useStore(useAccount().outbox.store, ({ entries }) =>
    entries.flatMap(getReferencedAttachmentIds).includes(attachmentId),
  );
}

export function useDiscardAttachment(attachmentId: string): Action {
  const account = useAccount();
  return useAction(() => discardAttachment(account, attachmentId));
}

/** Returns null unless failed or deleted files hold the message and something else in it can be sent. */
export function useSendWithoutFailedFiles(entry: OutboxEntry<'message'>): Action | null {
  const { outbox, records } = useAccount();
  const { text, attachmentIds = [] } = entry.payload;
  const remainingIds = useStore(
    records,
    useShallow(({ collections }) => attachmentIds.filter((id) => id in collections.attachments)),
  );
  const sendRemainder = useAction(async () => {
    const changes = { clientMessageId: randomUUID(), attachmentIds: remainingIds };
    await outbox.enqueue('message', { ...entry.payload, ...changes });
    await outbox.remove(entry.id);
  });

  const isHeld = entry.errorCode !== null && remainingIds.length < attachmentIds.length;
  return isHeld && (text !== '' || remainingIds.length > 0) ? sendRemainder : null;
}
