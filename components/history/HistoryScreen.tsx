import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { spacing } from '@/constants/theme';
import { useAgents } from '@/hooks/agents/use-agents';
import { useHistory } from '@/hooks/history/use-history';
import type { ActionPublic } from '@/types/api.generated';

import { ActionSummary } from './ActionSummary';
import { UndoControl } from './UndoControl';

const ALL_AGENTS = 'all';

function renderAction(action: ActionPublic): ReactElement {
  return (
    // The key keeps a pending Undo from moving to the action that reuses its cell.
    <View key={action.id} style={styles.row}>
      <ActionSummary
        action={action}
        trailing={action.undoState && <UndoControl target={action} />}
        onPress={() => router.navigate(`/history/${action.id}`)}
      />
    </View>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  const { activeAgents, archivedAgents } = useAgents();
  const [agentId, setAgentId] = useState(ALL_AGENTS);
  const query = useHistory(agentId === ALL_AGENTS ? undefined : agentId);
  const agentTabs = [...activeAgents, ...archivedAgents]
    .filter(({ kind }) => kind === 'text')
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Screen title={t('title')}>
      {(agentTabs.length > 1 || agentId !== ALL_AGENTS) && (
        <View style={styles.row}>
          <SegmentedTabs
            tabs={[{ value: ALL_AGENTS, label: t('allAgents') }, ...agentTabs]}
            selectedValue={agentId}
            onSelect={setAgentId}
          />
        </View>
      )}
      <PagedList
        query={query}
        renderItem={renderAction}
        emptyState={{ emoji: '🕘', title: t('emptyTitle'), hint: t('emptyHint') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: 6 } });
