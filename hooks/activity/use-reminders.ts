import { addMinutes } from 'date-fns/addMinutes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useLocalRecords } from '@/hooks/use-local-records';
import { useMenu } from '@/hooks/use-overlays';
import { updateRecord } from '@/services/sync/record-edits';
import type { ReminderPublic } from '@/types/api.generated';
import { getSnoozeStart, isUpcoming } from '@/utils/reminders';

const SNOOZE_OPTIONS = [
  { name: 'tenMinutes', minuteCount: 10, icon: 'timer-outline' },
  { name: 'oneHour', minuteCount: 60, icon: 'clock-outline' },
  { name: 'oneDay', minuteCount: 24 * 60, icon: 'calendar-arrow-right' },
] as const;

/** Returns upcoming reminders, soonest first, and past ones, latest first. */
export function useReminderGroups(): Record<'upcoming' | 'past', ReminderPublic[]> {
  const reminders = useLocalRecords('reminders');
  return useMemo(() => {
    const sorted = [...reminders].sort(
      (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
    );
    return {
      upcoming: sorted.filter(isUpcoming),
      past: sorted.filter((reminder) => !isUpcoming(reminder)).reverse(),
    };
  }, [reminders]);
}

/** Returns a function that asks how long to snooze `reminder`. */
export function useSnoozeMenu(reminder: ReminderPublic): () => void {
  const { t } = useTranslation('activity');
  const account = useAccount();
  const showMenu = useMenu();
  const snoozeReminder = useAction((minuteCount: number) => {
    const fireAt = addMinutes(getSnoozeStart(reminder), minuteCount).toISOString();
    return updateRecord(account, 'reminders', reminder.id, { state: 'snoozed', fireAt });
  });
  return () =>
    showMenu({
      title: t('reminders.snoozeTitle'),
      options: SNOOZE_OPTIONS.map(({ name, minuteCount, icon }) => ({
        label: t(`reminders.snoozeOptions.${name}`),
        icon,
        onSelect: () => snoozeReminder.run(minuteCount),
      })),
    });
}
