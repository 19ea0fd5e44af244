import { FILE_TYPES } from '@/constants/file-types';
import type { LocalFile } from '@/services/device/file-picker';
import { buildAgent, buildRecordFields } from '@/tests/support/builders';
import { FakeApiError, type FakeServer } from '@/tests/support/fake-server';
import type { AttachmentPublic } from '@/types/api.generated';

function getMime(fileName: string): string {
  const fileType = FILE_TYPES.find(({ extensions }) =>
    extensions.some((extension) => fileName.endsWith(extension)),
  );
  return fileType?.mime ?? 'application/octet-stream';
}

export function buildLocalFile(fileName: string, overrides: Partial<LocalFile> = {}): LocalFile {
  return {
    uri: `file:///picked/${fileName}`,
    fileName,
    mime: getMime(fileName),
    sizeBytes: 2048,
    ...overrides,
  };
}

export function buildAttachment(
  fileName: string,
  overrides: Partial<AttachmentPublic> = {},
): AttachmentPublic {
  const recordFields = buildRecordFields();
  return {
    ...recordFields,
    fileName,
    mime: getMime(fileName),
    sizeBytes: 2048,
    width: null,
    height: null,
    pageCount: null,
    sourceMessageId: null,
    firstVersionId: overrides.id ?? recordFields.id,
    previousVersionId: null,
    version: 1,
    ...overrides,
  };
}

/** Adds an agent and the attachment routes. An upload named in `rejections` fails with that code. */
export function serveAttachments(server: FakeServer) {
  const rejections: Record<string, string> = {};
  server.onRequest<FormData>('POST /attachments', ({ body }) => {
    const fileName = String(body.get('fileName'));
    if (rejections[fileName]) throw new FakeApiError(422, rejections[fileName]);
    return server.save('attachments', buildAttachment(fileName, { id: String(body.get('id')) }));
  });
  server.onRequest('GET /attachments/:id/metadata', ({ params }) =>
    server.get('attachments', params.id),
  );
  server.onRequest('DELETE /attachments/:id', ({ params }) =>
    server.remove('attachments', params.id),
  );
  return {
    agent: server.save('agents', buildAgent()),
    rejections,
    getUploadedValues: (fieldName: string) =>
      server.getRequestBodies('POST /attachments').map((form) => (form as FormData).get(fieldName)),
  };
}
