import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useAgentActions } from '@/hooks/agents/use-agent-actions';
import { useAgents } from '@/hooks/agents/use-agents';
import type { AgentPublic } from '@/types/api.generated';

import { AgentAvatar } from './AgentAvatar';

function ArchivedAgentRow({ agent }: { agent: AgentPublic }): ReactElement {
  const { t } = useTranslation(['agents', 'common']);
  const { restoreAgent, deleteAgent } = useAgentActions(agent);
  return (
    <Card style={styles.row}>
      <Touchable
        label={agent.name}
        onPress={() => router.navigate(`/agents/${agent.id}`)}
        style={styles.identity}
      >
        <AgentAvatar icon={agent.icon} size={44} />
        <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
          {agent.name}
        </Text>
      </Touchable>
      <Button
        variant="text"
        label={t('archive.restore')}
        isLoading={restoreAgent.isPending}
        onPress={restoreAgent.run}
      />
      <IconButton
        icon="delete-outline"
        size={20}
        label={t('common:actions.deleteItem', { name: agent.name })}
        onPress={deleteAgent.run}
      />
    </Card>
  );
}

export function ArchivedAgentsScreen(): ReactElement {
  const { t } = useTranslation('agents');
  const { archivedAgents } = useAgents();
  return (
    <Screen title={t('archive.title')}>
      <RecordList
        records={archivedAgents}
        renderRecord={(agent) => <ArchivedAgentRow agent={agent} />}
        emptyState={{ emoji: '🗄️', title: t('archive.emptyTitle'), hint: t('archive.emptyHint') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
