import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppearanceProvider } from '@/components/providers/AppearanceProvider';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashMessage({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView>
      <EmptyState
        emoji="🛠️"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{ label: t('actions.tryAgain'), onPress: retry }}
      />
    </ScrollView>
  );
}

/** Replaces one screen after a render error. Back still works if the error repeats. */
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <CrashMessage {...props} />
    </Screen>
  );
}

/** Replaces the root layout after a render error, so it provides its own theme. */
export function RootCrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <AppearanceProvider>
      <Screen>
        <CrashMessage {...props} />
      </Screen>
    </AppearanceProvider>
  );
}
