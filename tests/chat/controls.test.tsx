import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAgent } from '@/tests/support/builders';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';
import type { MessagePublic } from '@/types/api.generated';

const agent = buildAgent();
const threadPath = `/agents/${agent.id}`;
let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.server.save('agents', agent);
});

afterEach(() => jest.restoreAllMocks());

async function openThreadWith(...messages: Partial<MessagePublic>[]): Promise<void> {
  messages.forEach((message) => app.server.addMessage(agent.id, message));
  await app.open(threadPath);
}

describe('reply actions', () => {
  const text = 'Run this:\n\n```sh\nls -l\n```';
  beforeEach(() => openThreadWith({ text }));

  test('copies the reply and confirms it', async () => {
    await press('Copy reply');

    expect(app.services.clipboard.copyText).toHaveBeenCalledWith(text);
    expect(app.services.haptics.playImpact).toHaveBeenCalledWith('light');
  });

  test('copies only the code of a code block', async () => {
    await press('Copy code');

    expect(app.services.clipboard.copyText).toHaveBeenCalledWith('ls -l');
  });

  test('shares the reply', async () => {
    await press('Share reply');

    expect(app.services.textSharing.shareText).toHaveBeenCalledWith(text);
  });
});

describe('clearing', () => {
  beforeEach(async () => {
    app.server.onRequest('DELETE /agents/:id/messages', () =>
      app.server.update('agents', agent.id, { clearedThroughSequence: 1 }),
    );
    await openThreadWith({ text: 'Old reply' });
    await press('Clear chat');
  });

  test('empties the thread once confirmed', async () => {
    await press('Clear');

    expect(screen.queryByText('Old reply')).toBeNull();
    expect(screen.getByText('Otto is ready')).toBeOnTheScreen();
  });

  test('deletes nothing when cancelled', async () => {
    await press('Cancel');

    expect(app.server.getRequestBodies(`DELETE ${threadPath}/messages`)).toEqual([]);
  });
});

test('clearing a long thread has a longer timeout', async () => {
  app.server.update('agents', agent.id, { lastSequence: 100_000 });
  await openThreadWith({ text: 'Old reply' });

  await press('Clear chat');
  await press('Clear');

  const request = app.server.requests.find(({ route }) => route.startsWith('DELETE'));
  expect(request?.timeoutMs).toBeGreaterThan(100_000);
});

describe('draft', () => {
  beforeEach(async () => {
    await openThreadWith();
    await enterText('Message', 'Half a thought');
  });

  test('survives an app kill', async () => {
    await app.launch(threadPath);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('belongs to its thread', async () => {
    await app.launch(`/agents/${app.server.guide.id}`);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('does not return after it was sent', async () => {
    await press('Send');

    await app.launch(threadPath);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

test('fault 18: a reply goes on streaming after a reconnection and is shown once', async () => {
  const stream = { agentId: agent.id, messageId: 'reply' };
  const emit = (name: string, fields: object) =>
    applyChange(() => app.server.emit(name, { ...stream, ...fields }));
  app.server.update('agents', agent.id, { activeTurnId: 'turn' });
  await openThreadWith({ role: 'user', text: 'Count' });
  await emit('message:delta', { sequence: 0, text: 'One' });
  await applyChange(() => app.services.network.setOnline(false));
  await applyChange(() => app.services.network.setOnline(true));

  await emit('message:snapshot', { nextSequence: 2, text: 'One two' });
  await emit('message:delta', { sequence: 2, text: ' three' });
  expect(screen.getByText('One two three')).toBeOnTheScreen();
  await applyChange(() =>
    app.server.endTurn(agent.id, { id: 'reply', text: 'One two three four' }),
  );

  expect(screen.getByText(/One/)).toHaveTextContent('One two three four');
  expect(screen.queryByLabelText('Writing a reply')).toBeNull();
});

test('"No model key configured" links to the key settings', async () => {
  const navigate = jest.spyOn(router, 'navigate').mockImplementation();
  await openThreadWith({ status: 'failed', error: { code: 'model_key_missing', message: '' } });

  await press('Set up a model key');

  expect(screen.getByText('No model key configured')).toBeOnTheScreen();
  expect(navigate).toHaveBeenCalledWith('/settings/model-key');
});

test('a failed turn keeps Retry when later messages follow it', async () => {
  const error = { code: 'turn_interrupted', message: '' };

  await openThreadWith({ turnId: 'turn', status: 'failed', error }, { text: 'Later' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('failed tool chip', () => {
  const toolCall = { name: 'send_letter', arguments: '{}', status: 'failed', result: '' } as const;

  test('shows its screen link', async () => {
    await openThreadWith({
      role: 'tool',
      toolCall,
      error: { code: 'tool_failed', message: '' },
      cards: [{ kind: 'screen_link', screen: 'agent_edit' }],
    });

    await press('Edit this agent');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Otto');
  });

  test('does not call an unknown outcome a failure', async () => {
    await openThreadWith({
      role: 'tool',
      toolCall,
      error: { code: 'outcome_unknown', message: '' },
    });

    expect(await screen.findByText('May have been sent: send letter')).toBeOnTheScreen();
  });
});

test('"Asked [agent]" opens the other thread', async () => {
  const target = app.server.save('agents', buildAgent({ name: 'Mia' }));
  await openThreadWith({
    role: 'handoff',
    toolCall: { name: 'create_handoff', arguments: '{}', status: 'succeeded', result: '' },
    cards: [
      { kind: 'handoff', relation: 'target', agentId: target.id, agentName: 'Mia', jobId: 'job' },
    ],
  });

  await press('Asked Mia');

  expect(await screen.findByText('Mia is ready')).toBeOnTheScreen();
});
