import type { Account } from '@/services/account/account';
import type { AttachmentPublic } from '@/types/api.generated';
import { getErrorCode } from '@/utils/app-error';

import { buildNativeRequest, type NativeRequest } from './native-requests';

// The server answers when the conversion ends, and gives up on it after 3 minutes.
const EXPORT_TIMEOUT_MS = 200_000;

/** What the server can convert to PDF: a file or an agent's reply. */
export interface PdfSource {
  recordType: 'attachments' | 'messages';
  id: string;
}

export function isAttachmentDeletedError(error: unknown): boolean {
  return ['not_found', 'record_deleted'].includes(getErrorCode(error));
}

/** The `preview` variant is a reduced JPEG. */
export function getContentRequest(
  account: Account,
  attachmentId: string,
  variant: 'original' | 'preview',
): NativeRequest {
  const path = `/attachments/${attachmentId}`;
  return buildNativeRequest(account, variant === 'preview' ? `${path}/preview` : path);
}

export async function fetchAttachment(account: Account, id: string): Promise<AttachmentPublic> {
  const { data } = await account.api.get<AttachmentPublic>(`/attachments/${id}/metadata`);
  account.records.getState().applyChanges({ attachments: [data] });
  return data;
}

/** Deletes one version. A version that is already deleted counts as success. */
export async function deleteAttachment(account: Account, id: string): Promise<void> {
  try {
    await account.api.delete(`/attachments/${id}`);
  } catch (error) {
    if (!isAttachmentDeletedError(error)) throw error;
  }
  const { collections, applyChanges } = account.records.getState();
  const revision = collections.attachments[id]?.revision ?? 0;
  applyChanges({ deletions: [{ recordType: 'attachments', id, revision }] });
}

/** Idempotent: a repeated export returns the same PDF. */
export async function exportPdf(
  account: Account,
  { recordType, id }: PdfSource,
): Promise<AttachmentPublic> {
  const { data } = await account.api.post<AttachmentPublic>(`/${recordType}/${id}/pdf`, undefined, {
    timeout: EXPORT_TIMEOUT_MS,
  });
  account.records.getState().applyChanges({ attachments: [data] });
  return data;
}
