import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { FileCategory } from '@/constants/file-types';
import { radius, tints } from '@/constants/theme';
import { getFileCategory } from '@/utils/files';

import { AttachmentImage } from './AttachmentImage';

const CATEGORY_ICONS: Record<Exclude<FileCategory, 'image'>, { icon: IconName; tint: string }> = {
  document: { icon: 'file-document-outline', tint: tints.blue },
  spreadsheet: { icon: 'file-table-outline', tint: tints.green },
  presentation: { icon: 'presentation', tint: tints.orange },
  pdf: { icon: 'file-pdf-box', tint: tints.pink },
  other: { icon: 'file-outline', tint: tints.slate },
};

interface FileThumbnailProps {
  file: { id: string; mime: string } | undefined;
  size?: number;
}

/** The image itself, or an icon for the file's type. */
export function FileThumbnail({ file, size = 44 }: FileThumbnailProps): ReactElement {
  if (!file) return <IconTile {...CATEGORY_ICONS.other} size={size} />;
  const category = getFileCategory(file.mime);
  if (category !== 'image') return <IconTile {...CATEGORY_ICONS[category]} size={size} />;
  return (
    <AttachmentImage
      attachmentId={file.id}
      style={{ width: size, height: size, borderRadius: radius.tile }}
    />
  );
}
