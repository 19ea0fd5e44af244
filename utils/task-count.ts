import type { TaskPublic } from '@/types/api.generated';

/** Counts the distinct `ids` that belong to a task in `tasksById` that is not done. */
export function countOpenTasks(tasksById: Record<string, TaskPublic>, ids: string[]): number {
  return new Set(ids.filter((id) => tasksById[id]?.done === false)).size;
}
