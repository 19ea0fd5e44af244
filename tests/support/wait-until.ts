import { setTimeout as sleep } from 'node:timers/promises';

/** Long enough for a loaded machine. Set WAIT_TIMEOUT_MS lower to see failures sooner. */
export const WAIT_TIMEOUT_MS = Number(process.env.WAIT_TIMEOUT_MS ?? 45_000);

/** Repeats `assertion` until it passes. Tests that render use Testing Library's `waitFor`. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(10);
    }
  }
}
