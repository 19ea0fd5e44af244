import type { Href } from 'expo-router';
import { z } from 'zod';

const notificationDataSchema = z.object({
  kind: z.string(),
  userId: z.string(),
  agentId: z.uuid().nullish(),
  occurrenceId: z.string().nullish(),
});

/** The payload that a push and a local reminder share. */
export type NotificationData = z.infer<typeof notificationDataSchema>;

/** Returns null for a malformed payload, or one addressed to another account. */
export function parseNotificationData(data: unknown, userId: string): NotificationData | null {
  const result = notificationDataSchema.safeParse(data).data;
  return result?.userId === userId ? result : null;
}

/** Returns the screen that a tap opens. */
export function getNotificationHref({ kind, agentId }: NotificationData): Href {
  if (kind === 'reminder') return '/activity?tab=reminders';
  if (agentId) return `/agents/${agentId}`;
  return kind === 'integration' ? '/integrations' : '/activity?tab=jobs';
}
