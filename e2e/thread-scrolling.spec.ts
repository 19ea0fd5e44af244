import type { Locator, Page, WebSocketRoute } from '@playwright/test';

import { MESSAGE_PAGE_SIZE } from '@/constants/limits';
import { buildMessage } from '@/tests/support/builders';
import type { MessageDeltaEvent } from '@/types/api.generated';

import { getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

const LINE_COUNTS = [1, 7, 2, 12, 1, 4, 3];
const NEWEST_PAGE_START = MESSAGE_PAGE_SIZE + 1;

let releaseOlderPage: () => void;
let streamParagraphs: (count: number) => void;

function buildPage(agentId: string, firstSequence: number) {
  const items = Array.from({ length: MESSAGE_PAGE_SIZE }, (_, index) => {
    const sequence = firstSequence + index;
    const filler = ' Words that fill one line.'.repeat(LINE_COUNTS[index % LINE_COUNTS.length]!);
    const role = index % 2 === 0 ? 'user' : 'agent';
    return buildMessage({ agentId, sequence, role, text: `Row ${sequence}:${filler}` });
  });
  return { items: items.reverse(), nextCursor: firstSequence > 1 ? String(firstSequence) : null };
}

async function getTop(row: Locator): Promise<number> {
  return (await row.boundingBox())?.y ?? NaN;
}

async function scrollToTop(page: Page): Promise<void> {
  const list = page.getByTestId('thread-list');
  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_000);
    await expect(getButton(page, 'Earlier messages')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
}

// The test supplies the pages and the deltas, so that it decides when each one arrives.
test.beforeEach(async ({ page, user }) => {
  const { id: agentId } = await user.createAgent();
  const olderPageRelease = new Promise<void>((resolve) => (releaseOlderPage = resolve));
  await page.route(`**/agents/${agentId}/messages?*`, async (route) => {
    const isOlderPage = route.request().url().includes('cursor=');
    if (isOlderPage) await olderPageRelease;
    await route.fulfill({ json: buildPage(agentId, isOlderPage ? 1 : NEWEST_PAGE_START) });
  });

  let socket: WebSocketRoute;
  await page.routeWebSocket(/socket\.io/, (route) => {
    socket = route;
    route.connectToServer();
  });
  let sequence = 0;
  streamParagraphs = (count) => {
    for (const end = sequence + count; sequence < end; sequence += 1) {
      const text = `Paragraph ${sequence + 1}.\n\n`;
      const delta: MessageDeltaEvent = { agentId, messageId: 'reply', sequence, text };
      socket.send(`42${JSON.stringify(['message:delta', delta])}`);
    }
  };

  await page.goto('/');
  await getVisibleText(page, 'Otto').click();
  await expect(getVisibleText(page, `Row ${2 * MESSAGE_PAGE_SIZE}:`)).toBeInViewport();
  streamParagraphs(1);
  await expect(getVisibleText(page, 'Paragraph 1.')).toBeInViewport();
});

test('fault 30: at the bottom, the list follows a stream', async ({ page }) => {
  for (let paragraphCount = 4; paragraphCount <= 31; paragraphCount += 3) {
    streamParagraphs(3);

    await expect(getVisibleText(page, `Paragraph ${paragraphCount}.`)).toBeInViewport();
  }
});

test('fault 30: the visible row stays put when older rows load during a stream', async ({
  page,
  takeScreenshots,
}) => {
  await scrollToTop(page);
  await takeScreenshots('older-page');
  const visibleRow = getVisibleText(page, `Row ${NEWEST_PAGE_START + 1}:`);
  const expectedTop = await getTop(visibleRow);

  streamParagraphs(5);
  releaseOlderPage();
  await expect(getVisibleText(page, `Row ${NEWEST_PAGE_START}:`)).toBeAttached();
  streamParagraphs(5);
  // Rows can still move while the new ones are measured, and no event marks the end of that.
  await page.waitForTimeout(1_000);

  await expect.poll(async () => Math.abs((await getTop(visibleRow)) - expectedTop)).toBeLessThan(2);
  await expect(getButton(page, 'Earlier messages')).toBeHidden();
  await getButton(page, 'Jump to latest').click();
  await expect(getVisibleText(page, 'Paragraph 11.')).toBeInViewport();
});

test('fault 30: a stream does not move a reader who scrolled up', async ({ page }) => {
  await page.getByTestId('thread-list').evaluate((list) => list.scrollBy(0, -300));
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  const visibleRow = getVisibleText(page, `Row ${2 * MESSAGE_PAGE_SIZE - 4}:`);
  const expectedTop = await getTop(visibleRow);

  streamParagraphs(5);

  await expect(getVisibleText(page, 'Paragraph 6.')).toBeAttached();
  await expect(getVisibleText(page, 'Paragraph 6.')).not.toBeInViewport();
  expect(await getTop(visibleRow)).toBeCloseTo(expectedTop, 0);
});
