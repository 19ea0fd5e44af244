import type { Account } from '@/services/account/account';
import type { ResponseBody } from '@/types/api';
import type {
  AuthorizationResponse,
  IntegrationAccountPublic,
  IntegrationPublic,
  WebhookEndpoint,
} from '@/types/api.generated';
import type { ProviderId } from '@/types/integrations';

export const INTEGRATIONS_QUERY_KEY = ['integrations'];

// Connecting waits for the provider, and for two mail servers in the case of IMAP.
const CONNECT_OPTIONS = { timeout: 60_000 };

/** Reloads the list after `request`, also a failed one, which the server may still have applied. */
async function sendChange<Result>(
  account: Account,
  request: Promise<{ data: Result }>,
): Promise<Result> {
  try {
    return (await request).data;
  } finally {
    await account.queryClient.invalidateQueries({ queryKey: INTEGRATIONS_QUERY_KEY });
  }
}

export async function fetchIntegrations(account: Account): Promise<IntegrationPublic[]> {
  const { data } = await account.api.get<ResponseBody<'/integrations', 'get'>>('/integrations');
  return data.items;
}

/** Resolves to the deep link that ends the consent, or to null if the user closes the browser. */
export async function requestConsent(
  account: Account,
  provider: ProviderId,
): Promise<string | null> {
  const path = `/integrations/${provider}/authorize`;
  const { data } = await account.api.post<AuthorizationResponse>(path);
  return account.services.webBrowser.openAuthSession(data.authorizationUrl, data.returnUrl);
}

export function redeemTicket(account: Account, ticket: string): Promise<IntegrationAccountPublic> {
  const path = '/integrations/oauth/complete';
  return sendChange(account, account.api.post(path, { ticket }, CONNECT_OPTIONS));
}

export function submitCredentials(
  account: Account,
  provider: ProviderId,
  values: Record<string, string>,
): Promise<IntegrationAccountPublic> {
  const path = `/integrations/${provider}/credentials`;
  return sendChange(account, account.api.post(path, { values }, CONNECT_OPTIONS));
}

export async function setUpdateAgent(
  account: Account,
  id: string,
  updateAgentId: string | null,
): Promise<void> {
  await sendChange(account, account.api.patch(`/integrations/accounts/${id}`, { updateAgentId }));
}

export async function disconnectIntegration(account: Account, id: string): Promise<void> {
  await sendChange(account, account.api.delete(`/integrations/accounts/${id}`));
}

export async function fetchWebhookEndpoint(account: Account, id: string): Promise<WebhookEndpoint> {
  return (await account.api.get<WebhookEndpoint>(`/integrations/accounts/${id}/webhook`)).data;
}
