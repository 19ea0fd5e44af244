import type { Account } from '@/services/account/account';
import type { ResponseBody } from '@/types/api';
import type { MessagePublic } from '@/types/api.generated';

/** Returns the messages of `count` sequences from `firstSequence` on, oldest first. */
export async function fetchMessageRange(
  account: Account,
  agentId: string,
  firstSequence: number,
  count: number,
): Promise<MessagePublic[]> {
  const { data } = await account.api.get<ResponseBody<'/agents/{agent_id}/messages', 'get'>>(
    `/agents/${agentId}/messages`,
    { params: { cursor: String(firstSequence + count), limit: count } },
  );
  // Sequences have gaps, so a page can reach below the range.
  return data.items.filter(({ sequence }) => sequence >= firstSequence).reverse();
}
