import { createSocket } from '@/services/realtime/socket';
import { buildAgent, buildMessage } from '@/tests/support/builders';
import { FakeServer } from '@/tests/support/fake-server';
import { createFakeServices } from '@/tests/support/fakes';
import { startReplayServer, type ScriptedSend } from '@/tests/support/replay-server';
import { enqueueMessage, getThreadTexts, startAccount } from '@/tests/support/start-account';
import { waitUntil } from '@/tests/support/wait-until';

const agent = buildAgent();
const agentId = agent.id;
const turnId = 'turn-1';
const acknowledgement = {
  turnId,
  message: buildMessage({ agentId, role: 'user', text: 'hello', sequence: 1 }),
};

/** Connects the real socket client to the replay server. HTTP stays in memory. */
async function connectToReplayServer(sends: ScriptedSend[], acceptedToken?: string) {
  const server = new FakeServer();
  server.save('agents', agent);
  const session = server.createSession();
  const replayServer = await startReplayServer(acceptedToken ?? session.token, sends);
  const services = { ...createFakeServices(server), serverUrl: replayServer.url, createSocket };
  return { replayServer, account: await startAccount(services, session) };
}

test('joins the deltas of a reply in order', async () => {
  const events = ['Good ', 'morning'].map((text, sequence) => ({
    name: 'message:delta',
    payload: { agentId, messageId: 'reply', sequence, text },
  }));
  const { account } = await connectToReplayServer([{ acknowledgement, events }]);

  await enqueueMessage(account, agentId, 'hello');

  await waitUntil(() =>
    expect(account.threads.getState().threads[agentId]?.streams.reply?.text).toBe('Good morning'),
  );
});

test('stores the reply that ends a turn', async () => {
  const message = buildMessage({ agentId, text: 'Good morning', sequence: 2 });
  const events = [{ name: 'message:done', payload: { agentId, turnId, message } }];
  const { account } = await connectToReplayServer([{ acknowledgement, events }]);

  await enqueueMessage(account, agentId, 'hello');

  await waitUntil(() =>
    expect(getThreadTexts(account, agentId)).toEqual(['hello', 'Good morning']),
  );
});

test('resends the same payload when the socket drops before the acknowledgement', async () => {
  const { account, replayServer } = await connectToReplayServer([
    { acknowledgement: null, disconnect: true },
    { acknowledgement },
  ]);

  await enqueueMessage(account, agentId, 'hello');
  await waitUntil(() => expect(account.outbox.entries).toEqual([]));

  const [firstPayload, ...laterPayloads] = await replayServer.listReceived();
  expect(laterPayloads).toEqual([firstPayload]);
});

test('fails a message whose acknowledgement is an error', async () => {
  const error = { code: 'agent_read_only', message: 'archived=True' };
  const { account } = await connectToReplayServer([{ acknowledgement: { error } }]);

  await enqueueMessage(account, agentId, 'hello');

  await waitUntil(() =>
    expect(account.outbox.entries).toMatchObject([{ errorCode: 'agent_read_only' }]),
  );
});

test('expires the session when the handshake is refused', async () => {
  const { account } = await connectToReplayServer([], 'another-token');

  await waitUntil(() => expect(account.expireSession).toHaveBeenCalled());
});

test('fault case 19: a 1.2 MB paste fails with a reason and the next message sends on the same connection', async () => {
  const { account, replayServer } = await connectToReplayServer([{ acknowledgement }]);
  await waitUntil(() => expect(account.connection.getState().socketStatus).toBe('connected'));
  const socketStatuses = new Set(['connected']);
  account.connection.subscribe(({ socketStatus }) => socketStatuses.add(socketStatus));

  await enqueueMessage(account, agentId, 'x'.repeat(1_200_000));
  await enqueueMessage(account, agentId, 'hello');

  await waitUntil(() =>
    expect(account.outbox.entries.map(({ errorCode }) => errorCode)).toEqual(['message_too_long']),
  );
  expect(await replayServer.listReceived()).toMatchObject([{ text: 'hello' }]);
  expect([...socketStatuses]).toEqual(['connected']);
});
