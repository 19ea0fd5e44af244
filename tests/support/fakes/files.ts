import { useEffect, useImperativeHandle } from 'react';

import type { CameraService, ViewfinderProps } from '@/services/device/camera';
import type { FilePicker, LocalFile } from '@/services/device/file-picker';
import type { DownloadRequest, FileService } from '@/services/device/files';
import type { ImageProcessor } from '@/services/device/image-processing';

export class FakeFiles implements FileService {
  /** The source URI of each stored upload, by path. */
  readonly uploads = new Map<string, string>();
  /** The request of each completed download, by path. */
  readonly downloads = new Map<string, DownloadRequest>();
  readonly openFile = jest.fn(async (_file: LocalFile) => undefined);
  readonly shareFile = jest.fn(async (_file: LocalFile) => undefined);
  readonly saveToPhotos = jest.fn(async (_file: LocalFile) => undefined);
  readonly downloadFile = jest.fn(async (path: string, request: DownloadRequest) => {
    this.downloads.set(path, request);
    return `file:///downloads/${path}`;
  });

  async storeUpload(path: string, sourceUri: string) {
    this.uploads.set(path, sourceUri);
  }

  async findUploadUri(path: string) {
    return this.uploads.has(path) ? `file:///uploads/${path}` : null;
  }

  async listUploadPaths(directoryPath: string) {
    return [...this.uploads.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async removeUpload(path: string) {
    this.uploads.delete(path);
  }

  async createFormPart({ uri }: LocalFile) {
    return new Blob([uri]);
  }

  async findDownloadUri(path: string) {
    return this.downloads.has(path) ? `file:///downloads/${path}` : null;
  }

  async clearDownloads() {
    this.downloads.clear();
  }
}

export class FakeFilePicker implements FilePicker {
  /** What the user chooses in the next picker. */
  selection: LocalFile[] = [];

  async pickPhotos() {
    return this.selection;
  }

  async pickDocuments() {
    return this.selection;
  }
}

export class FakeImageProcessor implements ImageProcessor {
  readonly compressImage = jest.fn(async (uri: string, _outputMime: string) => ({
    uri: `${uri}.compressed`,
    sizeBytes: 300 * 1024,
  }));
  readonly recognizeText = jest.fn(async (_uri: string) => '');
}

function Viewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({
      uri: 'file:///camera/1.jpg',
      fileName: '1.jpg',
      mime: 'image/jpeg',
      sizeBytes: 4_000_000,
    }),
  }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

export const fakeCamera: CameraService = { Viewfinder };
