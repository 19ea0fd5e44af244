import { screen } from '@testing-library/react-native';

import { buildAgent } from '@/tests/support/builders';
import { applyChange, press, TestApp } from '@/tests/support/test-app';
import type { AgentPublic, UserPublic } from '@/types/api.generated';

/** Returns an app whose next chat open is allowed to show an ad. */
async function createAppWithAdDue(
  user: Partial<UserPublic> = {},
  kind: AgentPublic['kind'] = 'text',
) {
  const app = new TestApp(user);
  const agent = app.server.save('agents', buildAgent({ name: 'Otto', kind }));
  const showAd = jest.fn(async (): Promise<void> => undefined);
  app.services.interstitialAds.load.mockResolvedValue({ show: showAd });
  const adState = { lastInterstitialAt: null, chatOpensSinceAd: 2 };
  await app.services.keyValueStorage.setItem('preferences', JSON.stringify({ adState }));
  return { app, agent, showAd };
}

const queryChatHeader = () => screen.queryByRole('button', { name: 'Back' });

test('shows a due ad and opens the chat when it closes', async () => {
  const { app, showAd } = await createAppWithAdDue();
  let closeAd = (): void => undefined;
  showAd.mockReturnValue(new Promise((resolve) => (closeAd = resolve)));
  await app.open();

  await press(/^Otto/);
  expect(queryChatHeader()).toBeNull();
  await applyChange(closeAd);

  expect(queryChatHeader()).toBeOnTheScreen();
});

test('keeps the cap across a restart', async () => {
  const { app, showAd } = await createAppWithAdDue();
  await app.open();
  await press(/^Otto/);

  await app.launch();
  await press(/^Otto/);

  expect(showAd).toHaveBeenCalledTimes(1);
});

test.each([
  ['fails to load', () => Promise.reject(new Error('no fill'))],
  ['is still loading', () => new Promise<never>(() => undefined)],
  ['fails to show', async () => ({ show: () => Promise.reject(new Error('expired')) })],
])('opens the chat at once when the ad %s', async (_name, loadAd) => {
  const { app } = await createAppWithAdDue();
  app.services.interstitialAds.load.mockImplementation(loadAd);
  await app.open();

  await press(/^Otto/);

  expect(queryChatHeader()).toBeOnTheScreen();
});

test('loads no ad for a subscriber', async () => {
  const { app } = await createAppWithAdDue({ tier: 'starter' });
  await app.open();

  await press(/^Otto/);

  expect(app.services.interstitialAds.load).not.toHaveBeenCalled();
});

test.each(['image', 'guide'] as const)('shows no ad before an agent of kind %s', async (kind) => {
  const { app, showAd } = await createAppWithAdDue({}, kind);
  await app.open();

  await press(/^Otto/);

  expect(showAd).not.toHaveBeenCalled();
});

test('shows no ad when a link opens the chat', async () => {
  const { app, agent, showAd } = await createAppWithAdDue();

  await app.open(`/agents/${agent.id}`);

  expect(showAd).not.toHaveBeenCalled();
});
