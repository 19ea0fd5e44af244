export const MAX_FILE_BYTES = 25 * 2 ** 20;
export const MAX_MESSAGE_ATTACHMENT_COUNT = 10;
export const MAX_NOTE_PHOTO_COUNT = 50;

export const JPEG_MIME = 'image/jpeg';
export const PNG_MIME = 'image/png';
export const PDF_MIME = 'application/pdf';
/** What a picker reports when it cannot tell the type. */
export const UNKNOWN_MIME = 'application/octet-stream';

export type FileCategory = 'document' | 'spreadsheet' | 'presentation' | 'pdf' | 'image' | 'other';

const OFFICE_PREFIX = 'application/vnd.openxmlformats-officedocument';

export const FILE_TYPES: { mime: string; category: FileCategory; extensions: string[] }[] = [
  {
    mime: `${OFFICE_PREFIX}.wordprocessingml.document`,
    category: 'document',
    extensions: ['.docx'],
  },
  { mime: `${OFFICE_PREFIX}.spreadsheetml.sheet`, category: 'spreadsheet', extensions: ['.xlsx'] },
  {
    mime: `${OFFICE_PREFIX}.presentationml.presentation`,
    category: 'presentation',
    extensions: ['.pptx'],
  },
  { mime: PDF_MIME, category: 'pdf', extensions: ['.pdf'] },
  { mime: JPEG_MIME, category: 'image', extensions: ['.jpg', '.jpeg'] },
  { mime: PNG_MIME, category: 'image', extensions: ['.png'] },
  { mime: 'image/heic', category: 'image', extensions: ['.heic', '.heif'] },
];
