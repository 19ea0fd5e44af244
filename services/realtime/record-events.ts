import type { Account } from '@/services/account/account';
import type { JobUpdateEvent } from '@/types/api.generated';

export function handleSyncChanged(account: Account): void {
  void account.sync.pull();
}

export function handleJobUpdate(account: Account, { job }: JobUpdateEvent): void {
  account.records.getState().applyChanges({ jobs: [job] });
}
