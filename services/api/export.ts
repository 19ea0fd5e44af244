import { format } from 'date-fns';

import type { Account } from '@/services/account/account';
import type { LocalFile } from '@/services/device/file-picker';
import type { ExportSummary } from '@/types/api.generated';
import { AppError } from '@/utils/app-error';
import { runWithStallTimeout } from '@/utils/stall-timeout';

import { buildNativeRequest } from './native-requests';

export async function fetchExportSummary(account: Account): Promise<ExportSummary> {
  return (await account.api.get<ExportSummary>('/export/summary')).data;
}

/** Downloads the ZIP into the cache. It fails only if stalled, refused or aborted by `controller`. */
export async function downloadExport(
  account: Account,
  controller: AbortController,
  onProgress: (receivedBytes: number) => void,
): Promise<LocalFile> {
  const fileName = `deskmates-${format(new Date(), 'yyyy-MM-dd')}.zip`;
  let sizeBytes = 0;
  const uri = await runWithStallTimeout(async ({ signal, restartTimeout }) => {
    try {
      return await account.services.files.downloadFile(`exports/${fileName}`, {
        ...buildNativeRequest(account, '/export'),
        signal,
        onProgress(receivedBytes) {
          sizeBytes = receivedBytes;
          restartTimeout();
          onProgress(receivedBytes);
        },
      });
    } catch (error) {
      throw new AppError({ code: 'export_failed', message: `GET /export: ${String(error)}` });
    }
  }, controller);
  return { uri, fileName, mime: 'application/zip', sizeBytes };
}
