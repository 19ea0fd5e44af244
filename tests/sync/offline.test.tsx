import { screen, waitFor } from '@testing-library/react-native';

import { buildAgent, buildNote, buildReminder, buildTask } from '@/tests/support/builders';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';

const AGENT = buildAgent();
const THREAD_PATH = `/agents/${AGENT.id}`;

let app: TestApp;
beforeEach(async () => {
  app = new TestApp();
  app.server.save('agents', AGENT);
  app.server.addMessage(AGENT.id, { text: 'Earlier reply' });
  app.server.save('tasks', buildTask());
  app.server.save('reminders', buildReminder());
  app.server.save('notes', buildNote());
  await app.open(THREAD_PATH);
  await waitFor(() => {
    const storedText = [...app.services.keyValueStorage.values.values()].join();
    expect(storedText).toContain('"text":"Earlier reply"');
    expect(storedText).toContain('"cursor":"');
  });
  await applyChange(() => app.services.network.setOnline(false));
});

test.each([
  ['Otto', '/'],
  ['Earlier reply', THREAD_PATH],
  ['Send the invoice', '/activity'],
  ['Call the plumber', '/activity?tab=reminders'],
  ['Ideas', '/notes'],
])('starts with no network and shows the cached "%s"', async (expectedText, path) => {
  await app.launch(path);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('acceptance check 9: offline messages stay pending across a kill and are sent once, in order', async () => {
  for (const text of ['First', 'Second']) {
    await enterText('Message', text);
    await press('Send');
  }

  await app.launch(THREAD_PATH);
  expect(await screen.findAllByText('Pending')).toHaveLength(2);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  await applyChange(() => app.services.network.setOnline(true));

  expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
  expect(app.server.socketRequests).toMatchObject([
    { payload: { text: 'First' } },
    { payload: { text: 'Second' } },
  ]);
});
