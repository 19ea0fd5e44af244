import { screen, waitFor } from '@testing-library/react-native';

import { addCreationHandlers } from '@/tests/support/fake-server/creation-handlers';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';

import { buildLocalFile, serveAttachments } from './support';

async function openNewNote() {
  const app = new TestApp();
  const routes = serveAttachments(app.server);
  addCreationHandlers(app.server);
  await app.open('/notes/new');
  async function addPhotos(...fileNames: string[]) {
    app.services.filePicker.selection = fileNames.map((fileName) => buildLocalFile(fileName));
    await press('Add photos');
    await press('Photos');
  }
  const setOnline = (isOnline: boolean) =>
    applyChange(() => app.services.network.setOnline(isOnline));
  const waitForNote = (expectedFields: object) =>
    waitFor(() => expect(app.server.list('notes')).toMatchObject([expectedFields]));
  return { ...routes, app, addPhotos, setOnline, waitForNote };
}

async function removeFirstPhoto() {
  await press('Remove photo 1');
  await press('Remove');
}

test('photos added to a new note offline reach the server in order after a restart', async () => {
  const { app, addPhotos, setOnline, waitForNote, getUploadedValues } = await openNewNote();
  await setOnline(false);
  await addPhotos('Door.jpg', 'Gate.jpg');

  await app.launch('/notes');
  await setOnline(true);

  expect(getUploadedValues('fileName')).toEqual(['Door.jpg', 'Gate.jpg']);
  await waitForNote({ photoIds: getUploadedValues('id') });
});

test('a photo removed from a note stays in Files', async () => {
  const { app, addPhotos, waitForNote, getUploadedValues } = await openNewNote();
  await addPhotos('Door.jpg', 'Gate.jpg');

  await removeFirstPhoto();

  await waitForNote({ photoIds: getUploadedValues('id').slice(1) });
  expect(app.server.list('attachments')).toHaveLength(2);
});

test('a photo removed while offline is never uploaded', async () => {
  const { addPhotos, setOnline, waitForNote, getUploadedValues } = await openNewNote();
  await setOnline(false);
  await addPhotos('Private.jpg');

  await removeFirstPhoto();
  await setOnline(true);

  await waitForNote({ photoIds: [] });
  expect(getUploadedValues('id')).toEqual([]);
});

test('a rejected photo does not hold the text, and removing it saves the other photos', async () => {
  const { rejections, addPhotos, waitForNote, getUploadedValues } = await openNewNote();
  rejections['Broken.jpg'] = 'file_damaged';
  await addPhotos('Broken.jpg', 'Gate.jpg');

  await enterText('Title', 'Garden');
  await waitForNote({ title: 'Garden', photoIds: [] });
  expect(screen.getByText(/damaged or empty/)).toBeOnTheScreen();
  await removeFirstPhoto();

  await waitForNote({ photoIds: getUploadedValues('id').slice(1) });
  expect(screen.queryByText(/damaged or empty/)).toBeNull();
});
