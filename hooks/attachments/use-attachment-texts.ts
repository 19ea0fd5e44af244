import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/use-language';
import { formatFileSize, getFileCategory } from '@/utils/files';

import type { AttachmentState } from './use-attachment';

/** Returns a file's name and one line about it: its type, size and version, or its state. */
export function useAttachmentTexts(
  state: AttachmentState,
  showsFirstVersion = false,
): { name: string; detail: string } {
  const { t } = useTranslation('files');
  const language = useLanguage();
  const name = state.file?.fileName ?? t('categories.other');

  if (state.status === 'uploading') {
    return { name, detail: t('status.uploading', { percent: Math.round(state.progress * 100) }) };
  }
  if (state.status !== 'stored') return { name, detail: t(`status.${state.status}`) };

  const { mime, sizeBytes, pageCount, version } = state.file;
  const details = [
    t(`categories.${getFileCategory(mime)}`),
    pageCount !== null && t('pageCount', { count: pageCount }),
    formatFileSize(sizeBytes, language),
    (version > 1 || showsFirstVersion) && t('version', { version }),
  ];
  return { name, detail: details.filter(Boolean).join(' · ') };
}
