import { z } from 'zod';

import { deleteAttachment } from '@/services/api/attachments';
import { sendUpload } from '@/services/attachments/upload-transfer';
import { findUpload } from '@/services/attachments/uploads';
import { isTransientError, logUnexpectedError } from '@/utils/app-error';

import type { OutboxHandler } from './handlers';

const uploadSchema = z.object({
  id: z.string(),
  queueKey: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});
const deletionSchema = z.object({ id: z.string() });

export type UploadPayload = z.infer<typeof uploadSchema>;
export type UploadDeletionPayload = z.infer<typeof deletionSchema>;

export const uploadHandler: OutboxHandler<UploadPayload> = {
  payloadSchema: uploadSchema,
  getQueueKey: ({ queueKey }) => queueKey,

  async send(account, payload) {
    try {
      await sendUpload(account, payload);
    } catch (error) {
      // Removing the entry aborts its request, which must not delay the rest of the queue.
      if (findUpload(account.outbox.entries, payload.id)) throw error;
    }
  },
};

/** Deletes a file that the user removed before sending it. */
export const uploadDeletionHandler: OutboxHandler<UploadDeletionPayload> = {
  payloadSchema: deletionSchema,
  getQueueKey: ({ id }) => `attachments/${id}`,

  async send(account, { id }) {
    try {
      await deleteAttachment(account, id);
    } catch (error) {
      if (isTransientError(error)) throw error;
      // The file stays on the Files screen, where the user can delete it.
      logUnexpectedError(error);
    }
  },
};
