import { screen } from '@testing-library/react-native';

import { applyChange, press, TestApp } from '@/tests/support/test-app';

import { buildAttachment, serveAttachments } from './support';

async function openToolResult(fileName: string) {
  const app = new TestApp();
  const { agent } = serveAttachments(app.server);
  const attachment = app.server.save('attachments', buildAttachment(fileName));
  app.server.addMessage(agent.id, {
    role: 'tool',
    toolCall: { name: 'create_document', arguments: '{}', status: 'succeeded', result: '' },
    attachments: [attachment.id],
  });
  await app.open(`/agents/${agent.id}`);
  const [token] = app.server.validTokens;
  return {
    app,
    attachment,
    files: app.services.files,
    expectedHeaders: { Authorization: `Bearer ${token}` },
  };
}

describe('a file card', () => {
  test('downloads once with the session, then also works offline', async () => {
    const { app, attachment, files, expectedHeaders } = await openToolResult('Offer.docx');

    await press('Open');
    await applyChange(() => app.services.network.setOnline(false));
    await press('Share');

    expect(files.downloadFile.mock.calls).toMatchObject([
      [
        `${attachment.id}/Offer.docx`,
        { url: `https://server.test/attachments/${attachment.id}`, headers: expectedHeaders },
      ],
    ]);
    expect(files.openFile).toHaveBeenCalledTimes(1);
    expect(files.shareFile.mock.calls).toEqual(files.openFile.mock.calls);
  });

  test('names the cause of a failed download', async () => {
    const { app, files } = await openToolResult('Offer.docx');
    files.downloadFile.mockRejectedValue(new Error('UnableToDownload'));
    app.server.failRequest('GET /attachments/:id/metadata', 404, 'not_found');

    await press('Open');

    expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
  });

  test('names the cause of a failed export', async () => {
    const { app } = await openToolResult('Offer.docx');
    app.server.failRequest('POST /attachments/:id/pdf', 503, 'converter_unavailable');

    await press('Export PDF');

    expect(await screen.findByText(/isn’t set up to convert/)).toBeOnTheScreen();
  });

  test('of a PDF offers no export', async () => {
    await openToolResult('Offer.pdf');

    expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
  });

  test('says when its file has been deleted', async () => {
    const { app, attachment } = await openToolResult('Offer.docx');

    await applyChange(() => app.server.remove('attachments', attachment.id));

    expect(await screen.findByText('Deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });
});

test('a reply is exported to a PDF that opens', async () => {
  const app = new TestApp();
  const { agent } = serveAttachments(app.server);
  const reply = app.server.addMessage(agent.id, { text: 'Here is the plan.' });
  app.server.onRequest(`POST /messages/${reply.id}/pdf`, () => buildAttachment('Plan.pdf'));
  await app.open(`/agents/${agent.id}`);

  await press('Export reply as PDF');
  await press('Open PDF');

  expect(app.services.files.openFile.mock.calls).toMatchObject([[{ fileName: 'Plan.pdf' }]]);
});

describe('an image', () => {
  test('loads its preview with the session', async () => {
    const { attachment, expectedHeaders } = await openToolResult('Chart.png');

    expect((await screen.findByTestId('attachment-image')).props.source).toMatchObject([
      { uri: `https://server.test/attachments/${attachment.id}/preview`, headers: expectedHeaders },
    ]);
  });

  test.each([
    ['granted', 1, 'Saved to Photos.'],
    ['denied', 0, 'Deskmates isn’t allowed to add to your photos.'],
  ] as const)(
    'with access %s is saved %i times from the viewer',
    async (status, expectedCount, expectedText) => {
      const { app, files } = await openToolResult('Chart.png');
      app.services.permissions.promptAnswer = status;

      await press('View Chart.png');
      await press('Save to Photos');

      expect(files.saveToPhotos).toHaveBeenCalledTimes(expectedCount);
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('the Files screen', () => {
  async function openFileWithTwoVersions() {
    const app = new TestApp();
    serveAttachments(app.server);
    const { id } = app.server.save('attachments', buildAttachment('Budget.xlsx'));
    app.server.save(
      'attachments',
      buildAttachment('Budget.xlsx', { firstVersionId: id, version: 2 }),
    );
    await app.open('/files');
    await press('Budget.xlsx');
    return () => app.server.list('attachments').map(({ version }) => version);
  }

  test.each([
    ['Delete', [2]],
    ['Cancel', [1, 2]],
  ])('%s in the dialog for version 1 leaves versions %j', async (answer, expectedVersions) => {
    const listVersions = await openFileWithTwoVersions();

    await press('Delete version 1');
    await press(answer);

    expect(listVersions()).toEqual(expectedVersions);
  });

  test('deleting a file deletes every version and returns to the list', async () => {
    const listVersions = await openFileWithTwoVersions();

    await press('Delete file');
    await press('Delete');

    expect(listVersions()).toEqual([]);
    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });
});
