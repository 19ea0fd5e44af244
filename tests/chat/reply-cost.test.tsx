import { screen } from '@testing-library/react-native';

import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';

let app: TestApp;

async function completeExchange(replyText: string): Promise<void> {
  const agentId = app.server.guide.id;
  await press('Send');
  await applyChange(() => app.account.cache.flush());
  for (const [sequence, text] of [...replyText].entries()) {
    const delta = { agentId, messageId: replyText, sequence, text };
    await applyChange(() => app.server.emit('message:delta', delta));
    await applyChange(() => app.account.cache.flush());
  }
  await applyChange(() => {
    app.server.endTurn(agentId, { id: replyText, text: replyText });
    app.server.update('agents', agentId, { unreadCount: 1 });
  });
  await screen.findByText(replyText);
  // The screen marks the reply as read once it has rendered.
  await applyChange(() => undefined);
  await applyChange(() => app.account.cache.flush());
}

beforeEach(async () => {
  app = new TestApp();
  await app.open(`/agents/${app.server.guide.id}`);
  await enterText('Message', 'First');
  await completeExchange('One');
  await enterText('Message', 'Second');
});

test('a reply takes one pull after the send, one after its end, and the read marker', async () => {
  app.server.requests.length = 0;

  await completeExchange('Two');

  expect(app.server.requests.map(({ route }) => route)).toEqual([
    'GET /sync',
    'GET /sync',
    `POST /agents/${app.server.guide.id}/read`,
  ]);
});

test('a reply writes only its outbox entry, its thread and the manifest', async () => {
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');

  await completeExchange('Two');

  const keyKinds = setItem.mock.calls.map(
    ([key]) => /outbox|threads|manifest/.exec(key)?.[0] ?? key,
  );
  expect(keyKinds).toEqual(['outbox', 'threads', 'manifest', 'threads', 'manifest']);
});
