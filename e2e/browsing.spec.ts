import { getButton, getVisibleText, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';

const CHECK_INTERVAL_SECONDS = 15 * 60;
const BROWSE_TIMEOUT_MS = 90_000;

test.beforeEach(async ({ page, user }) => {
  await page.goto(`/agents/${(await user.createAgent()).id}`);
});

test('acceptance check 8: monitoring a site that is not allowed is refused and creates no job', async ({
  page,
  user,
  takeScreenshots,
}) => {
  const { url } = await (await user.api.get('/dev/shop')).json();

  await sendMessage(page, `Monitor ${url.replace('127.0.0.1', 'localhost')}`);

  await expect(getVisibleText(page, /^Site not allowed by operator$/)).toBeVisible();
  await takeScreenshots('browsing-refused');
  expect((await (await user.api.get('/jobs')).json()).items).toEqual([]);
});

test('a monitor reports a price drop with the old and the new price', async ({
  page,
  request,
  server,
  user,
  takeScreenshots,
}) => {
  const { url } = await (await user.api.get('/dev/shop')).json();
  await sendMessage(page, 'Watch the sample shop and tell me when the price drops below 35');
  await expect
    .poll(async () => (await (await user.api.get('/jobs')).json()).items[0]?.summary)
    .toBe('Last seen: $40');

  await request.post(`${url}/price`, { form: { price: '32' } });
  await server.advanceClock(CHECK_INTERVAL_SECONDS);

  await expect(getVisibleText(page, /^\$40 → \$32$/)).toBeVisible();
  await takeScreenshots('monitor-update');
  await page.goto('/activity?tab=jobs');
  await expect(getVisibleText(page, /^Last check/)).toBeVisible();
  await expect(getVisibleText(page, /^Next check/)).toBeVisible();
});

test('a browse job submits a form only after its values are approved', async ({
  page,
  user,
  takeScreenshots,
}) => {
  test.slow();
  const listOrders = async (): Promise<unknown> =>
    (await (await user.api.get('/dev/shop')).json()).orders;

  await sendMessage(page, 'Order a red kettle from the sample shop for Sam Lee');
  await expect(getVisibleText(page, /name: Sam Lee/)).toBeVisible({ timeout: BROWSE_TIMEOUT_MS });
  await takeScreenshots('browse-approval');
  expect(await listOrders()).toEqual([]);

  await getButton(page, 'Approve').click();

  await expect(getVisibleText(page, /^Order 1 confirmed$/)).toBeVisible({
    timeout: BROWSE_TIMEOUT_MS,
  });
  await takeScreenshots('browse-result');
  expect(await listOrders()).toEqual([{ name: 'Sam Lee', colour: 'Red' }]);
});
