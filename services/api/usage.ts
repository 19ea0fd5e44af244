import type { Account } from '@/services/account/account';
import type { UsageReport } from '@/types/api.generated';

export async function fetchUsageReport(account: Account): Promise<UsageReport> {
  return (await account.api.get<UsageReport>('/usage')).data;
}
