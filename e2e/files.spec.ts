import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton, getField, getVisibleText, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';

const LEASE_TEXT = 'The rent is 900 euros a month.';

function createDocx(text: string): Buffer {
  const script = [
    'import sys, docx',
    'document = docx.Document()',
    'document.add_paragraph(sys.argv[1])',
    'document.save(sys.stdout.buffer)',
  ].join('\n');
  return execFileSync('server/.venv/bin/python', ['-c', script, text]);
}

async function attachFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  await getButton(page, 'Attach').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Files').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  await expect(getButton(page, `Remove ${name}`)).toBeVisible();
}

test.beforeEach(async ({ page, user }) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);
});

test('acceptance check 10: an attached DOCX is summarised and exported to a PDF that opens', async ({
  page,
  user,
  takeScreenshots,
}) => {
  await attachFile(page, 'Lease.docx', createDocx(LEASE_TEXT));
  await sendMessage(page, 'Summarise this file');
  await expect(getVisibleText(page, LEASE_TEXT)).toBeVisible();

  await sendMessage(page, 'Export it to PDF');
  await expect(getVisibleText(page, 'Here is the PDF.')).toBeVisible();
  await takeScreenshots('chat-files');
  const download = page.waitForEvent('download');
  const pdfCard = page.getByTestId('file-card').filter({ hasText: 'Lease.pdf' });
  await pdfCard.getByRole('button', { name: 'Open' }).click();

  const buffer = readFileSync(await (await download).path());
  const multipart = { file: { name: 'opened', mimeType: 'application/octet-stream', buffer } };
  const { id, mime } = await (await user.api.post('/attachments', { multipart })).json();
  const { text } = await (await user.api.get(`/attachments/${id}/text`)).json();
  expect(mime).toBe('application/pdf');
  expect(text).toContain(LEASE_TEXT);
});

test('a file sent while the server is down survives a reload and arrives once', async ({
  page,
  server,
  user,
  takeScreenshots,
}) => {
  await sendMessage(page, 'Show my tasks');
  await expect(getVisibleText(page, 'You have no tasks.')).toBeVisible();
  await server.stop();
  await attachFile(page, 'Lease.docx', createDocx(LEASE_TEXT));
  await sendMessage(page, 'Summarise this file');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await takeScreenshots('chat-pending-file');

  await page.reload();
  await server.start();

  await expect(getVisibleText(page, LEASE_TEXT)).toBeVisible();
  const { items } = await (await user.api.get('/attachments')).json();
  expect(items).toMatchObject([{ fileName: 'Lease.docx' }]);
});

test('a damaged file is explained in the composer and the draft is kept', async ({
  page,
  takeScreenshots,
}) => {
  await getField(page, 'Message').fill('Compare these');

  await attachFile(page, 'Lease.docx', createDocx(LEASE_TEXT));
  await attachFile(page, 'Cut off.docx', createDocx(LEASE_TEXT).subarray(0, 5000));

  await expect(getVisibleText(page, 'Cut off.docx: This file is damaged')).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('Compare these');
  await takeScreenshots('composer-files');
});

test('a photo is sent, zoomed in the viewer and deleted under Files', async ({
  page,
  takeScreenshots,
}) => {
  await getButton(page, 'Attach').click();
  await takeScreenshots('attach-menu');
  await getButton(page, 'Camera').click();
  await takeScreenshots('camera');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await sendMessage(page, 'Summarise this file');
  await expect(getVisibleText(page, 'CORNER CAFE')).toBeVisible();
  const tile = getButton(page, /^View Photo/);
  await expect(tile.locator('img').last()).toHaveJSProperty('naturalWidth', 900);
  await takeScreenshots('chat-photo');

  await tile.click();
  await takeScreenshots('viewer');
  await page.getByTestId('zoomable-content').dblclick();
  await expect(page.getByTestId('zoomable-content')).toHaveCSS('transform', /^matrix\(2,/);

  await page.goto('/files');
  await getButton(page, /^Photo/).click();
  await takeScreenshots('file-photo');
  await getButton(page, 'Delete file').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No files yet')).toBeVisible();
});

test('an updated spreadsheet is one file with two versions', async ({ page, takeScreenshots }) => {
  await sendMessage(page, 'Write a document about the spring launch');
  await expect(getButton(page, 'Created document')).toBeVisible();
  await sendMessage(page, 'Make a budget spreadsheet');
  await expect(getButton(page, 'Created spreadsheet')).toBeVisible();
  await sendMessage(page, 'Add a row for Coffee 12');
  await expect(getButton(page, 'Updated spreadsheet')).toBeVisible();

  await page.goto('/files');
  await expect(getButton(page, /\.xlsx$/)).toHaveCount(1);
  await takeScreenshots('files');
  await getButton(page, /\.xlsx$/).click();

  await expect(getButton(page, /^Delete version/)).toHaveCount(2);
  await takeScreenshots('file-versions');
});

test('a photo taken for a new note is saved with it', async ({ page, user, takeScreenshots }) => {
  await page.goto('/notes/new');
  await getField(page, 'Title').fill('Expenses');

  for (const name of ['Add photos', 'Camera', 'Take photo', 'Use photo'])
    await getButton(page, name).click();

  await expect
    .poll(async () => (await user.api.get('/notes')).json())
    .toMatchObject({ items: [{ title: 'Expenses', photoIds: [expect.any(String)] }] });
  await takeScreenshots('note-photos');
});
