import type { Account } from '@/services/account/account';
import type { ImageCreate, JobPublic, PriceQuote } from '@/types/api.generated';

/** Returns the price in the account's region, which is the price that the server debits. */
export async function fetchImagePrice({ api }: Account): Promise<PriceQuote> {
  return (await api.get<PriceQuote>('/price')).data;
}

export async function createImage(account: Account, request: ImageCreate): Promise<void> {
  const { data } = await account.api.post<JobPublic>('/images', request);
  account.records.getState().applyChanges({ jobs: [data] });
}
