import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CrashScreen } from '@/components/common/CrashScreen';
import { NotificationNavigator } from '@/components/notifications/NotificationNavigator';
import { AccountProvider } from '@/components/providers/AccountProvider';

// Puts the agent grid beneath a screen that a link opens, so that Back leads home.
export const unstable_settings = { anchor: 'index' };

export default function AccountLayout(): ReactElement {
  const prefersReducedMotion = useReducedMotion();
  return (
    <AccountProvider>
      <Stack
        screenOptions={{ headerShown: false, animation: prefersReducedMotion ? 'fade' : 'default' }}
        unstable_screenErrorBoundary={CrashScreen}
      />
      <NotificationNavigator />
    </AccountProvider>
  );
}
