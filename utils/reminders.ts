import type { ReminderPublic } from '@/types/api.generated';

export function isUpcoming({ state }: ReminderPublic): boolean {
  return state === 'scheduled' || state === 'snoozed';
}
