import { getVisibleText } from '@/e2e/support/actions';
import { expect, test } from '@/e2e/support/fixtures';
import { ADMIN_TOKEN, fillSampleAccount } from '@/e2e/support/sample-account';

const OUTPUT_DIRECTORY = 'docs/screenshots';
// Fonts and images fade in with no event to wait for.
const SETTLE_DELAY_MS = 1_500;

test.use({
  serverEnvironment: { DESKMATES_ADMIN_TOKEN: ADMIN_TOKEN },
  deviceScaleFactor: 1.25,
  timezoneId: 'Europe/Berlin',
  permissions: ['notifications'],
});

test('captures the screenshots of the README', async ({ page, user }) => {
  const agentIds = await fillSampleAccount(page, user);
  const screenshots = [
    ['agents', '/', 'Bookkeeper', 'light'],
    ['chat', `/agents/${agentIds.assistant}`, 'Created reminder', 'light'],
    ['approval', `/agents/${agentIds.inbox}`, 'Needs your approval', 'light'],
    ['activity', '/activity', 'Renew the domain', 'dark'],
    ['image', `/agents/${agentIds.illustrator}`, 'Cost: 5 coins', 'dark'],
  ] as const;

  for (const [name, path, expectedText, colorScheme] of screenshots) {
    await page.emulateMedia({ colorScheme });
    await page.goto(path);
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  }
});
