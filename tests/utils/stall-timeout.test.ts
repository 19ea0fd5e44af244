import { runWithStallTimeout, STALL_TIMEOUT_MS } from '@/utils/stall-timeout';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function runTransfer(progressIntervalMs: number) {
  return runWithStallTimeout(async ({ signal, restartTimeout }) => {
    for (let step = 0; step < 20; step += 1) {
      jest.advanceTimersByTime(progressIntervalMs);
      if (signal.aborted) throw new Error('Aborted');
      restartTimeout();
    }
    return 'complete';
  });
}

test('a slow transfer that keeps moving completes', async () => {
  await expect(runTransfer(STALL_TIMEOUT_MS - 1)).resolves.toBe('complete');
});

test('a stalled transfer fails with an error that the outbox retries', async () => {
  await expect(runTransfer(STALL_TIMEOUT_MS)).rejects.toMatchObject({ code: 'request_timeout' });
});
