import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useConnectionStatus } from '@/hooks/use-connection';
import { fetchOccurrences } from '@/services/api/routines';
import { formatLocalTime } from '@/utils/local-time';
import { buildRule, type Schedule } from '@/utils/schedule';

const OCCURRENCE_COUNT = 3;

/** Asks the server for the next occurrences of a repeating `schedule`. */
export function useSchedulePreview(schedule: Schedule, timezone: string): UseQueryResult<string[]> {
  const account = useAccount();
  const request = {
    rrule: buildRule(schedule),
    startsAt: formatLocalTime(schedule),
    timezone,
    occurrenceCount: OCCURRENCE_COUNT,
  };
  return useQuery({
    queryKey: ['schedule-preview', request, useConnectionStatus()],
    queryFn: () => fetchOccurrences(account, { ...request, after: new Date().toISOString() }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
