import { z } from 'zod';

import { refreshStore, submitReceipt } from '@/services/api/store';
import { AppError, getErrorCode } from '@/utils/app-error';

import type { OutboxHandler } from './handlers';

const REJECTION_CODES = ['invalid_receipt', 'receipt_expired', 'receipt_owner_mismatch'];

const payloadSchema = z.object({ receipt: z.string() });

export type ReceiptPayload = z.infer<typeof payloadSchema>;

export const receiptHandler: OutboxHandler<ReceiptPayload> = {
  payloadSchema,
  getQueueKey: ({ receipt }) => `receipt/${receipt}`,

  async send(account, { receipt }) {
    try {
      await submitReceipt(account, receipt);
    } catch (error) {
      const code = getErrorCode(error);
      if (REJECTION_CODES.includes(code)) throw error;
      // The user has paid, so any failure other than a verdict on the receipt is retried.
      throw new AppError({
        code: 'server_unreachable',
        message: `POST /purchases failed with code=${code}`,
      });
    }
    await refreshStore(account);
  },
};
