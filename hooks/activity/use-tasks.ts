import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog } from '@/hooks/use-overlays';
import { useRecords } from '@/hooks/use-records';
import * as tasksApi from '@/services/api/tasks';
import type { TaskPublic } from '@/types/api.generated';

function getDueTime({ due }: TaskPublic): number {
  return due ? Date.parse(due) : Number.MAX_SAFE_INTEGER;
}

function compareTasks(first: TaskPublic, second: TaskPublic): number {
  return (
    Number(first.done) - Number(second.done) ||
    getDueTime(first) - getDueTime(second) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** Returns open tasks by due time, then finished ones. */
export function useTasks(): TaskPublic[] {
  const tasks = useRecords('tasks');
  return useMemo(() => [...tasks].sort(compareTasks), [tasks]);
}

export function useTaskActions(task: TaskPublic): Record<'toggleTask' | 'deleteTask', Action> {
  const { t } = useTranslation(['activity', 'common']);
  const account = useAccount();
  const dialog = useDialog();

  const toggleTask = useAction(() => tasksApi.updateTask(account, task.id, { done: !task.done }));
  const deleteTask = useAction(async () => {
    const isConfirmed = await dialog.confirm({
      icon: 'delete-outline',
      title: t('tasks.deleteQuestion'),
      message: task.title,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await tasksApi.deleteTask(account, task);
  });

  return { toggleTask, deleteTask };
}
