import type { Account } from '@/services/account/account';
import type { TaskPublic, TaskUpdate } from '@/types/api.generated';

export async function updateTask(
  account: Account,
  taskId: string,
  changes: Omit<TaskUpdate, 'updatedAt'>,
): Promise<void> {
  const body: TaskUpdate = { ...changes, updatedAt: new Date().toISOString() };
  const { data } = await account.api.patch<TaskPublic>(`/tasks/${taskId}`, body);
  account.records.getState().applyChanges({ tasks: [data] });
}

export async function deleteTask(account: Account, { id, revision }: TaskPublic): Promise<void> {
  await account.api.delete(`/tasks/${id}`);
  account.records.getState().applyChanges({ deletions: [{ recordType: 'tasks', id, revision }] });
}
