import type { Page } from '@playwright/test';

import { getButton, getField, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

/** Opens the agent's chat from the grid and goes back. Returns whether each open showed an ad. */
async function openChatRepeatedly(page: Page, openCount: number): Promise<boolean[]> {
  const results = [];
  for (let index = 0; index < openCount; index += 1) {
    await getButton(page, 'Otto').click();
    await expect(getButton(page, 'Close ad').or(getField(page, 'Message'))).toBeVisible();
    const isAdShown = await getButton(page, 'Close ad').isVisible();
    if (isAdShown) await getButton(page, 'Close ad').click();
    await expect(getField(page, 'Message')).toBeVisible();
    await getButton(page, 'Back').click();
    results.push(isAdShown);
  }
  return results;
}

async function subscribeToStarter(page: Page): Promise<void> {
  await page.goto('/store?tab=plans');
  await getButton(page, 'Subscribe to Starter').click();
  await getButton(page, 'Approve').click();
  await expect(getVisibleText(page, /Paid through/)).toBeVisible();
}

test('acceptance check 2: "+" at the free limit opens the paywall', async ({
  page,
  user,
  takeScreenshots,
}) => {
  await user.createAgent();
  await page.goto('/');

  await getButton(page, 'New agent').click();

  await expect(getVisibleText(page, 'All desks are taken')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Up to 5 /, /Up to 15 /, /Up to 50 /]);
  expect((await (await user.api.get('/agents')).json()).items).toHaveLength(2);
  await takeScreenshots('paywall');
});

test('acceptance check 3: a free user sees one interstitial, when the cap allows', async ({
  page,
  user,
}) => {
  await user.createAgent();
  await page.goto('/');

  expect(await openChatRepeatedly(page, 4)).toEqual([false, false, true, false]);
});

test('acceptance check 3: a subscriber sees no interstitial', async ({ page, user }) => {
  await user.createAgent();
  await subscribeToStarter(page);
  await page.goto('/');

  expect(await openChatRepeatedly(page, 4)).toEqual([false, false, false, false]);
});

test('an expired subscription locks the extra agent until an upgrade', async ({
  page,
  user,
  server,
  takeScreenshots,
}) => {
  await subscribeToStarter(page);
  await takeScreenshots('plans');
  await user.createAgent();
  const extraAgent = await user.createAgent({ name: 'Mika' });
  await page.goto(`/agents/${extraAgent.id}`);

  await server.advanceClock(31 * 24 * 60 * 60);
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Subscribe to Starter').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Back').click();

  await expect(getField(page, 'Message')).toBeVisible();
});

test('a coin pack and a video add coins, and restoring adds none', async ({
  page,
  user,
  takeScreenshots,
}) => {
  await page.goto('/store');
  await expect(getVisibleText(page, /not real money/)).toBeVisible();
  await takeScreenshots('store');

  await getButton(page, /^Buy 50 coins/).click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Watch video for coins').click();
  await getButton(page, 'Approve').click();
  await expect(getVisibleText(page, '4 of 5 left today')).toBeVisible();
  await page.reload();
  await getButton(page, 'Restore purchases').click();

  await expect(getVisibleText(page, 'Your purchases are restored')).toBeVisible();
  expect((await (await user.api.get('/me')).json()).coinBalance).toBe(73);
});
