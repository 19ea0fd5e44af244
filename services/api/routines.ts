import type { Account } from '@/services/account/account';
import type { RoutinePublic, SchedulePreview, SchedulePreviewRequest } from '@/types/api.generated';

export async function runRoutine(account: Account, routineId: string): Promise<void> {
  const { data } = await account.api.post<RoutinePublic>(`/routines/${routineId}/run`);
  account.records.getState().applyChanges({ routines: [data] });
}

export async function fetchOccurrences(
  account: Account,
  request: SchedulePreviewRequest,
): Promise<string[]> {
  return (await account.api.post<SchedulePreview>('/routines/preview', request)).data.occurrences;
}
