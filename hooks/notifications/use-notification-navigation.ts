import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { getNotificationManager } from '@/services/notifications/notification-manager';

/** Opens the screen of a tapped notification, and reports which screen is open. */
export function useNotificationNavigation(): void {
  const { store } = getNotificationManager(useAccount());
  const requestedHref = useStore(store, (state) => state.requestedHref);
  const currentPath = usePathname();

  useEffect(() => store.setState({ currentPath }), [store, currentPath]);

  useEffect(() => {
    if (requestedHref === null) return;
    store.setState({ requestedHref: null });
    router.navigate(requestedHref);
  }, [store, requestedHref]);
}
