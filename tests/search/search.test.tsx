import { screen } from '@testing-library/react-native';

import { buildAgent, buildRecordFields, buildTask } from '@/tests/support/builders';
import { FakeApiError } from '@/tests/support/fake-server';
import { enterText, press, TestApp } from '@/tests/support/test-app';
import type { SearchResult } from '@/types/api.generated';

let app: TestApp;
beforeEach(() => {
  app = new TestApp();
});

function serveResult(fields: Partial<SearchResult> = {}): void {
  const result: SearchResult = {
    ...buildRecordFields(),
    kind: 'task',
    title: [],
    excerpt: [{ text: 'zebra', isMatch: true }],
    agentId: null,
    sequence: null,
    role: null,
    ...fields,
  };
  app.server.onRequest('GET /search', ({ query }) => ({
    items: query.query === 'zebra' && (query.kind ?? result.kind) === result.kind ? [result] : [],
    nextCursor: null,
  }));
}

function saveLongThread(): string {
  const { id } = app.server.save('agents', buildAgent({ name: 'Otto' }));
  for (let sequence = 1; sequence <= 300; sequence += 1) {
    app.server.addMessage(id, { role: 'user', text: `Message ${sequence}` });
  }
  return id;
}

async function enterQuery(): Promise<void> {
  await app.open('/search');
  await enterText('Search everything', ' zebra ');
}

test('a task result opens the task', async () => {
  serveResult({ id: app.server.save('tasks', buildTask({ title: 'Feed the zebra' })).id });
  await enterQuery();

  await press(/^Task, zebra/);

  expect(await screen.findByDisplayValue('Feed the zebra')).toBeOnTheScreen();
});

test('a message result opens the thread there, without the later messages', async () => {
  serveResult({ kind: 'message', role: 'user', agentId: saveLongThread(), sequence: 100 });
  await enterQuery();

  await press(/^You to Otto, zebra/);

  expect(await screen.findByText('Message 100')).toBeOnTheScreen();
  expect(screen.queryByText('Message 300')).toBeNull();
});

test('sending from an old message returns to the latest', async () => {
  await app.open(`/agents/${saveLongThread()}?message=100`);
  await screen.findByText('Message 100');

  await enterText('Message', 'Hello');
  await press('Send');

  expect(await screen.findByTestId('thread-list')).toBeOnTheScreen();
});

test('a tab narrows the search', async () => {
  serveResult();
  await enterQuery();
  await screen.findByText('zebra');

  await press('Notes', 'tab');

  expect(await screen.findByText('No results for “zebra”')).toBeOnTheScreen();
});

test('a failed search can be tried again', async () => {
  app.server.onRequest('GET /search', () => {
    throw new FakeApiError(503, 'database_unavailable');
  });
  await enterQuery();
  await screen.findByText('Try again');
  serveResult();

  await press('Try again');

  expect(await screen.findByText('zebra')).toBeOnTheScreen();
});
