import type { ZodType } from 'zod';

import type { Account } from '@/services/account/account';
import type { RecordEdit } from '@/utils/record-edits';

import {
  uploadDeletionHandler,
  uploadHandler,
  type UploadDeletionPayload,
  type UploadPayload,
} from './attachment-handlers';
import { editHandler } from './edit-handler';
import { messageHandler, type MessagePayload } from './message-handler';
import { receiptHandler, type ReceiptPayload } from './receipt-handler';

export interface OutboxHandler<Payload> {
  /** Validates a stored payload. It must keep accepting what earlier releases stored. */
  payloadSchema: ZodType<Payload>;
  /** Entries with the same key are sent one at a time, in order, whatever their kind. */
  getQueueKey(payload: Payload): string;
  /** Must be idempotent. A transient `AppError` is retried; any other error fails the entry. */
  send(account: Account, payload: Payload): Promise<void>;
}

export interface OutboxPayloads {
  edit: RecordEdit;
  message: MessagePayload;
  receipt: ReceiptPayload;
  upload: UploadPayload;
  uploadDeletion: UploadDeletionPayload;
}

export type OutboxKind = keyof OutboxPayloads;

export const OUTBOX_HANDLERS: { [Kind in OutboxKind]: OutboxHandler<OutboxPayloads[Kind]> } = {
  edit: editHandler,
  message: messageHandler,
  receipt: receiptHandler,
  upload: uploadHandler,
  uploadDeletion: uploadDeletionHandler,
};
