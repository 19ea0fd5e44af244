import { getButton, getVisibleText, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';
import { fillThread } from './support/threads';

const TURN_COUNT = 30;

test.beforeEach(async ({ page, server, user }) => {
  const agent = await user.createAgent();
  const texts = Array.from({ length: TURN_COUNT }, (_, index) => `Question ${index + 1}`);
  await fillThread(server.url, user.token, agent.id, texts);
  await page.goto(`/agents/${agent.id}`);
  await expect(getVisibleText(page, `Question ${TURN_COUNT}`)).toBeInViewport();

  await page.getByTestId('thread-list').hover();
});

test('scrolling up loads the thread back to its first message', async ({ page }) => {
  await expect(async () => {
    await page.mouse.wheel(0, -1_000);
    await expect(getVisibleText(page, /^Question 1$/)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
});

test('sending from earlier in the thread returns to the end', async ({ page }) => {
  await page.mouse.wheel(0, -1_000);
  await expect(getVisibleText(page, `Question ${TURN_COUNT}`)).not.toBeInViewport();

  await sendMessage(page, 'add a task to send the invoice');

  await expect(getVisibleText(page, 'Created task')).toBeInViewport();
});

test('Jump to latest returns to the end and disappears', async ({ page }) => {
  await page.mouse.wheel(0, -1_000);

  await getButton(page, 'Jump to latest').click();

  await expect(getVisibleText(page, `Question ${TURN_COUNT}`)).toBeInViewport();
  await expect(getButton(page, 'Jump to latest')).toBeHidden();
});
