import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPlaceholder } from '@/components/common/RecordsPlaceholder';
import { Screen } from '@/components/common/Screen';
import { useRoutineAgents } from '@/hooks/routines/use-routines';

import { RoutineFormScreen } from './RoutineFormScreen';

export function NewRoutineScreen({ templateName }: { templateName?: string }): ReactElement {
  const { t } = useTranslation('routines');
  const hasAgent = useRoutineAgents().length > 0;
  if (hasAgent) return <RoutineFormScreen templateName={templateName} />;
  return (
    <Screen title={t('create')}>
      <RecordsPlaceholder
        emoji="🤖"
        title={t('noAgent.title')}
        hint={t('noAgent.hint')}
        action={{ label: t('noAgent.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
