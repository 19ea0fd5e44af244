import { getButton, getField, getVisibleText, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';
import { connectProvider } from './support/sample-account';

test('acceptance check 12: a disconnected integration must be connected', async ({
  page,
  user,
  takeScreenshots,
}) => {
  const agent = await user.createAgent({ allowedIntegrations: ['google_calendar'] });
  await page.goto(`/agents/${agent.id}`);

  await sendMessage(page, 'Put yoga on my calendar tomorrow at 6pm');
  await expect(getVisibleText(page, 'Google Calendar must be connected')).toBeVisible();
  await takeScreenshots('integration-disconnected');
  await getButton(page, 'Open Integrations').click();
  await connectProvider(page, 'Google Calendar');
  await takeScreenshots('integration-provider');
  await getButton(page, 'Back').click();
  await takeScreenshots('integrations');

  await page.goto(`/agents/${agent.id}`);
  await sendMessage(page, 'Put yoga on my calendar tomorrow at 6pm');
  await expect(getVisibleText(page, 'Created event')).toBeVisible();
});

test('acceptance check 12: an integration must be allowed, and then mail waits for approval', async ({
  page,
  user,
  takeScreenshots,
}) => {
  const agent = await user.createAgent();
  await page.goto('/integrations');
  await connectProvider(page, 'Gmail');
  await page.goto(`/agents/${agent.id}`);

  await sendMessage(page, 'Summarise my unread mail');
  await expect(getVisibleText(page, 'Gmail must be allowed')).toBeVisible();
  await getButton(page, 'Edit this agent').click();
  await page.getByRole('checkbox', { name: 'Gmail' }).check();
  await takeScreenshots('integration-checkboxes');
  await getButton(page, 'Save').click();

  await sendMessage(page, 'Reply to Maya: Friday works');
  await expect(getVisibleText(page, 'maya@example.com')).toBeVisible();
  await takeScreenshots('integration-approval');
  await getButton(page, /^Approve/).click();
  await expect(getVisibleText(page, 'Sent mail').first()).toBeVisible();
});

test('connects with a token form', async ({ page, user, takeScreenshots }) => {
  await user.createAgent({ allowedIntegrations: ['telegram'] });
  await page.goto('/integrations/imap/connect');
  await expect(getField(page, 'IMAP port')).toHaveValue('993');
  await takeScreenshots('integration-form');
  await page.goto('/integrations/telegram');
  await expect(getButton(page, 'Connect')).toBeVisible();
  await takeScreenshots('integration-empty');

  await getButton(page, 'Connect').click();
  await getField(page, 'Bot token').fill('100:demo');
  await getButton(page, 'Check and connect').click();

  await expect(getButton(page, 'Post updates to')).toBeVisible();
});
