import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderGroups } from '@/hooks/activity/use-reminders';

import { AddButton } from './AddButton';
import { GroupedList } from './GroupedList';
import { ReminderRow } from './ReminderRow';

export function RemindersTab(): ReactElement {
  const { t } = useTranslation('activity');
  const groups = useReminderGroups();
  return (
    <>
      <GroupedList
        groups={groups}
        renderRecord={(reminder) => <ReminderRow reminder={reminder} />}
        emptyState={{
          emoji: '⏰',
          title: t('reminders.emptyTitle'),
          hint: t('reminders.emptyHint'),
        }}
      />
      <AddButton label={t('reminders.create')} onPress={() => router.navigate('/reminders/new')} />
    </>
  );
}
