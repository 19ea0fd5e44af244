import type { Account } from '@/services/account/account';
import type { RequestBody, ResponseBody } from '@/types/api';
import type { RewardPublic, StorePublic } from '@/types/api.generated';

type LedgerPage = ResponseBody<'/coins/ledger', 'get'>;

export const STORE_QUERY_KEY = ['store'];

export async function fetchStore({ api }: Account): Promise<StorePublic> {
  return (await api.get<StorePublic>('/store')).data;
}

export async function fetchLedgerPage({ api }: Account, cursor?: string): Promise<LedgerPage> {
  return (await api.get<LedgerPage>('/coins/ledger', { params: { cursor } })).data;
}

export async function submitReceipt({ api }: Account, receipt: string): Promise<void> {
  await api.post('/purchases', { receipt } satisfies RequestBody<'/purchases', 'post'>);
}

export async function createReward({ api }: Account): Promise<RewardPublic> {
  return (await api.post<RewardPublic>('/rewards')).data;
}

export async function fetchReward({ api }: Account, rewardId: string): Promise<RewardPublic> {
  return (await api.get<RewardPublic>(`/rewards/${rewardId}`)).data;
}

/** Reads the balance, the tier and the store again. Never rejects. */
export async function refreshStore(account: Account): Promise<void> {
  await Promise.all([
    account.sync.pull(),
    account.queryClient.invalidateQueries({ queryKey: STORE_QUERY_KEY }),
  ]);
}
