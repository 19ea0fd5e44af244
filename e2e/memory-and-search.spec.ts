import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton, getField, getVisibleText, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';
import { fillThread } from './support/threads';

async function runTurn(page: Page, text: string, expectedText: string): Promise<void> {
  await sendMessage(page, text);
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await expect(getButton(page, 'Stop')).toBeHidden();
}

test('a remembered fact is edited, and outlives a cleared thread', async ({
  page,
  user,
  takeScreenshots,
}) => {
  const agent = await user.createAgent();
  await user.api.post('/memories', { data: { text: 'I invoice in euros' } });
  await page.goto(`/agents/${agent.id}`);
  await runTurn(page, 'Remember that my day rate is 600', 'Saved to memory');
  await takeScreenshots('memory-chip');

  await getButton(page, 'My day rate is 600').click();
  await takeScreenshots('memory');
  await getButton(page, /Saved by Otto/).click();
  await getField(page, 'What to remember').fill('My day rate is 650');
  await takeScreenshots('memory-form');
  const edit = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await getButton(page, 'Save').click();
  await edit;

  await user.api.delete(`/agents/${agent.id}/messages`);
  await page.goto(`/agents/${agent.id}`);
  await runTurn(page, 'What do you know about me?', 'My day rate is 650');
});

test('a search result opens the thread at an old message', async ({
  page,
  server,
  user,
  takeScreenshots,
}) => {
  const agent = await user.createAgent();
  const texts = Array.from({ length: 60 }, (_, index) => `Question ${index}`);
  texts[25] = 'The Café Müller invoice is still open';
  await fillThread(server.url, user.token, agent.id, texts);
  await user.api.post('/notes', { data: { title: 'Clients', body: 'Cafe Muller pays late' } });
  await user.api.post('/tasks', { data: { title: 'Design the café menu' } });
  await page.goto('/');
  await getButton(page, 'Search').click();
  await takeScreenshots('search-start');

  await getField(page, 'Search everything').fill('"CAFE');
  await expect(getButton(page, /^Note, Clients, Cafe Muller/)).toBeVisible();
  await takeScreenshots('search');
  await getButton(page, /^You to Otto/).click();

  await expect(page.getByTestId('thread-window').getByText(texts[25])).toBeInViewport();
  await takeScreenshots('search-message');
  await page.getByTestId('thread-window').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_000);
    await expect(getVisibleText(page, 'Question 0')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await getButton(page, /latest/).click();
  await expect(getVisibleText(page, 'Question 59')).toBeInViewport();
});

test('a task that an agent deleted returns with Undo in History', async ({
  page,
  user,
  takeScreenshots,
}) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);
  await runTurn(page, 'Add a task to send the invoice', 'Created task');
  await runTurn(page, 'Delete the invoice task', 'Deleted task');
  await page.goto('/history');

  await getButton(page, 'Undo').first().click();

  await expect(getVisibleText(page, 'Undone')).toBeVisible();
  await takeScreenshots('history');
  await getButton(page, /^Created task/).click();
  await takeScreenshots('history-action');
  await getButton(page, 'Open task').click();
  await expect(page.getByRole('textbox').first()).toHaveValue('Send the invoice');
});

test('Settings exports a ZIP', async ({ page, user: _user, takeScreenshots }) => {
  await page.goto('/settings');
  await getButton(page, 'Export your data').click();
  const download = page.waitForEvent('download');

  await getButton(page, 'Create export').click();

  const content = readFileSync(await (await download).path(), 'latin1');
  expect(content).toMatch(/^PK.*records\/tasks\.json.*manifest\.json/s);
  await takeScreenshots('export');
});

test('an agent from a template runs a suggested request', async ({
  page,
  user: _user,
  takeScreenshots,
}) => {
  await page.goto('/agents/new');
  await page.getByRole('radio', { name: 'Personal assistant' }).click();
  await takeScreenshots('templates');
  await getButton(page, 'Create agent').click();
  await expect(getVisibleText(page, 'Personal assistant is ready')).toBeVisible();
  await takeScreenshots('suggestions');

  await getButton(page, /^Remind me to book the dentist/).click();
  await getButton(page, 'Send').click();

  await expect(getVisibleText(page, /I'll remind you/)).toBeVisible();
});
