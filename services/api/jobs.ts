import type { Account } from '@/services/account/account';
import type { JobPublic } from '@/types/api.generated';

export async function cancelJob(account: Account, jobId: string): Promise<void> {
  const { data } = await account.api.post<JobPublic>(`/jobs/${jobId}/cancel`);
  account.records.getState().applyChanges({ jobs: [data] });
}
