import { screen } from '@testing-library/react-native';

import { press, type TestApp } from '@/tests/support/test-app';

import { createStoreApp, STORE } from './store-app';

const WATCH_VIDEO = 'Watch video for coins';

function createRewardApp(): TestApp {
  const app = createStoreApp();
  app.server.onRequest('POST /rewards', () => ({ id: 'reward-1', state: 'pending' }));
  return app;
}

function setRemainingCount({ server }: TestApp, remainingCount: number): void {
  server.onRequest('GET /store', () => ({
    ...STORE,
    rewardOffer: { ...STORE.rewardOffer, remainingCount },
  }));
}

test('shows the coins and the remaining count after the callback credits a video', async () => {
  const app = createRewardApp();
  app.services.rewardedAds.load.mockResolvedValue({
    async show() {
      app.server.onRequest('GET /rewards/:id', () => ({ id: 'reward-1', state: 'credited' }));
      app.server.updateUser({ coinBalance: 23 });
      setRemainingCount(app, 4);
      return 'completed';
    },
  });
  await app.open('/store');

  await press(WATCH_VIDEO);

  expect(await screen.findByText('4 of 5 left today')).toBeOnTheScreen();
  expect(screen.getByText('23 coins')).toBeOnTheScreen();
  expect(app.services.rewardedAds.load).toHaveBeenCalledWith({
    userId: app.server.user.id,
    customData: 'reward-1',
  });
});

test('explains that a dismissed video earns nothing', async () => {
  const app = createRewardApp();
  app.services.rewardedAds.load.mockResolvedValue({ show: async () => 'dismissed' });
  await app.open('/store');

  await press(WATCH_VIDEO);

  expect(await screen.findByText('Watch the whole video to get coins.')).toBeOnTheScreen();
});

test('reports a video that does not load', async () => {
  await createRewardApp().open('/store');

  await press(WATCH_VIDEO);

  expect(await screen.findByText(/No video is available/)).toBeOnTheScreen();
});

test('disables videos at the daily limit', async () => {
  const app = createRewardApp();
  setRemainingCount(app, 0);

  await app.open('/store');

  expect(await screen.findByRole('button', { name: WATCH_VIDEO })).toBeDisabled();
});

test('lists debits and credits in the coin history', async () => {
  const app = createRewardApp();
  const entry = { refId: 'job-1', createdAt: '2027-01-08T12:00:00Z' };
  app.server.onRequest('GET /coins/ledger', () => ({
    items: [
      { ...entry, id: '2', reason: 'refund', delta: 5 },
      { ...entry, id: '1', reason: 'image', delta: -5 },
    ],
    nextCursor: null,
  }));
  await app.open('/store');

  await press('Coin history');

  expect(await screen.findByText('Refund')).toBeOnTheScreen();
  expect(screen.getByText('+5')).toBeOnTheScreen();
  expect(screen.getByText('−5')).toBeOnTheScreen();
});
