import { getButton, getVisibleText, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, user }) => {
  const { items } = await (await user.api.get('/agents')).json();
  await page.goto(`/agents/${items[0].id}`);
  await sendMessage(page, 'How do I make pictures?');
  await expect(getButton(page, 'Open Store')).toBeVisible();
});

test('the guide answers with buttons that open the right screen', async ({
  page,
  takeScreenshots,
}) => {
  await takeScreenshots('guide');

  await getButton(page, 'Open Store').click();

  await expect(page).toHaveURL(/\/store$/);
});

test('a cleared thread stays empty after a reload', async ({ page, takeScreenshots }) => {
  await getButton(page, 'Clear chat').click();
  await takeScreenshots('clear-chat');
  await getButton(page, 'Clear').click();
  await expect(getVisibleText(page, 'Guide is ready')).toBeVisible();

  await page.reload();

  await expect(getVisibleText(page, 'Guide is ready')).toBeVisible();
});
