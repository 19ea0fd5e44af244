import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { extractTextFromImage } from 'expo-text-extractor';

import { PNG_MIME } from '@/constants/file-types';
import { getUploadImageSize } from '@/utils/files';

import { describeLocalFile, type LocalFile } from './file-picker';

export interface ImageProcessor {
  /** Writes an upright copy with no metadata, as JPEG or PNG, at `getUploadImageSize`. */
  compressImage(uri: string, outputMime: string): Promise<Pick<LocalFile, 'uri' | 'sizeBytes'>>;
  /** Recognizes Latin script only. */
  recognizeText(uri: string): Promise<string>;
}

const JPEG_QUALITY = 0.75;

export const deviceImageProcessor: ImageProcessor = {
  async compressImage(uri, outputMime) {
    const context = ImageManipulator.manipulate(uri);
    // Each holds a native bitmap, which the garbage collector would free too late for a batch.
    const nativeObjects: { release(): void }[] = [context];
    try {
      const original = await context.renderAsync();
      nativeObjects.push(original);
      const resized = await context.resize(getUploadImageSize(original)).renderAsync();
      nativeObjects.push(resized);
      const format = outputMime === PNG_MIME ? SaveFormat.PNG : SaveFormat.JPEG;
      const result = await resized.saveAsync({ format, compress: JPEG_QUALITY });
      return describeLocalFile(result.uri, outputMime);
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },

  recognizeText: async (uri) => (await extractTextFromImage(uri)).join('\n'),
};
