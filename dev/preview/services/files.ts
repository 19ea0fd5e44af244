import type { LocalFile } from '@/services/device/file-picker';
import type { FileService } from '@/services/device/files';

// Cache Storage survives a reload, as the phone's directories survive a restart.
const UPLOAD_CACHE = 'uploads';
const DOWNLOAD_CACHE = 'downloads';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function writeBlob(cacheName: string, path: string, blob: Blob): Promise<void> {
  await (await caches.open(cacheName)).put(`/${path}`, new Response(blob));
}

async function findUri(cacheName: string, path: string): Promise<string | null> {
  const response = await caches.match(`/${path}`, { cacheName });
  return response ? URL.createObjectURL(await response.blob()) : null;
}

async function saveInBrowser({ uri, fileName }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const previewFiles: FileService = {
  storeUpload: async (path, sourceUri) => writeBlob(UPLOAD_CACHE, path, await readBlob(sourceUri)),
  findUploadUri: (path) => findUri(UPLOAD_CACHE, path),
  async listUploadPaths(directoryPath) {
    const requests = await (await caches.open(UPLOAD_CACHE)).keys();
    return requests
      .map(({ url }) => new URL(url).pathname.slice(1))
      .filter((path) => path.startsWith(`${directoryPath}/`));
  },
  async removeUpload(path) {
    await (await caches.open(UPLOAD_CACHE)).delete(`/${path}`);
  },
  createFormPart: ({ uri }) => readBlob(uri),

  async downloadFile(path, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} answered with status=${response.status}`);
    const blob = await response.blob();
    onProgress(blob.size);
    await writeBlob(DOWNLOAD_CACHE, path, blob);
    return URL.createObjectURL(blob);
  },
  findDownloadUri: (path) => findUri(DOWNLOAD_CACHE, path),
  async clearDownloads() {
    await caches.delete(DOWNLOAD_CACHE);
  },

  openFile: saveInBrowser,
  shareFile: saveInBrowser,
  saveToPhotos: saveInBrowser,
};
