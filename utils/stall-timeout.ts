import { AppError } from './app-error';

export const STALL_TIMEOUT_MS = 30_000;

interface Transfer {
  signal: AbortSignal;
  /** Call whenever bytes move. */
  restartTimeout: (timeoutMs?: number) => void;
}

/** Runs a transfer with no limit on its duration, and aborts it once it stops making progress. */
export async function runWithStallTimeout<Result>(
  runTransfer: (transfer: Transfer) => Promise<Result>,
  controller = new AbortController(),
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasStalled = false;
  function restartTimeout(timeoutMs = STALL_TIMEOUT_MS): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      hasStalled = true;
      controller.abort();
    }, timeoutMs);
  }

  restartTimeout();
  try {
    return await runTransfer({ signal: controller.signal, restartTimeout });
  } catch (error) {
    if (!hasStalled) throw error;
    throw new AppError({ code: 'request_timeout', message: 'The transfer made no progress' });
  } finally {
    clearTimeout(timer);
  }
}
