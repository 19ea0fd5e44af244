import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog } from '@/hooks/use-overlays';
import { useRecords } from '@/hooks/use-records';
import { deleteReminder } from '@/services/api/reminders';
import type { ReminderPublic } from '@/types/api.generated';
import { isUpcoming } from '@/utils/reminders';

/** Returns upcoming reminders, soonest first, then fired ones, latest first. */
export function useReminders(): ReminderPublic[] {
  const reminders = useRecords('reminders');
  return useMemo(() => {
    const sorted = [...reminders].sort(
      (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
    );
    return [
      ...sorted.filter(isUpcoming),
      ...sorted.filter(({ state }) => state === 'fired').reverse(),
    ];
  }, [reminders]);
}

export function useDeleteReminder(reminder: ReminderPublic): Action {
  const { t } = useTranslation(['activity', 'common']);
  const account = useAccount();
  const dialog = useDialog();
  return useAction(async () => {
    const isConfirmed = await dialog.confirm({
      icon: 'delete-outline',
      title: t('reminders.deleteQuestion'),
      message: reminder.text,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteReminder(account, reminder);
  });
}
