import type { Account } from '@/services/account/account';
import type { JobUpdateEvent, SyncChangedEvent } from '@/types/api.generated';

export function handleSyncChanged(account: Account, { revision }: SyncChangedEvent): void {
  void account.sync.pullRevision(revision);
}

export function handleJobUpdate(account: Account, { job }: JobUpdateEvent): void {
  account.records.getState().applyChanges({ jobs: [job] });
}
