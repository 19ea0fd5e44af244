import type { Account } from '@/services/account/account';
import type { ReminderPublic } from '@/types/api.generated';

export async function deleteReminder(
  account: Account,
  { id, revision }: ReminderPublic,
): Promise<void> {
  await account.api.delete(`/reminders/${id}`);
  account.records
    .getState()
    .applyChanges({ deletions: [{ recordType: 'reminders', id, revision }] });
}
