import { screen } from '@testing-library/react-native';

import { buildAgent, buildRecordFields } from '@/tests/support/builders';
import { FakeApiError } from '@/tests/support/fake-server';
import { press, TestApp } from '@/tests/support/test-app';
import type { ActionPublic, AgentPublic } from '@/types/api.generated';

let app: TestApp;
let agent: AgentPublic;
let action: ActionPublic;

beforeEach(() => {
  app = new TestApp({ tier: 'plus' });
  agent = app.server.save('agents', buildAgent({ name: 'Otto' }));
  const message = app.server.addMessage(agent.id, {
    role: 'tool',
    toolCall: { name: 'create_task', arguments: '{}', status: 'succeeded', result: '{}' },
    undoState: 'available',
  });
  action = {
    ...buildRecordFields(),
    id: message.id,
    agentId: agent.id,
    agentName: agent.name,
    messageSequence: message.sequence,
    origin: 'user',
    toolName: 'create_task',
    status: 'succeeded',
    errorCode: null,
    account: null,
    approvedAt: null,
    fields: [],
    recordType: 'tasks',
    recordId: null,
    recordTitle: 'Send the invoice',
    undoState: 'available',
  };
  app.server.onRequest('GET /history', ({ query }) => ({
    items: (query.agentId ?? agent.id) === agent.id ? [action] : [],
    nextCursor: null,
  }));
  app.server.onRequest('GET /history/:id', () => action);
  app.server.onRequest('POST /history/:id/undo', ({ params }) => {
    app.server.update('messages', params.id, { undoState: 'undone' });
    action = { ...action, undoState: 'undone' };
    return action;
  });
});

test.each([
  ['History', () => '/history'],
  ['the chip', () => `/agents/${agent.id}`],
  ['the chip of a linked message', () => `/agents/${agent.id}?message=1`],
])('undoes a change from %s', async (_name, getPath) => {
  await app.open(getPath());

  await press('Undo');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
});

test('a refused Undo shows the reason', async () => {
  app.server.onRequest('POST /history/:id/undo', () => {
    throw new FakeApiError(409, 'undo_record_changed');
  });
  await app.open('/history');

  await press('Undo');

  expect(await screen.findByText('It has changed since, so it wasn’t undone.')).toBeOnTheScreen();
});

test('filters by agent', async () => {
  app.server.save('agents', buildAgent({ name: 'Bea' }));
  await app.open('/history');
  await screen.findByText('Send the invoice');

  await press('Bea', 'tab');

  expect(await screen.findByText('Nothing done yet')).toBeOnTheScreen();
});

test('an outside action shows what was sent as plain text, and has no Undo', async () => {
  action = {
    ...action,
    toolName: 'send_mail',
    account: 'Gmail (ada@example.com)',
    approvedAt: action.createdAt,
    fields: [{ name: 'body', value: '**Hello** Maya', editable: true }],
    recordType: null,
    undoState: null,
  };

  await app.open(`/history/${action.id}`);

  expect(await screen.findByText('**Hello** Maya')).toBeOnTheScreen();
  expect(screen.getByText('Gmail (ada@example.com)')).toBeOnTheScreen();
  expect(screen.getByText('Approved by you')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a record’s values are formatted, without its id', async () => {
  action.fields = [
    { name: 'task_id', value: 'task-1', editable: false },
    { name: 'due', value: '2020-01-10T09:00', editable: false },
    { name: 'done', value: 'true', editable: false },
  ];

  await app.open(`/history/${action.id}`);

  expect(await screen.findByText(/^Fri, Jan 10, 2020, 9:00/)).toBeOnTheScreen();
  expect(screen.getByText('Yes')).toBeOnTheScreen();
  expect(screen.queryByText('task-1')).toBeNull();
});
