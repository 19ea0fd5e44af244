import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskGroups } from '@/hooks/activity/use-tasks';

import { AddButton } from './AddButton';
import { GroupedList } from './GroupedList';
import { TaskRow } from './TaskRow';

export function TasksTab(): ReactElement {
  const { t } = useTranslation('activity');
  const groups = useTaskGroups();
  return (
    <>
      <GroupedList
        groups={groups}
        renderRecord={(task, groupName) => (
          <TaskRow task={task} isOverdue={groupName === 'overdue'} />
        )}
        emptyState={{ emoji: '📋', title: t('tasks.emptyTitle'), hint: t('tasks.emptyHint') }}
      />
      <AddButton label={t('tasks.create')} onPress={() => router.navigate('/tasks/new')} />
    </>
  );
}
