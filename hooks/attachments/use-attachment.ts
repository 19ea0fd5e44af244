import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useRecord } from '@/hooks/use-records';
import {
  fetchAttachment,
  getContentRequest,
  isAttachmentDeletedError,
} from '@/services/api/attachments';
import { getActiveUploads, getUploadPath } from '@/services/attachments/upload-transfer';
import { findUpload } from '@/services/attachments/uploads';
import type { UploadPayload } from '@/services/outbox/attachment-handlers';
import type { AttachmentPublic } from '@/types/api.generated';

export type AttachmentState =
  | { status: 'stored'; file: AttachmentPublic }
  | { status: 'queued'; file: UploadPayload }
  | { status: 'uploading'; file: UploadPayload; progress: number }
  | { status: 'failed'; file: UploadPayload }
  | { status: 'loading' | 'unavailable' | 'deleted'; file?: undefined };

/** Follows an attachment id from the outbox to the server and on to its deletion. */
export function useAttachment(id: string): AttachmentState {
  const account = useAccount();
  const record = useRecord('attachments', id);
  const upload = useStore(account.outbox.store, ({ entries }) => findUpload(entries, id));
  const progress = useStore(getActiveUploads(account), (uploads) => uploads[id]?.progress);
  // A missing record is either deleted or not synced yet, and only the server knows which.
  const { error } = useQuery({
    queryKey: ['attachments', id],
    queryFn: () => fetchAttachment(account, id),
    enabled: !record && !upload,
    gcTime: 0,
  });

  if (record) return { status: 'stored', file: record };
  if (upload) {
    if (progress !== undefined) return { status: 'uploading', file: upload.payload, progress };
    return { status: upload.errorCode === null ? 'queued' : 'failed', file: upload.payload };
  }
  if (!error) return { status: 'loading' };
  return { status: isAttachmentDeletedError(error) ? 'deleted' : 'unavailable' };
}

/** Returns the device's copy of an image while it is queued, and then the server's. */
export function useImageSource(id: string, variant: 'original' | 'preview'): ImageSource | null {
  const account = useAccount();
  const isLocal = useStore(account.outbox.store, ({ entries }) => Boolean(findUpload(entries, id)));
  const { data: localUri } = useQuery({
    queryKey: ['uploadUris', id],
    queryFn: () => account.services.files.findUploadUri(getUploadPath(account, id)),
    enabled: isLocal,
    gcTime: 0,
  });

  return useMemo(() => {
    if (isLocal) return localUri ? { uri: localUri } : null;
    const { url, headers } = getContentRequest(account, id, variant);
    return { uri: url, headers };
  }, [account, id, variant, isLocal, localUri]);
}
