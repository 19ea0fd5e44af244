import type { RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useConnectionStatus } from './use-connection';

/** Reads a query again when its screen is focused, the app returns or the connection is back. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => Promise<unknown>): void {
  const isOnline = useConnectionStatus() === 'online';
  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return;
      const refetchUnlessFetching = (): void => void refetch({ cancelRefetch: false });
      refetchUnlessFetching();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') refetchUnlessFetching();
      });
      return () => subscription.remove();
    }, [isOnline, refetch]),
  );
}
