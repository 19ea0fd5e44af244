import { millisecondsInHour } from 'date-fns/constants';

import type { ReminderPublic } from '@/types/api.generated';

export function isUpcoming({ state }: ReminderPublic): boolean {
  return state === 'scheduled' || state === 'snoozed';
}

/** A snooze counts from now for a reminder that has just rung, and otherwise from its time. */
export function getSnoozeStart({ state, fireAt, lastFiredAt }: ReminderPublic): number {
  const hasJustRung =
    lastFiredAt !== null && Date.now() - Date.parse(lastFiredAt) < millisecondsInHour;
  return hasJustRung && state !== 'snoozed' ? Date.now() : Math.max(Date.now(), Date.parse(fireAt));
}

/** Returns the identifier that the push and the local copy of one firing share. */
export function buildOccurrenceId(reminderId: string, fireAt: string): string {
  return `${reminderId}:${Math.floor(Date.parse(fireAt) / 1_000)}`;
}

export function parseOccurrenceId(occurrenceId: string): { reminderId: string; fireTime: number } {
  const [reminderId = '', seconds] = occurrenceId.split(':');
  return { reminderId, fireTime: Number(seconds) * 1_000 };
}
