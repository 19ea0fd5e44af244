import type { IconName } from '@/components/common/Icon';
import type { ImageCard } from '@/types/api.generated';

export type AspectRatio = ImageCard['aspectRatio'];

export const ASPECT_RATIOS: Record<AspectRatio, { icon: IconName; widthToHeight: number }> = {
  square: { icon: 'crop-square', widthToHeight: 1 },
  landscape: { icon: 'crop-landscape', widthToHeight: 3 / 2 },
  portrait: { icon: 'crop-portrait', widthToHeight: 2 / 3 },
};
