import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { JPEG_MIME, UNKNOWN_MIME } from '@/constants/file-types';

/** A temporary file on the device. `mime` is what its source reports, which may be wrong. */
export interface LocalFile {
  uri: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
}

/** Each method resolves to an empty list if the user cancels. */
export interface FilePicker {
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
  pickDocuments(): Promise<LocalFile[]>;
}

export function describeLocalFile(uri: string, mime: string, fileName?: string | null): LocalFile {
  const file = new File(uri);
  return { uri, mime, fileName: fileName ?? file.name, sizeBytes: file.size };
}

export const deviceFilePicker: FilePicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return (assets ?? []).map(({ uri, mimeType, fileName }) =>
      describeLocalFile(uri, mimeType ?? JPEG_MIME, fileName),
    );
  },

  // There is no type filter, because providers often report a wrong type for a supported file.
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, mimeType, name }) =>
      describeLocalFile(uri, mimeType ?? UNKNOWN_MIME, name),
    );
  },
};
