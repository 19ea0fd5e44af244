import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { useSession } from '@/hooks/use-session';

/** Opens the password screen once after a magic sign-in that calls for a new password. */
export function usePasswordOffer(): void {
  const { session } = useRuntime();
  const { shouldSetPassword } = useSession();
  useEffect(() => {
    if (!shouldSetPassword) return;
    session.store.setState({ shouldSetPassword: false });
    router.push({ pathname: '/settings/password', params: { origin: 'magic' } });
  }, [session, shouldSetPassword]);
}
