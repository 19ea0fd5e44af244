import { useAccount } from './use-account';
import { useAction, type Action } from './use-action';

/** What the user can do with an outbox entry that the server rejected. */
export function useOutboxEntryActions(
  entryId: string,
): Record<'retryEntry' | 'discardEntry', Action> {
  const { outbox } = useAccount();
  return {
    retryEntry: useAction(() => outbox.retry(entryId)),
    discardEntry: useAction(() => outbox.remove(entryId)),
  };
}
