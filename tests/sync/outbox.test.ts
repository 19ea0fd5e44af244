import { buildAgent } from '@/tests/support/builders';
import { FakeServer } from '@/tests/support/fake-server';
import { createFakeServices } from '@/tests/support/fakes';
import { enqueueMessage, startAccount } from '@/tests/support/start-account';
import { waitUntil } from '@/tests/support/wait-until';

async function startOfflineAccount() {
  const server = new FakeServer();
  const agent = server.save('agents', buildAgent());
  const services = createFakeServices(server);
  const account = await startAccount(services, server.createSession());
  services.network.setOnline(false);
  const getStoredTexts = () => server.list('messages').map(({ text }) => text);
  return { server, services, account, agent, getStoredTexts };
}

test('sends queued messages in order after reconnecting', async () => {
  const { services, account, agent, getStoredTexts } = await startOfflineAccount();
  const texts = ['one', 'two', 'three'];
  await Promise.all(texts.map((text) => enqueueMessage(account, agent.id, text)));

  services.network.setOnline(true);

  await waitUntil(() => expect(getStoredTexts()).toEqual(texts));
});

test('sends a queued message after the app restarts', async () => {
  const { server, services, account, agent, getStoredTexts } = await startOfflineAccount();
  await enqueueMessage(account, agent.id, 'hello');
  account.stop();
  services.network.setOnline(true);

  await startAccount(services, server.createSession());

  await waitUntil(() => expect(getStoredTexts()).toEqual(['hello']));
});

test('keeps the queue of one account from another account on the same phone', async () => {
  const { services, account, agent } = await startOfflineAccount();
  await enqueueMessage(account, agent.id, 'private');
  account.stop();
  const otherServer = new FakeServer();
  const { keyValueStorage } = services;

  const otherAccount = await startAccount(
    { ...createFakeServices(otherServer), keyValueStorage },
    otherServer.createSession(),
  );

  expect(otherAccount.outbox.entries).toEqual([]);
  expect(otherServer.socketRequests).toEqual([]);
});

test('an unacknowledged message holds only its own thread', async () => {
  const { server, services, account, agent } = await startOfflineAccount();
  server.onSocketRequest('message:send', () => new Promise(() => {}));
  await enqueueMessage(account, agent.id, 'first');
  await enqueueMessage(account, agent.id, 'second');
  await enqueueMessage(account, server.guide.id, 'other thread');

  services.network.setOnline(true);

  expect(server.socketRequests).toMatchObject([
    { payload: { text: 'first' } },
    { payload: { text: 'other thread' } },
  ]);
});

test('leaves an entry of an unknown kind in storage', async () => {
  const server = new FakeServer();
  const services = createFakeServices(server);
  const key = `outbox/${server.user.id}/entry`;
  const value = JSON.stringify({
    id: 'entry',
    sequence: 1,
    kind: 'unknown',
    payload: {},
    errorCode: null,
  });
  await services.keyValueStorage.setItem(key, value);

  await startAccount(services, server.createSession());

  expect(await services.keyValueStorage.getItem(key)).toBe(value);
});
