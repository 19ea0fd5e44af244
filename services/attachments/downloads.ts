import type { Account } from '@/services/account/account';
import { fetchAttachment, getContentRequest } from '@/services/api/attachments';
import type { LocalFile } from '@/services/device/file-picker';
import type { AttachmentPublic } from '@/types/api.generated';
import { AppError } from '@/utils/app-error';
import { sanitizeFileName } from '@/utils/files';
import { runWithStallTimeout } from '@/utils/stall-timeout';

/** Returns a local copy. A version's content never changes, so it is downloaded only once. */
export async function downloadAttachment(
  account: Account,
  { id, fileName, mime, sizeBytes }: AttachmentPublic,
  onProgress: (fraction: number) => void,
): Promise<LocalFile> {
  const { files } = account.services;
  const path = `${id}/${sanitizeFileName(fileName)}`;
  try {
    const uri =
      (await files.findDownloadUri(path)) ??
      (await runWithStallTimeout(({ signal, restartTimeout }) =>
        files.downloadFile(path, {
          ...getContentRequest(account, id, 'original'),
          signal,
          onProgress(receivedBytes) {
            restartTimeout();
            onProgress(receivedBytes / sizeBytes);
          },
        }),
      ));
    return { uri, fileName, mime, sizeBytes };
  } catch (error) {
    if (error instanceof AppError) throw error;
    // A native download reports no error code. This request fails with one for the same causes.
    await fetchAttachment(account, id);
    throw new AppError({ code: 'download_failed', message: `id=${id}: ${String(error)}` });
  }
}
