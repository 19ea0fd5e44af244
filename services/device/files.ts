import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { AppError } from '@/utils/app-error';

import type { LocalFile } from './file-picker';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** Paths are relative, because iOS moves the app's directories at each update. */
export interface FileService {
  /** Moves a temporary file to storage that the system never clears. */
  storeUpload(path: string, sourceUri: string): Promise<void>;
  findUploadUri(path: string): Promise<string | null>;
  listUploadPaths(directoryPath: string): Promise<string[]>;
  removeUpload(path: string): Promise<void>;
  /** Returns the value that sends the file as a part of `FormData`. */
  createFormPart(file: LocalFile): Promise<Blob>;

  /** Downloads into the cache and returns the URI. A failed download leaves nothing at `path`. */
  downloadFile(path: string, request: DownloadRequest): Promise<string>;
  findDownloadUri(path: string): Promise<string | null>;
  /** Removes downloaded files and cached images. */
  clearDownloads(): Promise<void>;

  openFile(file: LocalFile): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  saveToPhotos(file: LocalFile): Promise<void>;
}

const UPLOAD_DIRECTORY = 'uploads';
const DOWNLOAD_DIRECTORY = 'downloads';

const getUploadFile = (path: string): File => new File(Paths.document, UPLOAD_DIRECTORY, path);
const getDownloadFile = (path: string): File => new File(Paths.cache, DOWNLOAD_DIRECTORY, path);
const findUri = (file: File): string | null => (file.exists ? file.uri : null);

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

async function moveFile(source: File, destination: File): Promise<void> {
  createParentDirectory(destination);
  await source.move(destination, { overwrite: true });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Opens Quick Look on iOS, and the user's app for the type on Android. */
async function openFile({ uri, mime }: LocalFile): Promise<void> {
  try {
    await viewDocument({ uri, mimeType: mime });
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw error;
    throw new AppError({ code: 'no_app_for_file', message: `No app opens mime=${mime}` });
  }
}

export const deviceFiles: FileService = {
  storeUpload: (path, sourceUri) => moveFile(new File(sourceUri), getUploadFile(path)),
  findUploadUri: async (path) => findUri(getUploadFile(path)),
  async listUploadPaths(directoryPath) {
    const directory = new Directory(Paths.document, UPLOAD_DIRECTORY, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },
  removeUpload: async (path) => deleteIfPresent(getUploadFile(path)),
  // React Native reads a part of this shape natively; the DOM types know only `Blob`.
  createFormPart: async ({ uri, mime }) => ({ uri, name: 'upload', type: mime }) as unknown as Blob,

  async downloadFile(path, { url, headers, signal, onProgress }) {
    // Android writes straight to the destination, so an interrupted download would look complete.
    const partialPath = `${randomUUID()}.partial`;
    const partialFile = getDownloadFile(partialPath);
    const destination = getDownloadFile(path);
    createParentDirectory(partialFile);
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      await moveFile(partialFile, destination);
      return destination.uri;
    } finally {
      // `move` repoints `partialFile` at the destination.
      deleteIfPresent(getDownloadFile(partialPath));
    }
  },
  findDownloadUri: async (path) => findUri(getDownloadFile(path)),
  async clearDownloads() {
    deleteIfPresent(new Directory(Paths.cache, DOWNLOAD_DIRECTORY));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  openFile,
  shareFile: ({ uri, mime, fileName }) =>
    shareAsync(uri, { mimeType: mime, dialogTitle: fileName }),
  async saveToPhotos({ uri }) {
    await Asset.create(uri);
  },
};
