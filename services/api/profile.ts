import type { Account } from '@/services/account/account';
import type { RequestBody } from '@/types/api';
import type { UserPublic } from '@/types/api.generated';

export async function updateProfile(
  account: Account,
  changes: RequestBody<'/me', 'patch'>,
): Promise<void> {
  const { data } = await account.api.patch<UserPublic>('/me', changes);
  account.records.getState().applyChanges({ user: data });
}

export async function setPassword(
  account: Account,
  body: RequestBody<'/me/password', 'put'>,
): Promise<void> {
  await account.api.put('/me/password', body);
  const { user, applyChanges } = account.records.getState();
  applyChanges({ user: { ...user, hasPassword: true } });
}
