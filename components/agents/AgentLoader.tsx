import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPlaceholder } from '@/components/common/RecordsPlaceholder';
import { Screen } from '@/components/common/Screen';
import { useRecord } from '@/hooks/use-records';
import type { AgentPublic } from '@/types/api.generated';

interface AgentLoaderProps {
  agentId: string;
  children: (agent: AgentPublic) => ReactElement;
}

/** Renders an agent's screen, or says that the agent is still loading or no longer exists. */
export function AgentLoader({ agentId, children }: AgentLoaderProps): ReactElement {
  const { t } = useTranslation(['agents', 'common']);
  const agent = useRecord('agents', agentId);
  if (agent) return <Fragment key={agent.id}>{children(agent)}</Fragment>;
  return (
    <Screen title={t('common:appName')}>
      <RecordsPlaceholder emoji="🪑" title={t('missing.title')} hint={t('missing.hint')} />
    </Screen>
  );
}
