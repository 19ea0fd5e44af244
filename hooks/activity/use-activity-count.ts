import { usePendingApprovals } from '@/hooks/approvals/use-approvals';
import { useLocalRecords, useOpenTaskCount } from '@/hooks/use-local-records';
import { isUpcoming } from '@/utils/reminders';

/** Returns the number on the Activity badge: approvals, open tasks and upcoming reminders. */
export function useActivityCount(): number {
  const approvalCount = usePendingApprovals().length;
  const taskCount = useOpenTaskCount();
  return approvalCount + taskCount + useLocalRecords('reminders').filter(isUpcoming).length;
}
