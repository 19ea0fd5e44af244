const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

export interface Backoff {
  /** Runs the operation after a delay that doubles each time, unless a run is already scheduled. */
  schedule(): void;
  resetDelay(): void;
  cancel(): void;
}

export function createBackoff(operation: () => void): Backoff {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      timer ??= setTimeout(() => {
        timer = undefined;
        delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
        operation();
      }, delayMs);
    },
    resetDelay() {
      delayMs = INITIAL_DELAY_MS;
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
