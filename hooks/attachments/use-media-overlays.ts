import { createContext, useContext } from 'react';

import type { LocalFile } from '@/services/device/file-picker';

export interface MediaOverlays {
  /** Opens the zoomable viewer. `caption` replaces the file name in its top bar. */
  showImage(attachmentId: string, caption?: string): void;
  /** Opens the camera, and resolves to null if the user closes it. */
  takePhoto(): Promise<LocalFile | null>;
}

export const MediaOverlayContext = createContext<MediaOverlays | null>(null);

export function useMediaOverlays(): MediaOverlays {
  const overlays = useContext(MediaOverlayContext);
  if (!overlays) throw new Error('useMediaOverlays was called outside MediaOverlayContext');
  return overlays;
}
