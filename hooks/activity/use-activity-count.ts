import { useRecords } from '@/hooks/use-records';
import { isUpcoming } from '@/utils/reminders';

/** Returns the number on the Activity badge: open tasks and upcoming reminders. */
export function useActivityCount(): number {
  const tasks = useRecords('tasks');
  const reminders = useRecords('reminders');
  return tasks.filter(({ done }) => !done).length + reminders.filter(isUpcoming).length;
}
