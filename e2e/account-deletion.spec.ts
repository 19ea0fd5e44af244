import { getButton, getField, getVisibleText } from './support/actions';
import { expect, PASSWORD, test } from './support/fixtures';

test('deleting the account ends its session', async ({ page, user, takeScreenshots }) => {
  await page.goto('/settings');
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(PASSWORD);
  await takeScreenshots('delete-account');

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete forever').click();

  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();
  expect((await user.api.get('/me', { failOnStatusCode: false })).status()).toBe(401);
});
