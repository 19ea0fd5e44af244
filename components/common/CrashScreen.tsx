import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceProvider } from '@/components/providers/AppearanceProvider';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces the root layout after a render error, so it provides its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppearanceProvider>
      <Screen>
        <EmptyState
          emoji="🛠️"
          title={t('crash.title')}
          hint={t('crash.hint')}
          action={{ label: t('actions.tryAgain'), onPress: retry }}
        />
      </Screen>
    </AppearanceProvider>
  );
}
