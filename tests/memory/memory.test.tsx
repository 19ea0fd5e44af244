import { screen, waitFor } from '@testing-library/react-native';

import { buildAgent, buildRecordFields } from '@/tests/support/builders';
import { enterText, press, TestApp } from '@/tests/support/test-app';
import type { MemoryPublic } from '@/types/api.generated';

let app: TestApp;
beforeEach(() => {
  app = new TestApp();
});

function saveMemory(fields: Partial<MemoryPublic> = {}): MemoryPublic {
  return app.server.save('memories', {
    ...buildRecordFields(),
    text: 'My day rate is 600',
    source: 'user',
    agentId: null,
    messageSequence: null,
    ...fields,
  });
}

const listTexts = () => app.server.list('memories').map(({ text }) => text);

test('lists each fact with its source', async () => {
  const agent = app.server.save('agents', buildAgent({ name: 'Otto' }));
  saveMemory({ source: 'approval', agentId: agent.id });
  saveMemory({ source: 'agent' });

  await app.open('/memory');

  expect(await screen.findByText(/^Proposed by Otto, approved by you/)).toBeOnTheScreen();
  expect(screen.getByText(/^Saved by a deleted agent/)).toBeOnTheScreen();
});

test('adds a fact', async () => {
  app.server.onRequest<object>('POST /memories', ({ body }) => saveMemory(body));
  await app.open('/memory');

  await press('New memory');
  await enterText('What to remember', 'I live in Lyon');
  await press('Save');

  await waitFor(() => expect(listTexts()).toEqual(['I live in Lyon']));
});

test('edits a fact', async () => {
  saveMemory();
  await app.open('/memory');

  await press(/^My day rate is 600/);
  await enterText('What to remember', 'My day rate is 700');
  await press('Save');

  await waitFor(() => expect(listTexts()).toEqual(['My day rate is 700']));
});

test('deletes a fact after a question', async () => {
  saveMemory();
  await app.open('/memory');

  await press('Delete My day rate is 600');
  await press('Delete');

  await waitFor(() => expect(listTexts()).toEqual([]));
  expect(screen.getByText('Nothing remembered yet')).toBeOnTheScreen();
});
