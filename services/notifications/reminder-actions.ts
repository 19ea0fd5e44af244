import { addMinutes } from 'date-fns/addMinutes';

import type { Account } from '@/services/account/account';
import { getLocalRecord, updateRecord } from '@/services/sync/record-edits';
import { parseOccurrenceId } from '@/utils/reminders';

const SNOOZE_MINUTES = 10;

/** Applies a notification's Done or Snooze button. */
export async function applyReminderAction(
  account: Account,
  action: 'done' | 'snooze',
  occurrenceId: string,
): Promise<void> {
  const { reminderId, fireTime } = parseOccurrenceId(occurrenceId);
  const reminder = getLocalRecord(account, 'reminders', reminderId);
  const isSingle = reminder?.rrule === null;
  // An old notification must not undo a move of its reminder to a later time.
  if (isSingle && Date.parse(reminder.fireAt) >= fireTime + 1_000) return;

  if (action === 'snooze') {
    const fireAt = addMinutes(Date.now(), SNOOZE_MINUTES).toISOString();
    await updateRecord(account, 'reminders', reminderId, { state: 'snoozed', fireAt });
  } else if (isSingle) {
    await updateRecord(account, 'reminders', reminderId, { state: 'cancelled' });
  }
}
