import { screen } from '@testing-library/react-native';

import { press, TestApp } from '@/tests/support/test-app';
import type { ServerStatus } from '@/types/api.generated';

const STATUS: ServerStatus = {
  version: '0.1.0',
  checks: [
    { name: 'text_model', group: 'models', state: 'configured', details: ['model-1'] },
    { name: 'future_check', group: 'models', state: 'missing', details: [] },
  ],
};

test('lists each check, including one that the app has no text for', async () => {
  const app = new TestApp();
  app.server.onRequest('GET /status', () => STATUS);
  await app.open('/settings');

  await press('Operator status');

  for (const text of ['Text model', 'Ready · model-1', 'future_check', 'Not set up']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('loads the status again after a failure', async () => {
  const app = new TestApp();
  app.server.failRequest('GET /status', 500, 'internal_error');
  await app.open('/settings/status');
  await screen.findByText('Couldn’t load this');
  app.server.onRequest('GET /status', () => STATUS);

  await press('Try again');

  expect(await screen.findByText('Text model')).toBeOnTheScreen();
});
