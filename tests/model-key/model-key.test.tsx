import { screen } from '@testing-library/react-native';

import { enterText, press, TestApp } from '@/tests/support/test-app';
import type { ModelKeyPublic, ModelKeyStatus } from '@/types/api.generated';

const API_KEY = 'personal-secret-key-1234';
const SAVED_KEY: ModelKeyPublic = { provider: 'anthropic', model: 'large', maskedKey: '••••1234' };
const STATUS: ModelKeyStatus = {
  key: null,
  providers: ['openai', 'anthropic'],
  hasServerKey: true,
};

let app: TestApp;
beforeEach(() => {
  app = new TestApp();
  app.server.onRequest('PUT /me/model-key', () => ({ ...STATUS, key: SAVED_KEY }));
});

async function openKeyScreen(status: Partial<ModelKeyStatus> = {}): Promise<void> {
  app.server.onRequest('GET /me/model-key', () => ({ ...STATUS, ...status }));
  await app.open('/settings/model-key');
}

async function submitKey(apiKey: string): Promise<void> {
  await enterText('API key', apiKey);
  await press('Save key');
}

test('sends a pasted key once and shows it masked', async () => {
  await openKeyScreen();

  await press('Anthropic', 'tab');
  await submitKey(` ${API_KEY}\n`);

  expect(await screen.findByText('••••1234')).toBeOnTheScreen();
  expect(app.server.getRequestBodies('PUT /me/model-key')).toEqual([
    { provider: 'anthropic', apiKey: API_KEY },
  ]);
});

test('writes the key to no device storage', async () => {
  await openKeyScreen();

  await submitKey(API_KEY);
  await screen.findByText('••••1234');

  const { keyValueStorage, secureStorage } = app.services;
  expect(JSON.stringify([...keyValueStorage.values, ...secureStorage.values])).not.toContain(
    API_KEY,
  );
});

test('keeps a refused key in the field and says why', async () => {
  app.server.failRequest('PUT /me/model-key', 422, 'personal_key_rejected');
  await openKeyScreen();

  await submitKey(API_KEY);

  expect(await screen.findByText(/refused your key/)).toBeOnTheScreen();
  expect(screen.getByLabelText('API key')).toHaveDisplayValue(API_KEY);
});

test('does not send an incomplete key', async () => {
  await openKeyScreen();

  await submitKey('sk-123');

  expect(await screen.findByText(/doesn’t look like a whole key/)).toBeOnTheScreen();
  expect(app.server.getRequestBodies('PUT /me/model-key')).toEqual([]);
});

test('changes to a model that the provider lists', async () => {
  app.server.onRequest('GET /me/model-key/models', () => ({
    items: [{ id: 'small', name: 'Small model' }],
  }));
  app.server.onRequest<{ model: string }>('PATCH /me/model-key', ({ body }) => ({
    ...STATUS,
    key: { ...SAVED_KEY, ...body },
  }));
  await openKeyScreen({ key: SAVED_KEY });

  await press('Model');
  await press('Small model', 'radio');

  expect(await screen.findByText('small')).toBeOnTheScreen();
});

test('shows why the test of a key failed', async () => {
  app.server.failRequest('POST /me/model-key/test', 422, 'personal_key_out_of_credit');
  await openKeyScreen({ key: SAVED_KEY });

  await press('Test key');

  expect(await screen.findByText(/out of credit/)).toBeOnTheScreen();
});

test('warns before removing the only key', async () => {
  app.server.onRequest('DELETE /me/model-key', () => undefined);
  await openKeyScreen({ key: SAVED_KEY, hasServerKey: false });

  await press('Remove key');
  expect(await screen.findByText(/stop answering/)).toBeOnTheScreen();
  await press('Remove');

  expect(await screen.findByLabelText('API key')).toBeOnTheScreen();
});

test('says when the server accepts no personal keys', async () => {
  await openKeyScreen({ providers: [] });

  expect(await screen.findByText('Personal keys are turned off')).toBeOnTheScreen();
});
