import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { RuntimeContext } from '@/hooks/use-runtime';
import { AppRuntime } from '@/services/app-runtime';
import type { Services } from '@/services/device';

import { AppRoutes } from './AppRoutes';

/** Starts the app on `services`. Entry points differ only in what they pass here. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const runtime = new AppRuntime(services);
  void runtime.start();

  registerRootComponent(function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <AppRoutes />
      </RuntimeContext>
    );
  });
}
