import type { Page } from '@playwright/test';

import { getButton, getField, getVisibleText } from './support/actions';
import { expect, test, type SignedInUser } from './support/fixtures';
import { ADMIN_HEADERS, ADMIN_TOKEN } from './support/sample-account';

const PROMPT = 'Misty mountain ridges at sunset, in a flat poster style';

test.use({ serverEnvironment: { DESKMATES_ADMIN_TOKEN: ADMIN_TOKEN } });

async function setRegionPrice(user: SignedInUser, coinsPerImage: number): Promise<void> {
  await user.api.put(`/admin/prices/${user.region}`, {
    headers: ADMIN_HEADERS,
    data: { coinsPerImage },
  });
}

/** Spends down to `balance` on one image, sets the price to 5 and opens the image chat. */
async function openImageChat(page: Page, user: SignedInUser, balance: number): Promise<void> {
  const { id: agentId } = await user.createAgent({ name: 'Iris', kind: 'image', icon: '🎨' });
  const expectedPrice = user.coinBalance - balance;
  await setRegionPrice(user, expectedPrice);
  await user.api.post('/images', { data: { agentId, prompt: 'Hills', expectedPrice } });
  await setRegionPrice(user, 5);
  await page.goto(`/agents/${agentId}`);
  await expect(getButton(page, 'Open image: Hills')).toBeVisible();
}

test('generates an image that survives a reload', async ({ page, user, takeScreenshots }) => {
  await page.goto('/agents/new');
  await getField(page, 'Name').fill('Iris');
  await page.getByRole('radio', { name: /^Image agent/ }).click();
  await takeScreenshots('agent-kind');
  await getButton(page, 'Create agent').click();
  await getField(page, 'Image description').fill(PROMPT);
  await takeScreenshots('image-empty');

  await getButton(page, 'Generate').click();
  await expect(getVisibleText(page, `Balance: ${user.coinBalance - 5} coins`)).toBeVisible();
  await takeScreenshots('image-progress');
  await page.reload();

  await expect(getButton(page, `Open image: ${PROMPT}`).locator('img')).toBeVisible();
  await takeScreenshots('image-result');
  await getButton(page, `Open image: ${PROMPT}`).click();
  await expect(getButton(page, 'Save to Photos')).toBeVisible();
  await takeScreenshots('image-viewer');
});

test('acceptance check 5: a low balance shows the cost and "Get coins"', async ({ page, user }) => {
  await openImageChat(page, user, 4);

  await expect(getVisibleText(page, 'Cost: 5 coins')).toBeVisible();
  await expect(getVisibleText(page, 'Balance: 4 coins')).toBeVisible();
  await getButton(page, 'Get coins').click();

  await expect(getVisibleText(page, 'Coin packs')).toBeVisible();
});

test('acceptance check 6: a failed image is refunded', async ({ page, user, takeScreenshots }) => {
  await openImageChat(page, user, 10);
  await user.api.post('/dev/images/failures', { data: { failure: 'fail' } });

  await getField(page, 'Image description').fill(PROMPT);
  await getButton(page, 'Generate').click();

  await expect(getVisibleText(page, 'Your 5 coins are back in your balance.')).toBeVisible();
  await expect(getVisibleText(page, 'Balance: 10 coins')).toBeVisible();
  await takeScreenshots('image-failure');
  await page.goto('/store/history');
  await expect(getVisibleText(page, /^(Refund|Image)$/)).toHaveText(['Refund', 'Image', 'Image']);
  await expect(getVisibleText(page, /^[+−]\d+$/)).toHaveText(['+5', '−5', '−10', '+20']);
  await takeScreenshots('coin-history');
});

test('operator status names the image model', async ({ page, user: _user, takeScreenshots }) => {
  await page.goto('/settings');

  await getButton(page, 'Operator status').click();

  await expect(getVisibleText(page, /Ready · gpt-image/)).toBeVisible();
  await takeScreenshots('operator-status');
});
