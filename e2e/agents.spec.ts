import { getButton, getField, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

test('renames an agent', async ({ page, user, takeScreenshots }) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);

  await getButton(page, 'Edit agent').click();
  await getField(page, 'Name').fill('Mika');
  await takeScreenshots('agent-edit');
  await getButton(page, 'Save').click();

  await expect(page.getByPlaceholder('Message Mika')).toBeVisible();
});

test('restores an archived agent to the grid', async ({ page, user, takeScreenshots }) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}/edit`);
  await getButton(page, 'Archive agent').click();
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Archived agents').click();
  await takeScreenshots('archived');

  await getButton(page, 'Restore').click();
  await expect(getVisibleText(page, 'No archived agents')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, agent.name)).toBeVisible();
});
