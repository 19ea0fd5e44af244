import { screen, waitFor } from '@testing-library/react-native';

import { buildAgent, buildNote } from '@/tests/support/builders';
import { addCreationHandlers } from '@/tests/support/fake-server/creation-handlers';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';

let app: TestApp;
beforeEach(() => {
  app = new TestApp();
  addCreationHandlers(app.server);
});

test('shows which agent wrote a note', async () => {
  app.server.save('notes', buildNote({ agentId: app.server.save('agents', buildAgent()).id }));

  await app.open('/notes');

  expect(screen.getByText(/Written by Otto/)).toBeOnTheScreen();
});

test('saves a new note while the user types', async () => {
  await app.open('/notes/new');

  await enterText('Title', 'Gate');
  await enterText('Note text', 'Code 4711');

  await waitFor(() =>
    expect(app.server.list('notes')).toMatchObject([{ title: 'Gate', body: 'Code 4711' }]),
  );
});

test('creates no note from an untouched editor', async () => {
  await app.open('/notes');

  await press('New note');
  await press('Back');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('keeps text typed offline just before leaving, across a restart', async () => {
  await app.open('/notes');
  await applyChange(() => app.services.network.setOnline(false));
  await press('New note');
  await enterText('Note text', 'Written in a tunnel');
  await press('Back');
  await screen.findByText('Written in a tunnel');

  await app.launch('/notes');

  expect(screen.getByText('Written in a tunnel')).toBeOnTheScreen();
});

test('shows an edit from another device in the open editor', async () => {
  const { id } = app.server.save('notes', buildNote());
  await app.open(`/notes/${id}`);

  await applyChange(() => app.server.update('notes', id, { body: 'Red door' }));

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Red door');
});

test('keeps a trailing space in the title that the server trims', async () => {
  const { id } = app.server.save('notes', buildNote());
  app.server.onRequest('PATCH /notes/:id', () => app.server.update('notes', id, { title: 'Gate' }));
  await app.open(`/notes/${id}`);

  await enterText('Title', 'Gate ');
  await waitFor(() => expect(app.server.get('notes', id).title).toBe('Gate'));

  expect(screen.getByLabelText('Title').props.value).toBe('Gate ');
});

test('deletes a note after confirmation', async () => {
  const { id } = app.server.save('notes', buildNote());
  await app.open(`/notes/${id}`);

  await press('Delete Ideas');
  await press('Delete');

  expect(app.server.list('notes')).toEqual([]);
});
