import { screen } from '@testing-library/react-native';

import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';

const PATH = '/settings/delete-account';

async function confirmDeletion(label = 'Password', text = 'correct horse') {
  await enterText(label, text);
  await press('Delete my account');
  await press('Delete forever');
}

function storeUnsentData({ services }: TestApp, userId: string) {
  services.keyValueStorage.values.set(`outbox/${userId}/1`, '{}').set(`drafts/${userId}/1`, '{}');
  services.files.uploads.set(`${userId}/1`, 'file:///photo.jpg');
}

test('deletion removes the unsent data of this account only', async () => {
  const app = new TestApp();
  const { keyValueStorage, secureStorage, files, notifications } = app.services;
  const resetNotifications = jest.spyOn(notifications, 'reset');
  app.server.onRequest('DELETE /me', () => null);
  await app.open('/settings');
  [app.server.user.id, 'other'].forEach((userId) => storeUnsentData(app, userId));

  await press('Delete account');
  await confirmDeletion();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(app.server.getRequestBodies('DELETE /me')).toEqual([{ password: 'correct horse' }]);
  expect(await keyValueStorage.listKeys('')).toEqual(['outbox/other/1', 'drafts/other/1']);
  expect([...files.uploads.keys()]).toEqual(['other/1']);
  expect(secureStorage.values.size).toBe(0);
  expect(resetNotifications).toHaveBeenCalled();
});

test('deletion completes when the socket closes before the response arrives', async () => {
  const app = new TestApp();
  app.server.onRequest('DELETE /me', () => app.server.revokeSessions());
  await app.open(PATH);
  storeUnsentData(app, app.server.user.id);

  await confirmDeletion();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await app.services.keyValueStorage.listKeys('')).toEqual([]);
});

test('an account without a password confirms with an emailed code', async () => {
  const app = new TestApp({ hasPassword: false });
  app.server.onRequest('DELETE /me', () => null);
  await app.open(PATH);

  await press('Email me a code');
  await confirmDeletion('6-digit code', '123456');

  expect(app.server.getRequestBodies('DELETE /me')).toEqual([{ code: '123456' }]);
});

test('a wrong password keeps the account and its unsent data', async () => {
  const app = new TestApp();
  app.server.failRequest('DELETE /me', 400, 'invalid_credentials');
  await app.open(PATH);
  storeUnsentData(app, app.server.user.id);

  await confirmDeletion();

  expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  expect(await app.services.keyValueStorage.listKeys('outbox/')).toHaveLength(1);
});

test('an unreachable server is shown as an error', async () => {
  const app = new TestApp();
  await app.open(PATH);
  await applyChange(() => app.server.setReachable(false));

  await confirmDeletion();

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('cancelling the question sends nothing', async () => {
  const app = new TestApp();
  await app.open(PATH);

  await enterText('Password', 'correct horse');
  await press('Delete my account');
  await press('Cancel');

  expect(app.server.getRequestBodies('DELETE /me')).toEqual([]);
});

test('a subscriber is told to cancel in the store', async () => {
  await new TestApp({ tier: 'plus' }).open(PATH);

  expect(await screen.findByText(/doesn’t cancel your subscription/)).toBeOnTheScreen();
});
