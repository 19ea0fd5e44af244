import { fireEvent, screen } from '@testing-library/react-native';

import { buildAgent } from '@/tests/support/builders';
import { FakeApiError } from '@/tests/support/fake-server';
import { applyChange, enterText, press, sendMessage, TestApp } from '@/tests/support/test-app';

const agent = buildAgent();
const threadPath = `/agents/${agent.id}`;
let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.server.save('agents', agent);
});

function emitDelta(sequence: number, text: string): Promise<void> {
  return applyChange(() =>
    app.server.emit('message:delta', { agentId: agent.id, messageId: 'reply', sequence, text }),
  );
}

describe('sending', () => {
  beforeEach(() => app.open(threadPath));

  test('shows a message as pending while offline and sends it on reconnect', async () => {
    await applyChange(() => app.services.network.setOnline(false));
    await sendMessage('hello');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();

    await applyChange(() => app.services.network.setOnline(true));

    expect(screen.queryByText('Pending')).toBeNull();
    expect(screen.getAllByText('hello')).toHaveLength(1);
  });

  test('shows why a message was rejected', async () => {
    app.server.onSocketRequest('message:send', () => {
      throw new FakeApiError(403, 'agent_read_only');
    });

    await sendMessage('hello');

    expect(await screen.findByText('Not sent. This agent is read-only.')).toBeOnTheScreen();
  });

  test('refuses an oversized draft in the composer', async () => {
    await enterText('Message', 'x'.repeat(32_001));

    expect(screen.getByText(/over 32,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the draft when it cannot be stored', async () => {
    jest
      .spyOn(app.services.keyValueStorage, 'setItem')
      .mockRejectedValue(new FakeApiError(500, 'unknown'));

    await sendMessage('hello');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('hello');
  });
});

describe('during a turn', () => {
  let turnId: string | null;
  beforeEach(async () => {
    await app.open(threadPath);
    await sendMessage('hello');
    turnId = app.server.get('agents', agent.id).activeTurnId;
  });

  test('shows the reply as it streams', async () => {
    await emitDelta(0, 'Good ');
    await emitDelta(1, 'morning');

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('shows the whole reply once after a missed delta', async () => {
    await emitDelta(0, 'Good ');
    await emitDelta(2, 'Ada');

    await applyChange(() =>
      app.server.endTurn(agent.id, { id: 'reply', text: 'Good morning, Ada' }),
    );

    expect(screen.getByText(/Good/)).toHaveTextContent('Good morning, Ada');
  });

  test('Stop cancels the turn', async () => {
    await press('Stop');

    expect(app.server.socketRequests).toContainEqual({
      name: 'message:cancel',
      payload: { turnId },
    });
  });

  test('stops indicating progress for a turn that ended while offline', async () => {
    expect(screen.getByLabelText('Writing a reply')).toBeOnTheScreen();
    await applyChange(() => app.services.network.setOnline(false));
    app.server.endTurn(agent.id, { text: 'Done' });

    await applyChange(() => app.services.network.setOnline(true));

    expect(screen.queryByLabelText('Writing a reply')).toBeNull();
  });

  test('Retry repeats a failed turn', async () => {
    app.server.onRequest('POST /turns/:id/retry', () => null);
    const error = { code: 'model_unavailable', message: 'status_code=503' };
    await applyChange(() => app.server.endTurn(agent.id, { status: 'failed', error }));

    await press('Retry');

    expect(app.server.getRequestBodies(`POST /turns/${turnId}/retry`)).toHaveLength(1);
  });
});

describe('history', () => {
  test('requests the older page at the start of the list', async () => {
    for (let index = 1; index <= 52; index += 1)
      app.server.addMessage(agent.id, { role: 'user', text: `Message ${index}` });

    await app.open(threadPath);

    await applyChange(() => fireEvent(screen.getByTestId('thread-list'), 'startReached'));

    const pageRequests = app.server.requests.filter(({ route }) => route.endsWith('/messages'));
    expect(pageRequests.map(({ query }) => query.cursor)).toEqual([undefined, '3']);
  });

  test('marks the thread as read', async () => {
    const { sequence } = app.server.addMessage(agent.id, { text: 'News' });
    app.server.update('agents', agent.id, { unreadCount: 1 });

    await app.open(threadPath);

    expect(app.server.getRequestBodies(`POST /agents/${agent.id}/read`)).toEqual([{ sequence }]);
  });

  test('has no composer for an archived agent', async () => {
    app.server.update('agents', agent.id, { archived: true });

    await app.open(threadPath);

    expect(await screen.findByText('This agent is archived.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
