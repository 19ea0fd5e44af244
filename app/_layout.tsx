import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { RootProviders } from '@/components/providers/RootProviders';
import { useDeferredLink } from '@/hooks/auth/use-deferred-link';
import { useSession } from '@/hooks/use-session';

export { RootCrashScreen as ErrorBoundary } from '@/components/common/CrashScreen';

export default function RootLayout(): ReactElement {
  const isSignedIn = useSession().account !== null;
  useDeferredLink();
  return (
    <RootProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="magic-code" />
          <Stack.Screen name="magic" />
        </Stack.Protected>
      </Stack>
    </RootProviders>
  );
}
