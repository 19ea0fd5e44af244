import type { ErrorResponse } from '@/types/api.generated';

const TRANSIENT_CODES = [
  'server_unreachable',
  'request_timeout',
  'rate_limited',
  'database_unavailable',
  'storage_full',
  'invalid_session',
];

/** A failure with a stable `code`, which selects the `errors.<code>` text shown to the user. */
export class AppError extends Error {
  readonly code: string;

  constructor({ code, message }: ErrorResponse) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unknown';
}

/** Whether the same request can succeed later with no change by the user. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getErrorCode(error));
}

/** Logs a defect or storage failure. An `AppError` is an expected outcome and is not logged. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof AppError)) console.error(error);
}
