import type { Account } from '@/services/account/account';
import { downloadExport } from '@/services/api/export';
import { FakeFiles } from '@/tests/support/fakes/files';
import { STALL_TIMEOUT_MS } from '@/utils/stall-timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a long download times out only once it stalls', async () => {
  const files = new FakeFiles();
  files.downloadFile.mockImplementation(
    (_path, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const account = { api: { getUri: () => '/export' }, services: { files } } as unknown as Account;
  const download = downloadExport(account, new AbortController(), jest.fn());
  const [, { signal, onProgress }] = files.downloadFile.mock.lastCall!;

  for (let receivedBytes = 1; receivedBytes <= 10; receivedBytes += 1) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    onProgress(receivedBytes);
  }
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  await expect(download).rejects.toMatchObject({ code: 'request_timeout' });
});
