import { removeUserItems } from '@/storage/repositories/user-items';
import type { RequestBody } from '@/types/api';

import type { Account } from './account';
import type { Session } from './session';

// The server deletes all records before it answers, which takes longest for the largest accounts.
const DELETION_TIMEOUT_MS = 120_000;

/** Removes what a sign-out keeps: the outbox, the drafts and the files that wait for upload. */
async function removeUnsentData({ services, userId }: Account): Promise<void> {
  await removeUserItems(services.keyValueStorage, userId);
  for (const path of await services.files.listUploadPaths(userId)) {
    await services.files.removeUpload(path);
  }
}

export async function deleteAccount(
  session: Session,
  account: Account,
  proof: RequestBody<'/me', 'delete'>,
): Promise<void> {
  await account.api.delete('/me', { data: proof, timeout: DELETION_TIMEOUT_MS });
  await session.signOut('deleted');
  // The server closes the socket before it answers, so the session may already have expired.
  session.store.setState({ signOutReason: 'deleted' });
  await removeUnsentData(account);
}
