import type { Account } from './account';

/** Removes the account's cached records and threads. Its outbox stays for the next sign-in. */
export function clearCache(account: Account): Promise<void> {
  return account.cache.clear();
}
