import { screen, waitFor } from '@testing-library/react-native';

import type { LocalFile } from '@/services/device/file-picker';
import { applyChange, enterText, press, sendMessage, TestApp } from '@/tests/support/test-app';

import { buildAttachment, buildLocalFile, serveAttachments } from './support';

async function openChat(app = new TestApp()) {
  const routes = serveAttachments(app.server);
  const path = `/agents/${routes.agent.id}`;
  await app.open(path);
  async function attachFiles(...files: LocalFile[]) {
    app.services.filePicker.selection = files;
    await press('Attach');
    await press('Files');
  }
  return {
    ...routes,
    app,
    path,
    attachFiles,
    setOnline: (isOnline: boolean) => applyChange(() => app.services.network.setOnline(isOnline)),
    getSentMessages: () => app.server.list('messages').filter(({ role }) => role === 'user'),
  };
}

test('acceptance check 10: an attached DOCX is summarised and exported to a PDF that opens', async () => {
  const { app, agent, attachFiles, getSentMessages } = await openChat();
  await attachFiles(buildLocalFile('Lease.docx'));
  await sendMessage('Summarise this file');
  const documentId = app.server.list('attachments')[0]?.id;
  app.server.onRequest(`POST /attachments/${documentId}/pdf`, () =>
    app.server.save('attachments', buildAttachment('Lease.pdf')),
  );

  await applyChange(() => app.server.endTurn(agent.id, { text: 'The lease runs for a year.' }));
  await press('Export PDF');
  await press('Open PDF');

  expect(getSentMessages()).toMatchObject([{ attachments: [documentId] }]);
  expect(screen.getByText('The lease runs for a year.')).toBeOnTheScreen();
  expect(app.services.files.openFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Lease.pdf', mime: 'application/pdf' }),
  );
});

test('a file removed before sending is left out and deleted from the server', async () => {
  const { app, attachFiles, getSentMessages } = await openChat();
  await attachFiles(buildLocalFile('Wrong.pdf'), buildLocalFile('Right.pdf'));

  await press('Remove Wrong.pdf');
  await press('Send');

  const attachments = app.server.list('attachments');
  expect(attachments).toMatchObject([{ fileName: 'Right.pdf' }]);
  expect(getSentMessages()).toMatchObject([{ text: '', attachments: [attachments[0]?.id] }]);
});

test('a message with a file waits offline, survives a restart and is sent once', async () => {
  const { app, path, attachFiles, setOnline, getSentMessages, getUploadedValues } =
    await openChat();
  await setOnline(false);
  await attachFiles(buildLocalFile('Lease.docx'));
  await sendMessage('Read this');
  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();

  await app.launch(path);
  await setOnline(true);

  expect(await screen.findByText('Word · 2 KB')).toBeOnTheScreen();
  expect(getSentMessages()).toMatchObject([
    { text: 'Read this', attachments: getUploadedValues('id') },
  ]);
});

test('oversized and unsupported files are refused on the device, and the rest is attached', async () => {
  const { attachFiles, getUploadedValues } = await openChat();
  await enterText('Message', 'My draft');

  await attachFiles(
    buildLocalFile('Huge.pdf', { sizeBytes: 25 * 2 ** 20 + 1 }),
    buildLocalFile('Song.mp3', { mime: 'audio/mpeg' }),
    buildLocalFile('Download without a type'),
  );

  expect(
    screen.getByText(/Huge.pdf: This file is over 25 MB.*Song.mp3: This kind of file/s),
  ).toBeOnTheScreen();
  await press('OK');
  expect(getUploadedValues('fileName')).toEqual(['Download without a type']);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My draft');
});

test('files beyond the tenth are left out with a message', async () => {
  const { attachFiles } = await openChat();

  await attachFiles(...Array.from({ length: 11 }, (_, index) => buildLocalFile(`${index}.pdf`)));

  expect(screen.getByText('You can attach up to 10 files here.')).toBeOnTheScreen();
  await press('OK');
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(10);
});

test.each([
  ['password_protected', /has a password/],
  ['file_damaged', /damaged or empty/],
  ['unpacked_too_large', /once unpacked/],
])(
  '%s is explained in the composer and blocks Send until the file is removed',
  async (code, expectedText) => {
    const { rejections, attachFiles, getSentMessages } = await openChat();
    rejections['Bad.docx'] = code;
    await enterText('Message', 'My draft');

    await attachFiles(buildLocalFile('Bad.docx'));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    await press('Remove Bad.docx');
    await press('Send');
    expect(getSentMessages()).toMatchObject([{ text: 'My draft', attachments: [] }]);
  },
);

describe('an upload that is rejected after Send', () => {
  async function sendRejectedFile() {
    const chat = await openChat();
    chat.rejections['Locked.pdf'] = 'password_protected';
    await chat.setOnline(false);
    await chat.attachFiles(buildLocalFile('Locked.pdf'));
    await sendMessage('With a file');
    await sendMessage('Without a file');
    await chat.setOnline(true);
    await screen.findByText(/Not sent. This file has a password/);
    return chat;
  }

  test('holds only its own message, whose text can still be sent', async () => {
    const { getSentMessages } = await sendRejectedFile();
    expect(getSentMessages()).toMatchObject([{ text: 'Without a file' }]);

    await press('Send the rest');

    expect(getSentMessages().slice(1)).toMatchObject([{ text: 'With a file', attachments: [] }]);
  });

  test('is removed from the device when its message is discarded', async () => {
    const { app } = await sendRejectedFile();

    await press('Discard');

    expect(app.services.files.uploads.size).toBe(0);
  });
});

test('the camera asks for access at first use and attaches the confirmed photo', async () => {
  const { app, getUploadedValues } = await openChat();
  await press('Attach');
  expect(app.services.permissions.prompts).toEqual([]);

  for (const name of ['Camera', 'Take photo', 'Retake', 'Take photo', 'Use photo'])
    await press(name);

  expect(app.services.permissions.prompts).toEqual(['camera']);
  expect(getUploadedValues('fileName')).toEqual([expect.stringMatching(/^Photo .+\.jpg$/)]);
});

test.each([
  ['Camera', 'Photos', 'Allow camera access'],
  ['Photos', 'Camera', 'Allow photo access'],
])('denying %s disables that source alone', async (deniedSource, otherSource, settingsLabel) => {
  const { app } = await openChat();
  app.services.permissions.promptAnswer = 'denied';
  await press('Attach');
  await press(deniedSource);

  await press('Attach');

  await waitFor(() => expect(screen.getByRole('button', { name: deniedSource })).toBeDisabled());
  expect(screen.getByRole('button', { name: otherSource })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Files' })).toBeEnabled();
  await press(settingsLabel);
  expect(app.services.permissions.openSettings).toHaveBeenCalled();
});
