import type { ImageProcessor } from '@/services/device/image-processing';
import { getUploadImageSize } from '@/utils/files';

import { readBlob } from './files';

export const previewImageProcessor: ImageProcessor = {
  async compressImage(uri, outputMime) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const { width, height } = getUploadImageSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: outputMime, quality: 0.75 });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
  },
  // A browser has no OCR, so the server's fallback runs.
  recognizeText: async () => '',
};
