import { useTranslation } from 'react-i18next';

import { tints } from '@/constants/theme';
import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useErrorText } from '@/hooks/use-error-text';
import { useDialog, useMenu, useSnackbar, type MenuOption } from '@/hooks/use-overlays';
import { usePermission } from '@/hooks/use-permission';
import { queueUpload } from '@/services/attachments/uploads';
import type { LocalFile } from '@/services/device/file-picker';
import { getErrorCode, logUnexpectedError } from '@/utils/app-error';

import { useMediaOverlays } from './use-media-overlays';
import { getPreparationStore } from './use-uploads';

export type AttachmentSource = 'camera' | 'photos' | 'files';

const SOURCE_APPEARANCE = {
  camera: { icon: 'camera-outline', tint: tints.violet },
  photos: { icon: 'image-multiple-outline', tint: tints.pink },
  files: { icon: 'folder-outline', tint: tints.blue },
} satisfies Record<AttachmentSource, Partial<MenuOption>>;

interface AttachOptions {
  sources: AttachmentSource[];
  /** The outbox queue of the message or record that will refer to the files. */
  queueKey: string;
  attachedCount: number;
  maxCount: number;
  onAttach: (attachmentId: string) => void | Promise<void>;
}

/** Returns a function that opens the menu of sources and queues the upload of each chosen file. */
export function useAttach({
  sources,
  queueKey,
  attachedCount,
  maxCount,
  onAttach,
}: AttachOptions): () => void {
  const { t } = useTranslation('files');
  const account = useAccount();
  const dialog = useDialog();
  const showMenu = useMenu();
  const showSnackbar = useSnackbar();
  const getErrorText = useErrorText();
  const { takePhoto } = useMediaOverlays();
  const permissions = { camera: usePermission('camera'), photos: usePermission('photos') };
  const remainingCount = maxCount - attachedCount;
  const limitText = t('attach.limit', { maxCount });

  async function pickFiles(source: AttachmentSource): Promise<LocalFile[]> {
    const { filePicker } = account.services;
    if (source === 'files') return filePicker.pickDocuments();
    if (!(await permissions[source].requestAccess())) {
      showSnackbar(t(`attach.denied.${source}`));
      return [];
    }
    if (source === 'photos') return filePicker.pickPhotos(remainingCount);
    const photo = await takePhoto();
    return photo ? [photo] : [];
  }

  /** Returns a reason for each file that was left out. */
  async function queueFiles(files: LocalFile[]): Promise<string[]> {
    const reasons: string[] = files.length > remainingCount ? [limitText] : [];
    for (const file of files.slice(0, remainingCount)) {
      try {
        await onAttach(await queueUpload(account, file, queueKey));
      } catch (error) {
        logUnexpectedError(error);
        reasons.push(
          t('failure', { name: file.fileName, reason: getErrorText(getErrorCode(error)) }),
        );
      }
    }
    return reasons;
  }

  const attachFiles = useAction(async (source: AttachmentSource) => {
    const preparationStore = getPreparationStore(account);
    preparationStore.setState({ [queueKey]: true });
    try {
      const reasons = await queueFiles(await pickFiles(source));
      if (reasons.length === 0) return;
      const message = reasons.join('\n\n');
      void dialog.alert({ icon: 'file-alert-outline', title: t('attach.failed'), message });
    } finally {
      preparationStore.setState({ [queueKey]: false });
    }
  });
  const restoreAccess = useAction((source: 'camera' | 'photos') =>
    permissions[source].restoreAccess(),
  );

  function createOptions(): MenuOption[] {
    const deniedSources = sources
      .filter((source) => source !== 'files')
      .filter((source) => permissions[source].status === 'denied');
    return [
      ...sources.map<MenuOption>((source) => ({
        ...SOURCE_APPEARANCE[source],
        label: t(`attach.sources.${source}`),
        isDisabled: deniedSources.some((deniedSource) => deniedSource === source),
        onSelect: () => attachFiles.run(source),
      })),
      ...deniedSources.map<MenuOption>((source) => ({
        icon: 'cog-outline',
        tint: tints.slate,
        label: t(`attach.allow.${source}`),
        onSelect: () => restoreAccess.run(source),
      })),
    ];
  }

  return () => {
    if (remainingCount > 0) showMenu({ title: t('attach.title'), options: createOptions() });
    else showSnackbar(limitText);
  };
}
