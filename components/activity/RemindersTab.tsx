import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/common/RecordList';
import { useReminders } from '@/hooks/activity/use-reminders';

import { ReminderRow } from './ReminderRow';

export function RemindersTab(): ReactElement {
  const { t } = useTranslation('activity');
  const reminders = useReminders();
  return (
    <RecordList
      records={reminders}
      renderRecord={(reminder) => <ReminderRow reminder={reminder} />}
      emptyState={{ emoji: '⏰', title: t('reminders.emptyTitle'), hint: t('reminders.emptyHint') }}
    />
  );
}
