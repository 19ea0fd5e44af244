import type { IconName } from '@/components/common/Icon';
import type { ImageCard } from '@/types/api.generated';

export type AspectRatio = ImageCard['aspectRatio'];

export const ASPECT_RATIOS: Record<AspectRatio, { icon: IconName; value: number }> = {
  square: { icon: 'crop-square', value: 1 },
  landscape: { icon: 'crop-landscape', value: 3 / 2 },
  portrait: { icon: 'crop-portrait', value: 2 / 3 },
};
