import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog } from '@/hooks/use-overlays';
import { useRecords } from '@/hooks/use-records';
import { deleteAttachment } from '@/services/api/attachments';
import { groupVersions, type VersionedFile } from '@/utils/files';
import { navigateBack } from '@/utils/navigation';

export function useFiles(): VersionedFile[] {
  const attachments = useRecords('attachments');
  return useMemo(() => groupVersions(attachments), [attachments]);
}

/** `id` is that of the file or of any of its versions. */
export function useFile(id: string): VersionedFile | undefined {
  return useFiles().find(
    (file) => file.id === id || file.versions.some((version) => version.id === id),
  );
}

/** Deletes the given versions of `file` after a confirmation, and goes back if none remains. */
export function useDeleteVersions(file: VersionedFile): Action<[VersionedFile['versions']]> {
  const { t } = useTranslation(['files', 'common']);
  const account = useAccount();
  const dialog = useDialog();

  return useAction(async (versions: VersionedFile['versions']) => {
    const [{ fileName: name, version }] = versions;
    const isWholeFile = versions.length === file.versions.length;
    const isConfirmed = await dialog.confirm({
      icon: 'delete-outline',
      title: isWholeFile ? t('delete.fileTitle') : t('delete.versionTitle', { version }),
      message: isWholeFile
        ? t('delete.fileMessage', { name })
        : t('delete.versionMessage', { name }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Oldest first, so that a failure never makes an old version the current one.
    for (const { id } of [...versions].reverse()) await deleteAttachment(account, id);
    if (isWholeFile) navigateBack();
  });
}
