import type { DailyUsagePublic } from '@/types/api.generated';

import { getButton, getField, getVisibleText, sendMessage } from './support/actions';
import { expect, test, type SignedInUser } from './support/fixtures';

async function fetchEntries(user: SignedInUser): Promise<DailyUsagePublic[]> {
  return (await (await user.api.get('/usage')).json()).entries;
}

test.describe('with no quota on the server key', () => {
  test.use({
    serverEnvironment: {
      DESKMATES_RATE_LIMITS_ENABLED: 'true',
      DESKMATES_DAILY_TOKEN_QUOTA_FREE: '0',
    },
  });

  test('a personal key is saved, tested and used', async ({ page, user, takeScreenshots }) => {
    const agent = await user.createAgent();
    await page.goto(`/agents/${agent.id}`);
    await sendMessage(page, 'Hello');
    await expect(getVisibleText(page, /used today’s allowance/)).toBeVisible();

    await page.goto('/settings');
    await getButton(page, 'Model key').click();
    await page.getByRole('tab', { name: 'Anthropic' }).click();
    await getField(page, 'API key').fill('invalid-secret-key-0000');
    await getButton(page, 'Save key').click();
    await expect(getVisibleText(page, /refused your key/)).toBeVisible();
    await takeScreenshots('model-key-form');

    await getField(page, 'API key').fill('personal-secret-key-1234');
    await getButton(page, 'Save key').click();
    await getButton(page, 'Model').click();
    await page.getByRole('radio', { name: 'scripted-small' }).click();
    await expect(getButton(page, 'Model')).toContainText('scripted-small');
    await getButton(page, 'Test key').click();
    await expect(getVisibleText(page, 'Your key works with scripted-small.')).toBeVisible();
    await takeScreenshots('model-key-saved');
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('secret-key');

    await page.goto(`/agents/${agent.id}`);
    await sendMessage(page, 'Hello again');
    await expect(getVisibleText(page, /not a real model/)).toBeVisible();
  });
});

test('token use is charted by day, and a daily limit is saved', async ({
  page,
  server,
  user,
  takeScreenshots,
}) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);
  for (const dayCount of [1, 2]) {
    await server.advanceClock(86_400);
    await sendMessage(page, 'Hello');
    await expect.poll(() => fetchEntries(user)).toHaveLength(dayCount);
    await expect(getButton(page, 'Send')).toBeVisible();
  }
  const data = { agentId: agent.id, title: 'Tasks', prompt: 'Show my tasks', rrule: 'FREQ=WEEKLY' };
  const routine = await (await user.api.post('/routines', { data })).json();
  await user.api.post(`/routines/${routine.id}/run`);
  await expect
    .poll(async () => (await fetchEntries(user)).at(-1)?.backgroundTokens)
    .toBeGreaterThan(0);

  await page.goto('/settings');
  await getButton(page, 'Usage').click();
  await expect(page.getByRole('img', { name: /: [1-9].* tokens/ })).toHaveCount(2);
  await expect(getVisibleText(page, 'Background work')).toBeVisible();
  await getButton(page, 'Daily limit').click();
  await page.getByRole('radio', { name: '100K tokens a day' }).click();
  await expect(getButton(page, 'Daily limit')).toContainText('100K');
  await takeScreenshots('usage');

  await page.goto(`/agents/${agent.id}/edit`);
  await expect(getButton(page, 'Daily limit')).toContainText('100K tokens a day');
  await getButton(page, 'Daily limit').scrollIntoViewIfNeeded();
  await takeScreenshots('agent-budget');
});
