import { AppError } from '@/utils/app-error';

/** Gives `code` to an error of a billing or ad library, unless it already has one. */
export function convertVendorError(error: unknown, code: string): AppError {
  return error instanceof AppError ? error : new AppError({ code, message: String(error) });
}
