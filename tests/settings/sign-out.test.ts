import { Session } from '@/services/account/session';
import { registerCleanup } from '@/tests/support/cleanup';
import { FakeServer } from '@/tests/support/fake-server';
import { createFakeServices, type FakeServices } from '@/tests/support/fakes';
import { waitUntil } from '@/tests/support/wait-until';

let server: FakeServer;
let services: FakeServices;
let session: Session;

async function startSession() {
  session = new Session(services);
  registerCleanup(() => session.stop());
  await session.restore();
}

const waitForEmptyStorage = () =>
  waitUntil(() => expect(services.secureStorage.values.size).toBe(0));

beforeEach(async () => {
  server = new FakeServer();
  services = createFakeServices(server);
  await startSession();
  await session.signIn(server.createSession());
  server.setReachable(false);
  await session.signOut('requested');
});

test('an offline sign-out is sent once the server is reachable', async () => {
  server.setReachable(true);

  await waitForEmptyStorage();

  expect(server.getRequestBodies('POST /auth/logout')).toHaveLength(1);
});

test('an offline sign-out is sent after a restart, which stays signed out', async () => {
  session.stop();
  server.setReachable(true);

  await startSession();
  await waitForEmptyStorage();

  expect(server.getRequestBodies('POST /auth/logout')).toHaveLength(1);
  expect(session.store.getState().account).toBeNull();
});

test('a token that the server already refuses is not sent again', async () => {
  server.failRequest('POST /auth/logout', 401, 'invalid_session');
  server.setReachable(true);

  await waitForEmptyStorage();

  expect(server.getRequestBodies('POST /auth/logout')).toHaveLength(1);
});
