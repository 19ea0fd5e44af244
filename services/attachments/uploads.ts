import { randomUUID } from 'expo-crypto';

import { JPEG_MIME, MAX_FILE_BYTES, PNG_MIME } from '@/constants/file-types';
import type { Account } from '@/services/account/account';
import type { LocalFile } from '@/services/device/file-picker';
import type { OutboxEntry } from '@/services/outbox/outbox';
import { AppError } from '@/utils/app-error';
import { isImage, isPossiblySupported, replaceExtension } from '@/utils/files';

import { getUploadPath, sendUpload } from './upload-transfer';

const PERMANENT_ERROR_CODES = [
  'file_damaged',
  'file_too_large',
  'password_protected',
  'record_deleted',
  'too_many_pages',
  'too_many_pixels',
  'unpacked_too_large',
  'unsupported_type',
  'upload_file_missing',
];

export type UploadEntry = OutboxEntry<'upload'>;

export function listUploads(entries: OutboxEntry[]): UploadEntry[] {
  return entries.filter((entry) => entry.kind === 'upload');
}

export function findUpload(entries: OutboxEntry[], attachmentId: string): UploadEntry | undefined {
  return listUploads(entries).find(({ payload }) => payload.id === attachmentId);
}

export function getReferencedAttachmentIds(entry: OutboxEntry): string[] {
  if (entry.kind === 'message') return entry.payload.attachmentIds ?? [];
  const photoIds = entry.kind === 'edit' && entry.payload.fields.photoIds;
  return Array.isArray(photoIds) ? photoIds : [];
}

/** Whether sending the same file again cannot succeed. */
export function isPermanentUploadError(errorCode: string): boolean {
  return PERMANENT_ERROR_CODES.includes(errorCode);
}

async function compressImage({ services }: Account, file: LocalFile): Promise<LocalFile> {
  // JPEG has no transparency, so dark text on a transparent PNG would be lost in it.
  const mime = file.mime === PNG_MIME ? PNG_MIME : JPEG_MIME;
  try {
    const { uri, sizeBytes } = await services.imageProcessor.compressImage(file.uri, mime);
    return { uri, sizeBytes, mime, fileName: replaceExtension(file.fileName, mime) };
  } catch {
    // The server decodes HEIC, which older Android cannot, and names the fault of a damaged image.
    return file;
  }
}

/**
 * Stores `pickedFile` on the device, queues its upload and returns the attachment id. An entry
 * that refers to the id must use the same `queueKey` and call `requireUploads` before it is sent.
 */
export async function queueUpload(
  account: Account,
  pickedFile: LocalFile,
  queueKey: string,
): Promise<string> {
  const { uri, ...file } = isImage(pickedFile)
    ? await compressImage(account, pickedFile)
    : pickedFile;
  if (!isPossiblySupported(file)) {
    throw new AppError({ code: 'unsupported_type', message: `mime=${file.mime} is not supported` });
  }
  if (file.sizeBytes > MAX_FILE_BYTES) {
    const message = `sizeBytes=${file.sizeBytes} exceeds ${MAX_FILE_BYTES}`;
    throw new AppError({ code: 'file_too_large', message });
  }
  const id = randomUUID();
  await account.services.files.storeUpload(getUploadPath(account, id), uri);
  await account.outbox.enqueue('upload', { id, queueKey, ...file });
  return id;
}

/** Sends the failed uploads among `attachmentIds` again, or rejects with the error of one. */
export async function requireUploads(account: Account, attachmentIds: string[]): Promise<void> {
  for (const { id, payload, errorCode } of listUploads(account.outbox.entries)) {
    if (!attachmentIds.includes(payload.id)) continue;
    if (errorCode !== null && isPermanentUploadError(errorCode)) {
      throw new AppError({ code: errorCode, message: `Upload id=${payload.id} was rejected` });
    }
    await sendUpload(account, payload);
    await account.outbox.remove(id);
  }
}

/** Cancels the upload and deletes what the server has received, unless a message carries it. */
export async function discardAttachment(account: Account, id: string): Promise<void> {
  const upload = findUpload(account.outbox.entries, id);
  if (upload) await account.outbox.remove(upload.id);
  const isRejected = Boolean(upload?.errorCode);
  const isInMessage = Boolean(
    account.records.getState().collections.attachments[id]?.sourceMessageId,
  );
  if (!isRejected && !isInMessage) await account.outbox.enqueue('uploadDeletion', { id });
}
