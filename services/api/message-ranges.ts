import type { Account } from '@/services/account/account';
import type { MessagePublic } from '@/types/api.generated';

import { fetchMessagePage } from './threads';

/** Returns the messages of `count` sequences from `firstSequence` on, oldest first. */
export async function fetchMessageRange(
  account: Account,
  agentId: string,
  firstSequence: number,
  count: number,
): Promise<MessagePublic[]> {
  const cursor = String(firstSequence + count);
  const { items } = await fetchMessagePage(account, agentId, { cursor, limit: count });
  // Sequences have gaps, so a page can reach below the range.
  return items.filter(({ sequence }) => sequence >= firstSequence).reverse();
}
