import { getButton, getField, getVisibleText, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 11: a denied microphone hides the button and Settings shows a hint', async ({
  page,
  user,
  takeScreenshots,
}) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);
  await expect(getButton(page, 'Dictate')).toBeVisible();
  await page.evaluate(() => localStorage.setItem('preview/permissions/dictation', 'denied'));

  await page.goto('/settings');
  await expect(getVisibleText(page, 'allow the microphone and speech recognition')).toBeVisible();
  await getButton(page, 'Default voice').scrollIntoViewIfNeeded();
  await takeScreenshots('settings-voice');
  await getButton(page, 'Back').click();
  await getButton(page, /^Otto/).click();

  await expect(getField(page, 'Message')).toBeVisible();
  await expect(getButton(page, 'Dictate')).toBeHidden();
});

test('holding the microphone dictates into the draft', async ({ page, user, takeScreenshots }) => {
  const expectedText = 'Remind me to call the plumber tomorrow at 9';
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);

  await getButton(page, 'Dictate').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toContainText(expectedText);
  await takeScreenshots('dictation');
  await page.mouse.up();

  await expect(getField(page, 'Message')).toHaveValue(expectedText);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the voice chosen in the agent form is saved', async ({ page, user, takeScreenshots }) => {
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}/edit`);

  await getButton(page, 'Voice').click();
  await takeScreenshots('voice-picker');
  await page.getByRole('radio').filter({ hasText: 'United States' }).first().click();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await user.api.get(`/agents/${agent.id}`)).json())
    .toMatchObject({ ttsVoice: expect.any(String) });
});

test('a place from an agent opens the sheet of map apps with its geo: URI', async ({
  page,
  context,
  user,
  takeScreenshots,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const agent = await user.createAgent();
  await page.goto(`/agents/${agent.id}`);
  await sendMessage(page, 'Walking directions to Union Square, San Francisco');
  await expect(getButton(page, /^Directions to Union Square.*On foot/)).toBeVisible();

  await sendMessage(page, 'Show Ferry Building at 37.7955, -122.3937 on the map');
  await expect(getVisibleText(page, 'Tap the card to open it')).toBeVisible();
  await takeScreenshots('chat-maps');
  await getButton(page, /^Ferry Building/).click();
  await takeScreenshots('map-apps');
  await getButton(page, 'Copy geo: link').click();

  await expect(getVisibleText(page, 'Link copied.')).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toBe('geo:37.7955,-122.3937?q=Ferry%20Building');
});
