import { createStore } from 'zustand';

import type { Language } from '@/constants/languages';
import type { Account } from '@/services/account/account';
import { defineAccountScoped } from '@/services/account/account-scoped';
import type { LocalFile } from '@/services/device/file-picker';
import type { UploadPayload } from '@/services/outbox/attachment-handlers';
import type { AttachmentPublic } from '@/types/api.generated';
import { AppError } from '@/utils/app-error';
import { isImage } from '@/utils/files';
import { runWithStallTimeout } from '@/utils/stall-timeout';

const MAX_OCR_TEXT_LENGTH = 100_000;
// After the last byte the server validates the file, which it limits to 60 s.
const VALIDATION_TIMEOUT_MS = 75_000;
const LATIN_SCRIPT_LANGUAGES: Language[] = ['en', 'es'];

interface ActiveUpload {
  /** From 0 to 1. */
  progress: number;
  controller: AbortController;
}

/** The uploads that are being sent, by attachment id. */
export const getActiveUploads = defineAccountScoped(() =>
  createStore<Record<string, ActiveUpload | undefined>>(() => ({})),
);

export function getUploadPath({ userId }: Account, attachmentId: string): string {
  return `${userId}/${attachmentId}`;
}

/** Returns an empty string, which makes the server run OCR, when the device cannot read `file`. */
async function recognizeText(account: Account, file: LocalFile): Promise<string> {
  const { language } = account.records.getState().user;
  if (!isImage(file) || !LATIN_SCRIPT_LANGUAGES.includes(language)) return '';
  const text = await account.services.imageProcessor.recognizeText(file.uri).catch(() => '');
  return text.length > MAX_OCR_TEXT_LENGTH ? '' : text.trim();
}

async function createUploadForm(account: Account, payload: UploadPayload): Promise<FormData> {
  const { files } = account.services;
  const { id, fileName, mime, sizeBytes } = payload;
  const uri = await files.findUploadUri(getUploadPath(account, id));
  if (uri === null) {
    throw new AppError({ code: 'upload_file_missing', message: `No stored file for id=${id}` });
  }
  const file = { uri, fileName, mime, sizeBytes };
  const ocrText = await recognizeText(account, file);

  const form = new FormData();
  form.append('id', id);
  form.append('fileName', fileName);
  if (ocrText !== '') form.append('ocrText', ocrText);
  form.append('file', await files.createFormPart(file));
  return form;
}

export async function sendUpload(account: Account, payload: UploadPayload): Promise<void> {
  const activeUploads = getActiveUploads(account);
  const controller = new AbortController();
  const setProgress = (progress: number): void =>
    activeUploads.setState({ [payload.id]: { progress, controller } });

  setProgress(0);
  try {
    const form = await createUploadForm(account, payload);
    const { data } = await runWithStallTimeout(
      ({ signal, restartTimeout }) =>
        account.api.post<AttachmentPublic>('/attachments', form, {
          timeout: 0,
          signal,
          onUploadProgress({ progress = 0 }) {
            restartTimeout(progress < 1 ? undefined : VALIDATION_TIMEOUT_MS);
            setProgress(progress);
          },
        }),
      controller,
    );
    account.records.getState().applyChanges({ attachments: [data] });
    // The outbox entry is removed next, after which only this record describes the file offline.
    await account.cache.flush();
  } finally {
    activeUploads.setState({ [payload.id]: undefined });
  }
}
