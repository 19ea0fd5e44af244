import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PermissionName, PermissionStatus } from '@/services/device/permissions';

import { useAccount } from './use-account';

export interface Permission {
  /** Undefined until the device has answered. */
  status: PermissionStatus | undefined;
  /** Resolves to whether access is granted. The system asks the user at the first call. */
  requestAccess: () => Promise<boolean>;
  /** Asks again after a denial, and opens the system settings if the access stays denied. */
  restoreAccess: () => Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const { services, queryClient } = useAccount();
  const queryKey = ['permissions', name];
  const { data: status, refetch } = useQuery({
    queryKey,
    queryFn: () => services.permissions.getStatus(name),
    gcTime: Infinity,
  });

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  async function requestAccess(): Promise<boolean> {
    if (status === 'granted') return true;
    const newStatus = await services.permissions.requestAccess(name);
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus === 'granted';
  }

  async function restoreAccess(): Promise<void> {
    if (!(await requestAccess())) await services.permissions.openSettings();
  }

  return { status, requestAccess, restoreAccess };
}
