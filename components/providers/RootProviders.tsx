import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useIsReady } from '@/hooks/use-session';

import { AppearanceProvider } from './AppearanceProvider';
import { OverlayProvider } from './OverlayProvider';

/** Keeps the splash screen up until the stored session has been read. */
export function RootProviders({ children }: PropsWithChildren): ReactElement | null {
  const isReady = useIsReady();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
