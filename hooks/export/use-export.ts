import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { downloadExport, fetchExportSummary } from '@/services/api/export';
import type { LocalFile } from '@/services/device/file-picker';
import type { ExportSummary } from '@/types/api.generated';
import { getErrorCode } from '@/utils/app-error';

type ExportState =
  | { status: 'idle' }
  | { status: 'downloading'; receivedBytes: number }
  | { status: 'ready'; file: LocalFile }
  | { status: 'failed'; errorCode: string };

interface ExportControls {
  state: ExportState;
  startExport: Action;
  cancelExport: () => void;
  shareExport: Action<[LocalFile]>;
}

export function useExportSummary(): UseQueryResult<ExportSummary> {
  const account = useAccount();
  const query = useQuery({ queryKey: ['export'], queryFn: () => fetchExportSummary(account) });
  useRefetchOnFocus(query.refetch);
  return query;
}

/** Downloads the export and opens the share sheet. Leaving the screen cancels the download. */
export function useExport(): ExportControls {
  const account = useAccount();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const activeController = useRef<AbortController>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  const shareExport = useAction((file: LocalFile) => account.services.files.shareFile(file));
  const startExport = useAction(async () => {
    const controller = new AbortController();
    activeController.current = controller;
    const showProgress = (receivedBytes: number): void =>
      setState({ status: 'downloading', receivedBytes });
    showProgress(0);
    try {
      const file = await downloadExport(account, controller, showProgress);
      setState({ status: 'ready', file });
      shareExport.run(file);
    } catch (error) {
      if (controller.signal.aborted && getErrorCode(error) !== 'request_timeout') {
        setState({ status: 'idle' });
      } else {
        setState({ status: 'failed', errorCode: getErrorCode(error) });
      }
    }
  });

  return { state, startExport, cancelExport: () => activeController.current?.abort(), shareExport };
}
