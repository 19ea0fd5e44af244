import type { Account } from '@/services/account/account';
import type { ResponseBody } from '@/types/api';
import type { ActionPublic } from '@/types/api.generated';

type HistoryPage = ResponseBody<'/history', 'get'>;

export async function fetchHistoryPage(
  account: Account,
  params: { agentId?: string; cursor?: string },
): Promise<HistoryPage> {
  return (await account.api.get<HistoryPage>('/history', { params })).data;
}

export async function fetchAction(account: Account, actionId: string): Promise<ActionPublic> {
  return (await account.api.get<ActionPublic>(`/history/${actionId}`)).data;
}

export async function undoAction(account: Account, actionId: string): Promise<void> {
  await account.api.post(`/history/${actionId}/undo`);
  await account.sync.pull();
}
