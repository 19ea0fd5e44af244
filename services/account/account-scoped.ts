import type { Account } from './account';

/**
 * Gives a feature its own store or service per account, created on first use:
 * `const getDraftStore = defineAccountScoped(() => createDraftStore())`.
 */
export function defineAccountScoped<Value extends object>(
  createValue: (account: Account) => Value,
): (account: Account) => Value {
  const values = new WeakMap<Account, Value>();
  return (account) => {
    const value = values.get(account) ?? createValue(account);
    values.set(account, value);
    return value;
  };
}
