import { addDays, format } from 'date-fns';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';

import { getButton, getField, getVisibleText, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';

const REQUEST = 'remind me to call the plumber tomorrow at 9';

test('acceptance check 4: a reminder asked for in chat appears under Activity at the right time', async ({
  page,
  user,
  takeScreenshots,
}) => {
  await page.goto('/');
  await getButton(page, 'Create your first agent').click();
  await getField(page, 'Name').fill('Otto');
  await takeScreenshots('agent-form');
  await getButton(page, 'Create agent').click();
  await expect(getField(page, 'Message')).toBeVisible();
  await takeScreenshots('chat-empty');

  const tomorrow = addDays(toZonedTime(new Date(), user.timezone), 1);
  const expectedTime = fromZonedTime(`${format(tomorrow, 'yyyy-MM-dd')}T09:00`, user.timezone);
  await sendMessage(page, REQUEST);
  await expect(getButton(page, 'Created reminder')).toBeVisible();
  await expect(getButton(page, 'Stop')).toBeHidden();
  await takeScreenshots('chat');

  await getButton(page, 'Back').click();
  await takeScreenshots('grid');
  await getButton(page, 'Activity').click();
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await expect(getVisibleText(page, /call the plumber/i)).toBeVisible();
  await expect(getVisibleText(page, format(tomorrow, 'EEE, MMM d'))).toContainText('9:00 AM');
  await takeScreenshots('reminders');
  const { items } = await (await user.api.get('/reminders')).json();
  expect(Date.parse(items[0].fireAt)).toBe(expectedTime.getTime());
});

test('the thread and its reminder survive a server restart', async ({ page, server, user }) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);
  await sendMessage(page, REQUEST);
  await expect(getButton(page, 'Created reminder')).toBeVisible();

  await server.stop();
  await server.start();
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('cache/')) localStorage.removeItem(key);
  });
  await page.reload();

  await getButton(page, /^call the plumber/i).click();
  await expect(getButton(page, /^delete call the plumber/i)).toBeVisible();
});

test('a message written while the server is down is answered when it returns', async ({
  page,
  server,
  user,
  takeScreenshots,
}) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);
  await expect(getField(page, 'Message')).toBeVisible();
  await server.stop();

  await sendMessage(page, REQUEST);
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await expect(getVisibleText(page, 'Can’t reach the server.')).toBeVisible();
  await takeScreenshots('chat-unreachable');
  await server.start();

  await expect(getButton(page, 'Created reminder')).toHaveCount(1);
});
