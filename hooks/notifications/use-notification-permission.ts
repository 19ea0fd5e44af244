import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import type { NotificationPermission } from '@/services/device/notifications';
import { getNotificationManager } from '@/services/notifications/notification-manager';

interface PermissionControl {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  enableNotifications: Action;
}

export function useNotificationPermission(): PermissionControl {
  const manager = getNotificationManager(useAccount());
  return {
    permission: useStore(manager.store, (state) => state.permission),
    enableNotifications: useAction(() => manager.enableNotifications()),
  };
}
