import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { useIsReady, useSession } from '@/hooks/use-session';
import { extractAccountPath } from '@/utils/links';

/** Opens a deep link that arrived while signed out, once the user has signed in. */
export function useDeferredLink(): void {
  const { session } = useRuntime();
  const url = useLinkingURL();
  const isReady = useIsReady();
  const isSignedIn = useSession().account !== null;
  const deferredPath = useRef<string | null>(null);

  useEffect(() => {
    if (!url || !isReady || session.store.getState().account) return;
    // A magic link that follows keeps the earlier link's path.
    deferredPath.current = extractAccountPath(url) ?? deferredPath.current;
  }, [url, isReady, session]);

  useEffect(() => {
    if (!isSignedIn || deferredPath.current === null) return;
    router.navigate(deferredPath.current, { withAnchor: true });
    deferredPath.current = null;
  }, [isSignedIn]);
}
