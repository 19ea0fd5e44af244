import { screen } from '@testing-library/react-native';

import { buildAgent } from '@/tests/support/builders';
import { applyChange, press } from '@/tests/support/test-app';

import { acceptReceipts, createStoreApp, STORE } from './store-app';

const BUY_PACK = 'Buy 50 coins for $1.99';

test('adds a coin pack once the server accepts its receipt', async () => {
  const app = createStoreApp();
  await app.open('/store');

  await press(BUY_PACK);

  expect(await screen.findByText('Added 50 coins')).toBeOnTheScreen();
  expect(screen.getByText('70 coins')).toBeOnTheScreen();
  expect(app.server.getRequestBodies('POST /purchases')).toEqual([{ receipt: 'receipt:coins_50' }]);
});

test('sends nothing for a cancelled purchase', async () => {
  const app = createStoreApp();
  app.services.billing.purchase.mockResolvedValue({ status: 'cancelled' });
  await app.open('/store');

  await press(BUY_PACK);

  expect(screen.getByRole('button', { name: BUY_PACK })).toBeEnabled();
  expect(app.server.getRequestBodies('POST /purchases')).toEqual([]);
});

test('reports a failed payment', async () => {
  const app = createStoreApp();
  app.services.billing.purchase.mockRejectedValue(new Error('declined'));
  await app.open('/store');

  await press(BUY_PACK);

  expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
});

test('keeps a purchase made while the server is unreachable and delivers it after a restart', async () => {
  const app = createStoreApp();
  app.services.billing.purchase.mockImplementation(async () => {
    app.server.setReachable(false);
    return { status: 'purchased', receipt: 'receipt:coins_50' };
  });
  await app.open('/store');
  await press(BUY_PACK);
  expect(await screen.findByText(/Your purchase is saved/)).toBeOnTheScreen();

  app.server.setReachable(true);
  await app.launch('/store');

  expect(await screen.findByText('70 coins')).toBeOnTheScreen();
});

test('retries a receipt after a server error', async () => {
  const app = createStoreApp();
  app.server.failRequest('POST /purchases', 500, 'internal_error');
  await app.open('/store');
  await press(BUY_PACK);

  acceptReceipts(app);
  await app.launch('/store');

  expect(await screen.findByText('70 coins')).toBeOnTheScreen();
});

test('says why the server rejected a receipt', async () => {
  const app = createStoreApp();
  app.server.failRequest('POST /purchases', 422, 'receipt_owner_mismatch');
  await app.open('/store');

  await press(BUY_PACK);

  expect(await screen.findByText(/belongs to another account/)).toBeOnTheScreen();
  expect(screen.queryByText('Added 50 coins')).toBeNull();
});

test('restores a subscription', async () => {
  const app = createStoreApp();
  app.services.billing.restore.mockResolvedValue(['receipt:pro_monthly']);
  await app.open('/store?tab=plans');

  await press('Restore purchases');

  expect(await screen.findByText('Your purchases are restored')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Pro plan' })).toBeOnTheScreen();
});

test('delivers a renewal that arrives outside the store', async () => {
  const app = createStoreApp();
  await app.open();

  await applyChange(() => app.services.billing.emitReceipt('receipt:plus_monthly'));

  expect(app.services.billing.setUser).toHaveBeenCalledWith(app.server.user.id);
  expect(app.server.user.tier).toBe('plus');
});

test('disables purchases and videos while offline', async () => {
  const app = createStoreApp();
  await app.open('/store');
  await screen.findByRole('button', { name: BUY_PACK });

  await applyChange(() => app.services.network.setOnline(false));

  for (const name of [BUY_PACK, 'Watch video for coins', 'Restore purchases']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  await press('Plans', 'tab');
  expect(screen.getByRole('button', { name: 'Subscribe to Starter' })).toBeDisabled();
});

test.each(['device', 'server'])('offers nothing when the %s has no billing', async (side) => {
  const app = createStoreApp();
  if (side === 'device') app.services.billing.getProducts.mockResolvedValue([]);
  else app.server.onRequest('GET /store', () => ({ ...STORE, isBillingAvailable: false }));

  await app.open('/store');

  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_PACK })).toBeNull();
});

test('opens the paywall at the limit and continues to the agent form after subscribing', async () => {
  const app = createStoreApp();
  app.server.save('agents', buildAgent());
  await app.open();

  await press('New agent');
  await press(/^Plus/, 'radio');
  await press('Subscribe to Plus');

  expect(await screen.findByRole('button', { name: 'Create agent' })).toBeOnTheScreen();
  expect(app.server.user.tier).toBe('plus');
});

test('warns before a downgrade that makes agents read-only', async () => {
  const app = createStoreApp({ tier: 'plus', agentLimit: 15 });
  for (let index = 0; index < 7; index += 1) app.server.save('agents', buildAgent());
  await app.open('/store?tab=plans');

  await press(/^Starter/, 'radio');

  expect(screen.getByText(/your 2 newest agents are read-only/)).toBeOnTheScreen();
});
