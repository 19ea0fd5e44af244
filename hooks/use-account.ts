import { createContext, useContext } from 'react';

import type { Account } from '@/services/account/account';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account. Available on every route under `app/(account)`. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountContext');
  return account;
}
