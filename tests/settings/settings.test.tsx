import { screen } from '@testing-library/react-native';

import { darkTheme } from '@/constants/theme';
import { enterText, press, TestApp } from '@/tests/support/test-app';

let app: TestApp;
beforeEach(async () => {
  app = new TestApp();
  await app.open('/settings');
});

test('keeps the dark appearance after a restart', async () => {
  await press('Appearance');
  await press('Dark', 'radio');

  await app.launch('/settings');

  expect(await screen.findByText('Appearance')).toHaveStyle({ color: darkTheme.colors.onSurface });
});

test('changes the language of the app and the account', async () => {
  await press('Language');
  await press('Español', 'radio');

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
  expect(app.server.user.language).toBe('es');
});

test('changes the password with the current one', async () => {
  await press('Change password');
  await enterText('Current password', 'old password');
  await enterText('New password', 'new password');
  await press('Save password');

  expect(app.server.getRequestBodies('PUT /me/password')).toEqual([
    { currentPassword: 'old password', password: 'new password' },
  ]);
});

test('signing out revokes the session and leaves no account data on the phone', async () => {
  await press('Sign out');
  await press('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(app.server.getRequestBodies('POST /auth/logout')).toHaveLength(1);
  expect(app.services.secureStorage.values.size).toBe(0);
  expect(await app.services.keyValueStorage.listKeys('cache/')).toEqual([]);
});
