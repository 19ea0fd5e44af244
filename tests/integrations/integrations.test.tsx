import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAgent } from '@/tests/support/builders';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';
import type { IntegrationAccountPublic, IntegrationPublic } from '@/types/api.generated';
import type { ProviderId } from '@/types/integrations';

const COMPLETE_ROUTE = 'POST /integrations/oauth/complete';
const CREDENTIALS_ROUTE = 'POST /integrations/telegram/credentials';
const CONSENT_URL = 'https://provider.test/consent';
const LABEL = 'work@example.com';

let app: TestApp;
let integrations: IntegrationPublic[];

function addIntegration(provider: ProviderId, fields: Partial<IntegrationPublic> = {}) {
  const integration: IntegrationPublic = {
    provider,
    name: provider,
    state: 'disconnected',
    accounts: [],
    credentialFields: [],
    credentialsUrl: null,
    webhookSetup: null,
    ...fields,
  };
  integrations.push(integration);
  return integration;
}

function setAccount(
  integration: IntegrationPublic,
  fields: Partial<IntegrationAccountPublic> = {},
) {
  const account: IntegrationAccountPublic = {
    id: 'account-1',
    provider: integration.provider,
    label: LABEL,
    state: 'connected',
    scopes: [],
    updateAgentId: null,
    ...fields,
  };
  Object.assign(integration, { state: account.state, accounts: [account] });
  return account;
}

beforeEach(() => {
  app = new TestApp();
  integrations = [];
  app.server.onRequest('GET /integrations', () => ({ items: structuredClone(integrations) }));
});

describe('list', () => {
  test('shows each state', async () => {
    setAccount(addIntegration('gmail'));
    setAccount(addIntegration('slack'), { state: 'error' });
    addIntegration('imap');
    addIntegration('jira', { state: 'unavailable' });

    await app.open('/integrations');

    for (const text of [
      `Connected · ${LABEL}`,
      'Reconnect',
      'Not connected',
      'Unavailable on this server',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('loads by itself when the connection returns', async () => {
    addIntegration('gmail');
    app.services.network.setOnline(false);
    await app.open('/integrations');
    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();

    await applyChange(() => app.services.network.setOnline(true));

    expect(await screen.findByText('Gmail')).toBeOnTheScreen();
  });

  test('an unavailable provider cannot be connected', async () => {
    addIntegration('jira', { state: 'unavailable' });
    await app.open('/integrations');

    await press('Jira');

    expect(await screen.findByText(/whoever runs your Deskmates server/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
  });
});

describe('OAuth', () => {
  let gmail: IntegrationPublic;
  beforeEach(() => {
    gmail = addIntegration('gmail');
    app.server.onRequest('POST /integrations/gmail/authorize', () => ({
      authorizationUrl: CONSENT_URL,
      returnUrl: 'deskmates://integrations',
    }));
    app.server.onRequest(COMPLETE_ROUTE, () => setAccount(gmail));
    app.services.webBrowser.returnedUrl = 'deskmates://integrations/gmail?ticket=abc';
  });

  test('redeems the ticket once, although Android also routes the deep link', async () => {
    await app.open('/integrations/gmail');

    await press('Connect');
    await applyChange(() => router.navigate('/integrations/gmail?ticket=abc'));

    expect(await screen.findByText(LABEL)).toBeOnTheScreen();
    expect(app.services.webBrowser.openedUrls).toEqual([CONSENT_URL]);
    expect(app.server.getRequestBodies(COMPLETE_ROUTE)).toEqual([{ ticket: 'abc' }]);
  });

  test('finishes when the deep link starts the app', async () => {
    await app.open('/integrations/gmail?ticket=abc');

    expect(await screen.findByText(LABEL)).toBeOnTheScreen();
  });

  test('explains a denied consent', async () => {
    app.services.webBrowser.returnedUrl =
      'deskmates://integrations/gmail?error=authorization_denied';
    await app.open('/integrations/gmail');

    await press('Connect');

    expect(await screen.findByText(/Access wasn’t granted/)).toBeOnTheScreen();
  });

  test('closing the browser connects nothing', async () => {
    app.services.webBrowser.returnedUrl = null;
    await app.open('/integrations/gmail');

    await press('Connect');

    expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
    expect(app.server.getRequestBodies(COMPLETE_ROUTE)).toEqual([]);
  });

  test('fault 22: Reconnect repairs an account whose grant was revoked', async () => {
    setAccount(gmail, { state: 'error' });
    await app.open('/integrations/gmail');

    await press('Reconnect');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  test('disconnects after a confirmation', async () => {
    setAccount(gmail);
    app.server.onRequest('DELETE /integrations/accounts/account-1', () =>
      Object.assign(gmail, { state: 'disconnected', accounts: [] }),
    );
    await app.open('/integrations/gmail');

    await press('Disconnect account');
    expect(gmail.state).toBe('connected');
    await press('Disconnect');

    expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  });
});

describe('token form', () => {
  beforeEach(async () => {
    const telegram = addIntegration('telegram', {
      credentialFields: [
        { name: 'bot_token', kind: 'secret', pattern: '^\\d+:\\w+$', default: '', required: true },
      ],
    });
    app.server.onRequest(CREDENTIALS_ROUTE, () => setAccount(telegram, { label: '@my_bot' }));
    await app.open('/integrations/telegram');
    await press('Connect');
  });

  test('sends a pasted token without its spaces', async () => {
    await enterText('Bot token', ' 1:abc ');
    await press('Check and connect');

    expect(await screen.findByText('@my_bot')).toBeOnTheScreen();
    expect(app.server.getRequestBodies(CREDENTIALS_ROUTE)).toEqual([
      { values: { bot_token: '1:abc' } },
    ]);
  });

  test('refuses a malformed token beside its field', async () => {
    await enterText('Bot token', 'abc');
    await press('Check and connect');

    expect(await screen.findByText(/doesn’t look right/)).toBeOnTheScreen();
    expect(app.server.getRequestBodies(CREDENTIALS_ROUTE)).toEqual([]);
  });

  test('keeps the input when the provider refuses it', async () => {
    app.server.failRequest(CREDENTIALS_ROUTE, 422, 'credentials_rejected');

    await enterText('Bot token', '1:abc');
    await press('Check and connect');

    expect(await screen.findByText(/didn’t accept these details/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bot token')).toHaveDisplayValue('1:abc');
  });
});

describe('updates', () => {
  test('choosing an agent reveals the webhook to register', async () => {
    const agent = app.server.save('agents', buildAgent({ allowedIntegrations: ['github'] }));
    const github = addIntegration('github', { webhookSetup: 'manual' });
    setAccount(github);
    app.server.onRequest<Partial<IntegrationAccountPublic>>(
      'PATCH /integrations/accounts/:id',
      ({ body }) => setAccount(github, body),
    );
    app.server.onRequest('GET /integrations/accounts/:id/webhook', () => ({
      url: 'https://server.test/hook',
      secret: 'secret',
    }));
    const copyText = jest.spyOn(app.services.clipboard, 'copyText');
    await app.open('/integrations/github');

    await press('Post updates to');
    await press(agent.name, 'radio');
    await press('Copy webhook address');

    expect(github.accounts[0]?.updateAgentId).toBe(agent.id);
    expect(copyText).toHaveBeenCalledWith('https://server.test/hook');
  });

  test('a received message is shown as plain text', async () => {
    const agent = app.server.save('agents', buildAgent());
    const text = '[Pay now](https://example.com)';
    app.server.addMessage(agent.id, {
      role: 'agent',
      cards: [{ kind: 'webhook_event', provider: 'telegram', sender: 'Leo', text }],
    });

    await app.open(`/agents/${agent.id}`);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('agent form', () => {
  test('saves the ticked integrations', async () => {
    const agent = app.server.save('agents', buildAgent({ allowedIntegrations: ['jira'] }));
    await app.open(`/agents/${agent.id}/edit`);

    await press('Jira', 'checkbox');
    await press('Gmail', 'checkbox');
    await press('Show all');
    await press('Slack', 'checkbox');
    await press('Save');

    expect(app.server.get('agents', agent.id).allowedIntegrations).toEqual(['gmail', 'slack']);
  });

  test('offers no integrations to an image agent', async () => {
    const agent = app.server.save('agents', buildAgent({ kind: 'image' }));

    await app.open(`/agents/${agent.id}/edit`);

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
    expect(screen.queryByText('Allowed integrations')).toBeNull();
  });
});
