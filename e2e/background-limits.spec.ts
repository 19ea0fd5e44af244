import type { Page } from '@playwright/test';

import { getButton, getVisibleText, sendMessage } from './support/actions';
import type { DevServer } from './support/dev-server';
import { expect, test, type SignedInUser } from './support/fixtures';

const HOUR_SECONDS = 3_600;
const DAY_SECONDS = 86_400;

test.use({ permissions: ['notifications'], timezoneId: 'UTC' });

/** Moves the server to ten past `hour` tomorrow, and opens the chat of an agent with an hourly routine. */
async function startRoutine(
  page: Page,
  server: DevServer,
  user: SignedInUser,
  hour: number,
): Promise<string> {
  const secondsUntilMidnight = DAY_SECONDS - ((Date.now() / 1_000) % DAY_SECONDS);
  await server.advanceClock(secondsUntilMidnight + hour * HOUR_SECONDS + 600);
  const agent = await user.createAgent();
  const data = { agentId: agent.id, title: 'Tasks', prompt: 'Show my tasks', rrule: 'FREQ=HOURLY' };
  await user.api.post('/routines', { data });
  const registration = page.waitForResponse('**/devices/current');
  await page.goto(`/agents/${agent.id}`);
  await registration;
  return agent.id;
}

async function listPushKinds(server: DevServer): Promise<string[]> {
  const pushes: { data: { kind: string } }[] = await (
    await fetch(`${server.url}/dev/pushes`)
  ).json();
  return pushes.map(({ data }) => data.kind);
}

test('fault 16: at its daily limit an agent’s routine pauses with one notice', async ({
  page,
  server,
  user,
}) => {
  const agentId = await startRoutine(page, server, user, 8);
  await user.api.patch(`/agents/${agentId}`, { data: { dailyTokenLimit: 1 } });
  await sendMessage(page, 'Hello');
  await expect(getVisibleText(page, /not a real model/)).toBeVisible();
  await expect(getButton(page, 'Stop')).toBeHidden();

  await server.advanceClock(HOUR_SECONDS);
  await server.advanceClock(HOUR_SECONDS);

  await expect(getVisibleText(page, /^Daily token limit reached/)).toHaveCount(1);
  const { items } = await (await user.api.get('/routines')).json();
  expect(items[0].lastRunAt).toBeNull();
});

test('quiet hours hold a routine’s push until morning, and a reminder still rings', async ({
  page,
  server,
  user,
}) => {
  await startRoutine(page, server, user, 5);
  await user.api.patch('/me', { data: { quietHours: { start: '22:00', end: '06:30' } } });
  // A held push is dropped once its thread is read.
  await page.goto('/');
  await server.advanceClock(HOUR_SECONDS);
  await expect(getVisibleText(page, 'I checked in as scheduled')).toBeVisible();
  const { items } = await (await user.api.get('/routines')).json();
  const fireAt = new Date(Date.parse(items[0].lastRunAt) + 300_000).toISOString();
  await user.api.post('/reminders', { data: { text: 'Stretch', fireAt } });

  await server.advanceClock(600);
  await expect.poll(() => listPushKinds(server)).toContain('reminder');
  expect(await listPushKinds(server)).not.toContain('routine');
  await server.advanceClock(900);

  await expect.poll(() => listPushKinds(server)).toContain('routine');
});
