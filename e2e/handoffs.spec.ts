import { getButton, getField, getVisibleText, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';
import { ADMIN_HEADERS, ADMIN_TOKEN } from './support/sample-account';

test.use({ serverEnvironment: { DESKMATES_ADMIN_TOKEN: ADMIN_TOKEN } });

test.beforeEach(async ({ page, user }) => {
  await user.api.patch(`/admin/users/${user.id}`, {
    data: { tier: 'starter' },
    headers: ADMIN_HEADERS,
  });
  const agent = await user.createAgent();
  await user.createAgent({ name: 'Mia', icon: '🦊' });
  await user.createAgent({ name: 'Iris', icon: '🎨', kind: 'image' });
  await page.goto(`/agents/${agent.id}`);
});

test('acceptance check 7: a handoff back to the asking agent is rejected with a tool message', async ({
  page,
  user,
  takeScreenshots,
}) => {
  await sendMessage(page, 'Ask Mia to ask Otto to book the venue');
  await expect(getVisibleText(page, /Mia says/)).toBeVisible();
  await takeScreenshots('handoff');

  await getButton(page, 'Asked Mia, Finished').click();

  await expect(getButton(page, 'Failed: Ask another agent')).toBeVisible();
  await expect(getVisibleText(page, /can’t be handed back/)).toBeVisible();
  await takeScreenshots('handoff-cycle');
  expect((await (await user.api.get('/jobs')).json()).items).toHaveLength(1);
});

test('the result of an async handoff is posted to the asking thread', async ({
  page,
  takeScreenshots,
}) => {
  await sendMessage(page, 'In the background, ask Mia to add a task to book the venue');

  await expect(getButton(page, 'Result from Mia')).toBeVisible();
  await expect(getVisibleText(page, /on your task list/)).toBeVisible();
  await takeScreenshots('handoff-result');
});

test('an image handoff waits under "Needs you" with its price, and runs as edited', async ({
  page,
  user,
  takeScreenshots,
}) => {
  await sendMessage(page, 'Ask Iris to draw a red fox');
  await expect(getVisibleText(page, /^5 coins$/)).toBeVisible();
  await takeScreenshots('approval');

  await page.goto('/activity');
  await expect(getVisibleText(page, 'Needs you')).toBeVisible();
  await takeScreenshots('needs-you');
  await getButton(page, 'Ask another agent').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Request').fill('draw a grey wolf');
  await takeScreenshots('approval-edit');
  await getButton(page, 'Approve this version').click();

  await expect(getVisibleText(page, 'Approved and done')).toBeVisible();
  await getButton(page, 'Open chat').click();
  await expect(getButton(page, 'Asked Iris, Finished')).toBeVisible();
  await takeScreenshots('approval-done');
  expect((await (await user.api.get('/jobs')).json()).items[0].title).toBe('draw a grey wolf');
});
