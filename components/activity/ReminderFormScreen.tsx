import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { ScheduleField } from '@/components/schedule/ScheduleField';
import { useReminderForm } from '@/hooks/activity/use-reminder-form';
import type { ReminderPublic } from '@/types/api.generated';

import { RecordFormScreen } from './RecordFormScreen';

export function ReminderFormScreen({
  reminder,
}: {
  reminder: ReminderPublic | undefined;
}): ReactElement {
  const { t } = useTranslation('activity');
  const reminderForm = useReminderForm(reminder);
  return (
    <RecordFormScreen
      {...reminderForm}
      title={t(reminder ? 'reminders.edit' : 'reminders.create')}
      deletionTarget={
        reminder && { collection: 'reminders', recordId: reminder.id, name: reminder.text }
      }
    >
      <FormField
        name="text"
        label={t('reminders.textLabel')}
        autoFocus={!reminder}
        returnKeyType="done"
      />
      <ScheduleField name="schedule" allowsSingleOccurrence />
    </RecordFormScreen>
  );
}
