import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { z } from 'zod';

const browseStepSchema = z.object({
  action: z.enum(['open', 'click', 'type', 'select', 'read', 'screenshot', 'download', 'submit']),
  target: z.string(),
  hasFailed: z.boolean(),
});
const browseProgressSchema = z
  .object({ steps: z.array(browseStepSchema), isAwaitingApproval: z.boolean() })
  .catch({ steps: [], isAwaitingApproval: false });

export type BrowseStep = z.infer<typeof browseStepSchema>;

/** Reads the `result` of a browse job, which is null until its first step. */
export function parseBrowseProgress(result: unknown): z.infer<typeof browseProgressSchema> {
  return browseProgressSchema.parse(result);
}

/** Returns the host and path of `url`. */
export function formatShortUrl(url: string): string {
  return url.replace(/^\w+:\/\//, '').replace(/\/?([?#].*)?$/, '');
}

export function extractHost(url: string): string {
  return formatShortUrl(url).replace(/\/.*/, '');
}

/** Expresses `minutes` in the largest unit that divides it. */
export function convertInterval(minutes: number): {
  unit: 'days' | 'hours' | 'minutes';
  count: number;
} {
  if (minutes % minutesInDay === 0) return { unit: 'days', count: minutes / minutesInDay };
  if (minutes % minutesInHour === 0) return { unit: 'hours', count: minutes / minutesInHour };
  return { unit: 'minutes', count: minutes };
}
