import type { Account } from '@/services/account/account';
import type { ServerStatus } from '@/types/api.generated';

export async function fetchServerStatus({ api }: Account): Promise<ServerStatus> {
  return (await api.get<ServerStatus>('/status')).data;
}
