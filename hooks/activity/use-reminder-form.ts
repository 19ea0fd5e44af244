import { z } from 'zod';

import { useUser } from '@/hooks/use-records';
import type { ReminderPublic } from '@/types/api.generated';
import { AppError } from '@/utils/app-error';
import { convertToInstant, convertToLocalTime, getNextFullHour } from '@/utils/local-time';
import { buildRule, parseSchedule, type Schedule } from '@/utils/schedule';

import { useRecordForm, type RecordForm } from './use-record-form';

const schema = z.object({
  text: z.string().trim().min(1, 'reminder_text_required').max(1_000, 'text_too_long'),
  schedule: z.custom<Schedule>(),
});

export function useReminderForm(
  reminder: ReminderPublic | undefined,
): RecordForm<z.infer<typeof schema>> {
  const { timezone } = useUser();
  return useRecordForm({
    collection: 'reminders',
    recordId: reminder?.id,
    schema,
    initialValues: {
      text: reminder?.text ?? '',
      schedule: reminder
        ? parseSchedule(reminder.rrule, convertToLocalTime(reminder.fireAt, timezone))
        : parseSchedule(null, getNextFullHour(timezone)),
    },
    convertToFields: ({ text, schedule }) => ({
      text,
      fireAt: convertToInstant(schedule, timezone),
      rrule: buildRule(schedule) || null,
    }),
    prepareChanges(changes, { schedule }) {
      if (!changes.fireAt) return changes;
      if (schedule.frequency === 'once' && Date.parse(changes.fireAt) <= Date.now()) {
        throw new AppError({
          code: 'time_in_past',
          message: `fireAt=${changes.fireAt} has passed`,
        });
      }
      return { ...changes, state: 'scheduled' };
    },
  });
}
