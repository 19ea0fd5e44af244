import { screen } from '@testing-library/react-native';

import { press, TestApp } from '@/tests/support/test-app';

let app: TestApp;
beforeEach(async () => {
  app = new TestApp();
  app.server.onRequest('GET /export/summary', () => ({
    messageCount: 12,
    fileCount: 1,
    estimatedBytes: 4_000,
  }));
  await app.open('/settings/export');
});

test('shares the downloaded ZIP', async () => {
  await press('Create export');

  await screen.findByText('Save or share');
  expect(app.services.files.shareFile.mock.calls).toEqual([
    [expect.objectContaining({ mime: 'application/zip', uri: expect.stringMatching(/\.zip$/) })],
  ]);
});

test('shows progress, and shares nothing once cancelled', async () => {
  app.services.files.downloadFile.mockImplementation((_path, { signal, onProgress }) => {
    onProgress(1_000);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await press('Create export');
  expect(await screen.findByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen();

  await press('Cancel');

  expect(await screen.findByText('Create export')).toBeOnTheScreen();
  expect(app.services.files.shareFile).not.toHaveBeenCalled();
});

test('a failed download can be tried again', async () => {
  app.services.files.downloadFile.mockRejectedValueOnce(new Error('Connection lost'));
  await press('Create export');
  await screen.findByText(/^The export didn’t finish/);

  await press('Try again');

  expect(await screen.findByText('Save or share')).toBeOnTheScreen();
});
