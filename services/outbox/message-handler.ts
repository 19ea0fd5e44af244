import { z } from 'zod';

import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { requireUploads } from '@/services/attachments/uploads';
import type { MessageSendAcknowledgement, MessageSendRequest } from '@/types/api.generated';
import { AppError } from '@/utils/app-error';
import { isMessageTooLong } from '@/utils/message-length';
import { getThreadQueueKey } from '@/utils/queue-keys';

import type { OutboxHandler } from './handlers';

const payloadSchema = z.object({
  agentId: z.string(),
  clientMessageId: z.string(),
  text: z.string(),
  attachmentIds: z.array(z.string()).optional(),
  composedAt: z.string(),
  timezone: z.string(),
});

export type MessagePayload = z.infer<typeof payloadSchema>;

export const messageHandler: OutboxHandler<MessagePayload> = {
  payloadSchema,
  getQueueKey: ({ agentId }) => getThreadQueueKey(agentId),

  async send(account, payload) {
    // The server closes the socket on an oversized event, which would be retried without end.
    if (isMessageTooLong(payload.text)) {
      throw new AppError({
        code: 'message_too_long',
        message: `text.length=${payload.text.length} exceeds ${MAX_MESSAGE_LENGTH}`,
      });
    }
    if (payload.attachmentIds?.length) await requireUploads(account, payload.attachmentIds);
    const { message, turnId } = await account.socket.request<MessageSendAcknowledgement>(
      'message:send',
      payload satisfies MessageSendRequest,
    );
    const { addMessages, updateTurn } = account.threads.getState();
    addMessages([message]);
    updateTurn(message.agentId, { turnId, sequence: message.sequence });
  },
};
