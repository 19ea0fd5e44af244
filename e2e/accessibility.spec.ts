import type { Page } from '@playwright/test';

import { getButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { ADMIN_TOKEN, fillSampleAccount } from './support/sample-account';
import { listScreenPaths } from './support/screens';

const MIN_TARGET_SIZE = 44;

test.use({
  serverEnvironment: { DESKMATES_ADMIN_TOKEN: ADMIN_TOKEN },
  viewport: { width: 360, height: 640 },
});

async function listDefectiveControls(page: Page): Promise<object[]> {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const controls = await page
    .locator('[tabindex], button, input, textarea')
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        // Flyer wraps the text of the user's message in a Pressable that has no action.
        .filter((element) => !element.querySelector(':scope > [data-testid=user-bubble]'))
        .map((element) => ({
          hasRole: element.matches('[role], button, input, textarea'),
          label: element.ariaLabel ?? element.innerText.trim(),
          size: Math.min(element.offsetWidth, element.offsetHeight),
        })),
    );
  expect(controls).not.toEqual([]);
  return controls.filter(
    ({ hasRole, label, size }) => !hasRole || !label || size < MIN_TARGET_SIZE,
  );
}

async function checkScreens(page: Page, paths: string[]): Promise<void> {
  for (const path of paths) {
    await page.goto(path);
    expect.soft(await listDefectiveControls(page), path).toEqual([]);
  }
}

test.describe('every control has a role, a label and a 44 dp target', () => {
  test('on the signed-out screens', ({ page }) =>
    checkScreens(page, ['/sign-in', '/magic-code', '/magic?token=expired', '/unknown']));

  test('on every signed-in screen', async ({ page, user }) => {
    test.slow();
    await checkScreens(page, await listScreenPaths(user, await fillSampleAccount(page, user)));
  });

  test('on the paywall', async ({ page, user }) => {
    await user.createAgent();
    await checkScreens(page, ['/paywall']);
  });

  for (const [name, path, buttonName] of [
    ['drawer', '/', 'Open menu'],
    ['calendar', '/reminders/new', 'Date'],
    ['sheet', '/settings', 'Language'],
    ['dialog', '/settings', 'Sign out'],
  ] as const) {
    test(`in a ${name}`, async ({ page, user: _user }) => {
      await page.goto(path);
      await getButton(page, buttonName).click();

      expect(await listDefectiveControls(page)).toEqual([]);
    });
  }
});
