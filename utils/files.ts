import { FILE_TYPES, UNKNOWN_MIME, type FileCategory } from '@/constants/file-types';
import type { Language } from '@/constants/languages';
import type { AttachmentPublic } from '@/types/api.generated';

// A limit on the area, unlike one on the longer side, keeps a long screenshot legible.
const MAX_UPLOAD_PIXEL_COUNT = 5_000_000;

export interface ImageSize {
  width: number;
  height: number;
}

/** The versions of one file, newest first. */
export interface VersionedFile {
  id: string;
  versions: [AttachmentPublic, ...AttachmentPublic[]];
}

export function isImage({ mime }: { mime: string }): boolean {
  return mime.startsWith('image/');
}

export function getFileCategory(mime: string): FileCategory {
  return FILE_TYPES.find((fileType) => fileType.mime === mime)?.category ?? 'other';
}

/** The server detects the type from the content, so only a file known to be of another type fails. */
export function isPossiblySupported({
  fileName,
  mime,
}: {
  fileName: string;
  mime: string;
}): boolean {
  const hasExtension = (extension: string): boolean => fileName.toLowerCase().endsWith(extension);
  return (
    mime === UNKNOWN_MIME ||
    FILE_TYPES.some((fileType) => fileType.mime === mime || fileType.extensions.some(hasExtension))
  );
}

export function replaceExtension(fileName: string, mime: string): string {
  const extension = FILE_TYPES.find((fileType) => fileType.mime === mime)?.extensions[0] ?? '';
  return fileName.replace(/\.[a-z]{3,4}$/i, '') + extension;
}

/** Replaces the characters that have a meaning in a path or a file URI. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/^\.|[\\/:*?"<>|#%^`{}[\]]/g, '_');
}

export function getUploadImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, Math.sqrt(MAX_UPLOAD_PIXEL_COUNT / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${(kilobytes / 1024).toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
}

/** Returns the most recently changed file first. */
export function groupVersions(attachments: readonly AttachmentPublic[]): VersionedFile[] {
  const files = new Map<string, VersionedFile>();
  for (const attachment of [...attachments].sort(
    (first, second) => second.version - first.version,
  )) {
    const id = attachment.firstVersionId;
    const file = files.get(id);
    if (file) file.versions.push(attachment);
    else files.set(id, { id, versions: [attachment] });
  }
  const getChangeTime = (file: VersionedFile): number => Date.parse(file.versions[0].createdAt);
  return [...files.values()].sort((first, second) => getChangeTime(second) - getChangeTime(first));
}
