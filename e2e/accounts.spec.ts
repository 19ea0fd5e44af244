import { getButton, getField, getVisibleText } from './support/actions';
import { expect, PASSWORD, test } from './support/fixtures';

test('acceptance check 1: a new account has only the guide agent and 20 coins', async ({
  page,
  takeScreenshots,
}) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await takeScreenshots('sign-in');
  await getButton(page, 'New here? Create an account').click();
  await getField(page, 'Email').fill('ada@example.com');
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();

  await expect(getButton(page, 'Create your first agent')).toBeVisible();
  await expect(page.getByTestId('agent-card')).toHaveText([/Built-in guide/]);
  await expect(getButton(page, 'Balance: 20 coins')).toHaveText('20');
  await takeScreenshots('grid-empty');
});

test('signs up with a mailed code and sets a password', async ({
  page,
  server,
  takeScreenshots,
}) => {
  await page.goto('/');
  await getButton(page, 'Email me a sign-in link').click();
  await getField(page, 'Email').fill('ada@example.com');
  await getButton(page, 'Send link').click();
  await expect(getVisibleText(page, 'Check your inbox')).toBeVisible();
  await takeScreenshots('magic-code');
  const { code } = await server.readMagicMail('ada@example.com');
  await getField(page, '6-digit code').fill(code);
  await getButton(page, 'Continue').click();
  await getField(page, 'New password').fill(PASSWORD);
  await takeScreenshots('set-password');
  await getButton(page, 'Save password').click();

  await expect(getButton(page, 'Create your first agent')).toBeVisible();
});

test('signing out revokes the session', async ({ page, user, takeScreenshots }) => {
  await page.goto('/settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await takeScreenshots('settings');
  await getButton(page, 'Sign out').click();
  await takeScreenshots('dialog');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect
    .poll(async () => (await user.api.get('/me', { failOnStatusCode: false })).status())
    .toBe(401);
});

test('a session revoked elsewhere signs the app out', async ({ page, user }) => {
  await page.goto('/');
  await expect(getButton(page, 'Create your first agent')).toBeVisible();

  await user.api.post('/auth/logout');

  await expect(getVisibleText(page, 'Your session has ended')).toBeVisible();
});
