import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useAgentActions } from '@/hooks/agents/use-agent-actions';
import type { AgentPublic } from '@/types/api.generated';

interface RemovalGroupProps {
  agent: AgentPublic;
  onRemoved: () => void;
}

export function RemovalGroup({ agent, onRemoved }: RemovalGroupProps): ReactElement {
  const { t } = useTranslation('agents');
  const { archiveAgent, deleteAgent } = useAgentActions(agent, onRemoved);
  return (
    <ListGroup>
      {!agent.archived && (
        <ListRow
          icon="archive-outline"
          tint={tints.orange}
          title={t('archive.action')}
          description={t('archive.description')}
          isLoading={archiveAgent.isPending}
          onPress={archiveAgent.run}
        />
      )}
      <ListRow
        icon="delete-outline"
        title={t('delete.action')}
        isDestructive
        isLoading={deleteAgent.isPending}
        onPress={deleteAgent.run}
      />
    </ListGroup>
  );
}
