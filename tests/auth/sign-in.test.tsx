import { screen } from '@testing-library/react-native';

import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';

let app: TestApp;
beforeEach(() => {
  app = new TestApp();
});

async function submitCredentials(buttonName: string, password = 'correct horse'): Promise<void> {
  await enterText('Email', ' ada@example.com ');
  await enterText('Password', password);
  await press(buttonName);
}

describe('with a password', () => {
  beforeEach(() => app.launch());

  test('signs up with the region, time zone and language of the device', async () => {
    await press('New here? Create an account');
    await submitCredentials('Create account');

    expect(await screen.findByText('Create your first agent')).toBeOnTheScreen();
    expect(app.server.getRequestBodies('POST /auth/signup')).toEqual([
      { email: 'ada@example.com', password: 'correct horse', ...app.services.locale.settings },
    ]);
  });

  test('refuses a short password before any request', async () => {
    await press('New here? Create an account');
    await submitCredentials('Create account', 'short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(app.server.requests).toEqual([]);
  });

  test('explains wrong credentials', async () => {
    app.server.failRequest('POST /auth/login', 400, 'invalid_credentials');

    await submitCredentials('Sign in');

    expect(await screen.findByText('That email or password isn’t right.')).toBeOnTheScreen();
  });

  test('stays signed in after a restart', async () => {
    await submitCredentials('Sign in');

    await app.launch();

    expect(await screen.findByRole('button', { name: 'Guide' })).toBeOnTheScreen();
  });
});

describe('by mail', () => {
  test('signs in from the link', async () => {
    await app.launch('/magic?token=mailed-token');

    expect(await screen.findByRole('button', { name: 'Guide' })).toBeOnTheScreen();
    expect(app.server.getRequestBodies('POST /auth/magic/verify')).toMatchObject([
      { token: 'mailed-token' },
    ]);
  });

  test('offers a new link when the link has expired', async () => {
    app.server.failRequest('POST /auth/magic/verify', 400, 'invalid_magic_code');

    await app.launch('/magic?token=expired-token');

    expect(await screen.findByRole('button', { name: 'Get a new link' })).toBeOnTheScreen();
  });

  test('resets a forgotten password with the code', async () => {
    await app.launch();
    await enterText('Email', 'ada@example.com');
    await press('Forgot password?');
    await press('Send link');
    await enterText('6-digit code', '123456');
    await press('Continue');
    await enterText('New password', 'a new password');
    await press('Save password');

    expect(app.server.getRequestBodies('PUT /me/password')).toEqual([
      { password: 'a new password' },
    ]);
  });
});

describe('when the session ends', () => {
  test('a 401 signs the user out', async () => {
    await app.open();

    await applyChange(() => {
      app.server.validTokens.clear();
      app.server.updateUser({ coinBalance: 0 });
    });

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    expect(app.services.secureStorage.values.size).toBe(0);
  });

  test('a message queued before is sent after signing in again', async () => {
    await app.open(`/agents/${app.server.guide.id}`);
    await applyChange(() => app.services.network.setOnline(false));
    await enterText('Message', 'hello');
    await press('Send');
    app.server.revokeSessions();
    await applyChange(() => app.services.network.setOnline(true));

    await submitCredentials('Sign in');

    expect(app.server.list('messages')).toMatchObject([{ text: 'hello' }]);
  });
});
