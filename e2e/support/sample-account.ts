import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';

import { getButton, getVisibleText, sendMessage } from './actions';
import { expect, type SignedInUser } from './fixtures';

export const ADMIN_TOKEN = 'admin-token-with-at-least-32-characters';
export const ADMIN_HEADERS = { Authorization: `Bearer ${ADMIN_TOKEN}` };

export type SampleAgentIds = Record<'assistant' | 'inbox' | 'bookkeeper' | 'illustrator', string>;

/** Starts on the Integrations screen and ends on the provider's. */
export async function connectProvider(page: Page, name: string): Promise<void> {
  await getButton(page, name).click();
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, 'Connect').click();
  await getButton(await popupPromise, 'Allow as demo@example.com').click({ noWaitAfter: true });
  await expect(getButton(page, 'Disconnect account')).toBeVisible();
}

async function completeTurn(page: Page, request: string, expectedText: string): Promise<void> {
  await sendMessage(page, request);
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await expect(getButton(page, 'Stop')).toBeHidden();
}

async function createRecords({ api, timezone }: SignedInUser): Promise<void> {
  const today = toZonedTime(new Date(), timezone);
  const tasks = [
    { title: 'Send the logo drafts to Maya', dayOffset: 0 },
    { title: 'Invoice Northwind', dayOffset: 2 },
    { title: 'Renew the domain', dayOffset: 6 },
    { title: 'Book the train', dayOffset: 0, done: true },
  ];
  for (const { dayOffset, ...fields } of tasks) {
    const date = format(addDays(today, dayOffset), 'yyyy-MM-dd');
    await api.post('/tasks', {
      data: { ...fields, due: fromZonedTime(`${date}T23:59`, timezone) },
    });
  }
  await api.post('/notes', {
    data: { title: 'Kick-off with Maya', body: 'Three drafts by Friday.' },
  });
}

/** Fills the account with one of each kind of record. The server needs `ADMIN_TOKEN`. */
export async function fillSampleAccount(page: Page, user: SignedInUser): Promise<SampleAgentIds> {
  await user.api.patch(`/admin/users/${user.id}`, {
    data: { tier: 'starter' },
    headers: ADMIN_HEADERS,
  });
  const agentIds = {
    assistant: (await user.createAgent({ name: 'Assistant', icon: '💼' })).id,
    inbox: (await user.createAgent({ name: 'Inbox', icon: '📬', allowedIntegrations: ['gmail'] }))
      .id,
    bookkeeper: (await user.createAgent({ name: 'Bookkeeper', icon: '🧾' })).id,
    illustrator: (await user.createAgent({ name: 'Illustrator', icon: '🎨', kind: 'image' })).id,
  };
  await createRecords(user);
  await user.api.post('/images', {
    data: {
      agentId: agentIds.illustrator,
      prompt: 'Mountain ridges at sunset',
      aspectRatio: 'landscape',
      expectedPrice: 5,
    },
  });

  await page.goto(`/agents/${agentIds.bookkeeper}`);
  await completeTurn(page, 'Remember that my day rate is 600', "I'll remember that.");
  await completeTurn(page, 'Make a budget spreadsheet', 'Here is the spreadsheet.');
  await page.goto(`/agents/${agentIds.assistant}`);
  await completeTurn(page, 'Every morning at 8, summarise my day', "I'll first check in");
  await completeTurn(page, 'Remind me to call the plumber tomorrow at 9', "I'll remind you");
  await page.goto('/integrations');
  await connectProvider(page, 'Gmail');
  await page.goto(`/agents/${agentIds.inbox}`);
  await completeTurn(page, 'Reply to Maya: Friday works for me.', 'Needs your approval');
  return agentIds;
}
