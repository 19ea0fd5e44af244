import type { AxiosAdapter, AxiosProgressEvent, InternalAxiosRequestConfig } from 'axios';

import { clearLocalFiles } from '@/services/attachments/effects';
import { getActiveUploads } from '@/services/attachments/upload-transfer';
import { discardAttachment, queueUpload, requireUploads } from '@/services/attachments/uploads';
import { FakeServer } from '@/tests/support/fake-server';
import { createFakeServices } from '@/tests/support/fakes';
import { enqueueMessage, getThreadTexts, startAccount } from '@/tests/support/start-account';
import { waitUntil } from '@/tests/support/wait-until';
import type { UserPublic } from '@/types/api.generated';
import { getThreadQueueKey } from '@/utils/queue-keys';

import { buildLocalFile, serveAttachments } from './support';

async function startUploader(user: Partial<UserPublic> = {}) {
  const server = new FakeServer(user);
  const routes = serveAttachments(server);
  const stalledRequests: InternalAxiosRequestConfig[] = [];
  // An upload named stalled.pdf gets no answer until it is aborted.
  const httpAdapter: AxiosAdapter = (config) => {
    if (config.data?.get?.('fileName') !== 'stalled.pdf') return server.httpAdapter(config);
    stalledRequests.push(config);
    return new Promise((_resolve, reject) => config.signal?.addEventListener?.('abort', reject));
  };
  const services = { ...createFakeServices(server), httpAdapter };
  const account = await startAccount(services, server.createSession());
  const queueFile = (...file: Parameters<typeof buildLocalFile>) =>
    queueUpload(account, buildLocalFile(...file), getThreadQueueKey(routes.agent.id));
  const waitForEmptyOutbox = () => waitUntil(() => expect(account.outbox.entries).toHaveLength(0));
  return { ...routes, server, services, account, stalledRequests, queueFile, waitForEmptyOutbox };
}

test('a photo is compressed and sent with the text that the device recognized', async () => {
  const { services, queueFile, getUploadedValues, waitForEmptyOutbox } = await startUploader();
  services.imageProcessor.recognizeText.mockResolvedValue('TOTAL 7.30');
  const storeUpload = jest.spyOn(services.files, 'storeUpload');

  await queueFile('receipt.heic', { sizeBytes: 30_000_000 });
  await waitForEmptyOutbox();

  expect(storeUpload).toHaveBeenCalledWith(
    expect.anything(),
    'file:///picked/receipt.heic.compressed',
  );
  expect(getUploadedValues('fileName')).toEqual(['receipt.jpg']);
  expect(getUploadedValues('ocrText')).toEqual(['TOTAL 7.30']);
});

test('an image that the device can neither decode nor read is left to the server', async () => {
  const { services, queueFile, getUploadedValues, waitForEmptyOutbox } = await startUploader();
  services.imageProcessor.compressImage.mockRejectedValue(new Error('No HEIC decoder'));
  services.imageProcessor.recognizeText.mockRejectedValue(new Error('No HEIC decoder'));

  await queueFile('receipt.heic');
  await waitForEmptyOutbox();

  expect(getUploadedValues('fileName')).toEqual(['receipt.heic']);
  expect(getUploadedValues('ocrText')).toEqual([null]);
});

test('OCR is left to the server for a language in another script', async () => {
  const { services, queueFile, waitForEmptyOutbox } = await startUploader({ language: 'zh' });

  await queueFile('receipt.jpg');
  await waitForEmptyOutbox();

  expect(services.imageProcessor.recognizeText).not.toHaveBeenCalled();
});

test('a retry sends the same id, and the stored file is removed only after success', async () => {
  const { account, services, rejections, queueFile, getUploadedValues } = await startUploader();
  rejections['a.pdf'] = 'internal_error';
  const id = await queueFile('a.pdf');
  await waitUntil(() => expect(account.outbox.entries[0]?.errorCode).toBe('internal_error'));
  expect(services.files.uploads.size).toBe(1);

  delete rejections['a.pdf'];
  await requireUploads(account, [id]);

  expect(getUploadedValues('id')).toEqual([id, id]);
  expect([account.outbox.entries.length, services.files.uploads.size]).toEqual([0, 0]);
});

test('a running upload reports its progress', async () => {
  const { account, stalledRequests, queueFile } = await startUploader();
  const id = await queueFile('stalled.pdf');
  await waitUntil(() => expect(stalledRequests).toHaveLength(1));

  stalledRequests[0]?.onUploadProgress?.({ progress: 0.4 } as AxiosProgressEvent);

  expect(getActiveUploads(account).getState()[id]?.progress).toBe(0.4);
});

test('an upload has no limit on its total duration', async () => {
  const { stalledRequests, queueFile } = await startUploader();

  await queueFile('stalled.pdf');
  await waitUntil(() => expect(stalledRequests).toHaveLength(1));

  expect(stalledRequests[0]?.timeout).toBe(0);
});

test('discarding a running upload aborts it and lets the thread continue', async () => {
  const { account, agent, stalledRequests, queueFile, waitForEmptyOutbox } = await startUploader();
  const id = await queueFile('stalled.pdf');
  await waitUntil(() => expect(stalledRequests).toHaveLength(1));

  await discardAttachment(account, id);
  await enqueueMessage(account, agent.id, 'Never mind');
  await waitForEmptyOutbox();

  expect(stalledRequests[0]?.signal?.aborted).toBe(true);
  expect(getThreadTexts(account, agent.id)).toEqual(['Never mind']);
});

test('sign-out removes stored files except those still queued', async () => {
  const { account, services, queueFile } = await startUploader();
  services.network.setOnline(false);
  const id = await queueFile('a.pdf');
  await services.files.storeUpload(`${account.userId}/orphan`, 'file:///orphan');
  await services.files.storeUpload('another-user/queued', 'file:///queued');

  await clearLocalFiles(account);

  expect([...services.files.uploads.keys()]).toEqual([
    `${account.userId}/${id}`,
    'another-user/queued',
  ]);
});
