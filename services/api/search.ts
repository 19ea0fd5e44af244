import type { Account } from '@/services/account/account';
import type { ResponseBody } from '@/types/api';
import type { SearchResult } from '@/types/api.generated';

type SearchPage = ResponseBody<'/search', 'get'>;

export async function fetchSearchPage(
  account: Account,
  params: { query: string; kind?: SearchResult['kind']; cursor?: string },
): Promise<SearchPage> {
  return (await account.api.get<SearchPage>('/search', { params })).data;
}
