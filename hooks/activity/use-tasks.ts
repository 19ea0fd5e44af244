import { useMemo } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useLocalRecords } from '@/hooks/use-local-records';
import { useUser } from '@/hooks/use-records';
import { updateRecord } from '@/services/sync/record-edits';
import type { TaskPublic } from '@/types/api.generated';
import { convertToLocalTime, END_OF_DAY } from '@/utils/local-time';

import { useCurrentTime } from './use-current-time';

type TaskGroups = Record<'overdue' | 'today' | 'later' | 'done', TaskPublic[]>;

function getDueTime({ due }: TaskPublic): number {
  return due ? Date.parse(due) : Number.MAX_SAFE_INTEGER;
}

function compareTasks(first: TaskPublic, second: TaskPublic): number {
  return (
    getDueTime(first) - getDueTime(second) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** Returns open tasks by due time, and finished ones latest first. A task with no date is `later`. */
export function useTaskGroups(): TaskGroups {
  const tasks = useLocalRecords('tasks');
  const currentTime = useCurrentTime();
  const { getCalendarDate } = useDateFormatter();
  return useMemo(() => {
    const today = getCalendarDate(new Date(currentTime).toISOString());
    const groups: TaskGroups = { overdue: [], today: [], later: [], done: [] };
    for (const task of [...tasks].sort(compareTasks)) {
      if (task.done) groups.done.push(task);
      else if (getDueTime(task) < currentTime) groups.overdue.push(task);
      else if (task.due && getCalendarDate(task.due) === today) groups.today.push(task);
      else groups.later.push(task);
    }
    groups.done.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
    return groups;
  }, [tasks, currentTime, getCalendarDate]);
}

export function useToggleTask({ id, done }: TaskPublic): Action {
  const account = useAccount();
  return useAction(() => {
    account.services.haptics.playImpact('light');
    return updateRecord(account, 'tasks', id, { done: !done });
  });
}

/** Returns a formatter of due times. A task that is due on a day, at no set time, shows only the day. */
export function useDueFormatter(): (due: string) => string {
  const { timezone } = useUser();
  const { formatDay, formatDateTime } = useDateFormatter();
  return (due) =>
    convertToLocalTime(due, timezone).time === END_OF_DAY ? formatDay(due) : formatDateTime(due);
}
