import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useSnackbar } from '@/hooks/use-overlays';
import { exportPdf, type PdfSource } from '@/services/api/attachments';
import { downloadAttachment } from '@/services/attachments/downloads';
import type { LocalFile } from '@/services/device/file-picker';
import type { AttachmentPublic } from '@/types/api.generated';
import { logUnexpectedError } from '@/utils/app-error';
import { isImage } from '@/utils/files';

import { useMediaOverlays } from './use-media-overlays';

interface FileActions {
  openFile: Action<[AttachmentPublic]>;
  shareFile: Action<[AttachmentPublic]>;
  saveToPhotos: Action<[AttachmentPublic]>;
  /** From 0 to 1 while one of the actions downloads the file, and null otherwise. */
  downloadProgress: number | null;
}

export function useFileActions(): FileActions {
  const { t } = useTranslation('files');
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const { showImage } = useMediaOverlays();
  const [downloadProgress, setDownloadProgress] = useState<number | null>(null);
  const { files, permissions } = account.services;

  function downloadFile(attachment: AttachmentPublic): Promise<LocalFile> {
    return downloadAttachment(account, attachment, setDownloadProgress).finally(() =>
      setDownloadProgress(null),
    );
  }

  const openFile = useAction(async (attachment: AttachmentPublic) => {
    if (isImage(attachment)) showImage(attachment.id);
    else await files.openFile(await downloadFile(attachment));
  });
  const shareFile = useAction(async (attachment: AttachmentPublic) =>
    files.shareFile(await downloadFile(attachment)),
  );
  const saveToPhotos = useAction(async (attachment: AttachmentPublic) => {
    if ((await permissions.requestAccess('photoSaving')) !== 'granted') {
      showSnackbar(t('viewer.savingDenied'), {
        label: t('actions.openSettings'),
        onPress: () => void permissions.openSettings().catch(logUnexpectedError),
      });
      return;
    }
    await files.saveToPhotos(await downloadFile(attachment));
    showSnackbar(t('viewer.saved'));
  });

  return { openFile, shareFile, saveToPhotos, downloadProgress };
}

/** The user may have left the screen by the time the PDF is ready, so it is offered and not opened. */
export function useExportPdf(): Action<[PdfSource]> {
  const { t } = useTranslation('files');
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const { openFile } = useFileActions();
  return useAction(async (source: PdfSource) => {
    const pdf = await exportPdf(account, source);
    showSnackbar(t('exported', { name: pdf.fileName }), {
      label: t('actions.openPdf'),
      onPress: () => openFile.run(pdf),
    });
  });
}
