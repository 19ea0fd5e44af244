import { useLocalRecords } from '@/hooks/use-local-records';
import { isUpcoming } from '@/utils/reminders';

/** Returns the number on the Activity badge: open tasks and upcoming reminders. */
export function useActivityCount(): number {
  const taskCount = useLocalRecords('tasks').filter(({ done }) => !done).length;
  return taskCount + useLocalRecords('reminders').filter(isUpcoming).length;
}
