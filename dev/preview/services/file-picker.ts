import { getDocumentAsync } from 'expo-document-picker';

import { UNKNOWN_MIME } from '@/constants/file-types';
import type { FilePicker, LocalFile } from '@/services/device/file-picker';

async function pickFiles(type: string): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size = 0 }) => ({
    uri,
    fileName: name,
    mime: mimeType || UNKNOWN_MIME,
    sizeBytes: size,
  }));
}

export const previewFilePicker: FilePicker = {
  pickPhotos: () => pickFiles('image/*'),
  pickDocuments: () => pickFiles('*/*'),
};
