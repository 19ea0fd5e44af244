import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPlaceholder } from '@/components/common/RecordsPlaceholder';
import { Screen } from '@/components/common/Screen';
import { useAgentNavigation } from '@/hooks/agents/use-agent-navigation';
import { useRoutineAgents } from '@/hooks/routines/use-routines';

import { RoutineFormScreen } from './RoutineFormScreen';

export function NewRoutineScreen({ templateName }: { templateName?: string }): ReactElement {
  const { t } = useTranslation(['routines', 'chat']);
  const { openAgentCreation } = useAgentNavigation();
  const hasAgent = useRoutineAgents().length > 0;
  if (hasAgent) return <RoutineFormScreen templateName={templateName} />;
  return (
    <Screen title={t('create')}>
      <RecordsPlaceholder
        emoji="🤖"
        title={t('noAgent.title')}
        hint={t('noAgent.hint')}
        action={{ label: t('chat:screens.agent_create'), onPress: openAgentCreation }}
      />
    </Screen>
  );
}
