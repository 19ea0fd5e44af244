import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/common/RecordList';
import { useTasks } from '@/hooks/activity/use-tasks';

import { TaskRow } from './TaskRow';

export function TasksTab(): ReactElement {
  const { t } = useTranslation('activity');
  const tasks = useTasks();
  return (
    <RecordList
      records={tasks}
      renderRecord={(task) => <TaskRow task={task} />}
      emptyState={{ emoji: '📋', title: t('tasks.emptyTitle'), hint: t('tasks.emptyHint') }}
    />
  );
}
