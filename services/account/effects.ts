import { clearLocalFiles, maintainUploads } from '@/services/attachments/effects';
import { followEntitlements } from '@/services/billing/purchases';
import {
  clearNotifications,
  startNotifications,
} from '@/services/notifications/notification-manager';
import { resolveOrphanedEntries } from '@/services/outbox/orphaned-entries';
import { maintainConnection } from '@/services/realtime/connection';

import type { Account } from './account';
import { followAccountLanguage, reportDeviceTimezone } from './locale-effects';
import { clearCache } from './storage-effects';

/** Starts at sign-in and at each launch while signed in. Returns the function that stops it. */
export type SignInEffect = (account: Account) => () => void;

/** Unless `requested`, the server already refuses the token, so only local clean-up can succeed. */
export type SignOutReason = 'requested' | 'expired' | 'deleted';

/** Runs before the token is revoked. A failure does not prevent the sign-out. */
export type SignOutEffect = (account: Account, reason: SignOutReason) => Promise<void>;

export const SIGN_IN_EFFECTS: SignInEffect[] = [
  // Started in this order.
  followAccountLanguage,
  maintainUploads,
  resolveOrphanedEntries,
  maintainConnection,
  reportDeviceTimezone,
  startNotifications,
  followEntitlements,
];

export const SIGN_OUT_EFFECTS: SignOutEffect[] = [
  // Run concurrently.
  clearCache,
  clearLocalFiles,
  clearNotifications,
];
