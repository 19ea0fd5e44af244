import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RecordsPlaceholder } from '@/components/common/RecordsPlaceholder';
import { spacing } from '@/constants/theme';
import { useAgentNavigation } from '@/hooks/agents/use-agent-navigation';
import { useAgents } from '@/hooks/agents/use-agents';
import { useRefresh } from '@/hooks/use-connection';
import type { AgentPublic } from '@/types/api.generated';

import { AgentCard } from './AgentCard';
import { NewAgentCard } from './NewAgentCard';

const CELL_PADDING = spacing.md / 2;
const SINGLE_COLUMN_FONT_SCALE = 1.5;

export function AgentGrid(): ReactElement {
  const { t } = useTranslation('agents');
  const { fontScale } = useWindowDimensions();
  const { activeAgents, archivedAgents } = useAgents();
  const { openAgent, openAgentCreation } = useAgentNavigation();
  const { isRefreshing, refresh } = useRefresh();

  const items: (AgentPublic | 'new')[] = activeAgents.length > 0 ? [...activeAgents, 'new'] : [];
  const hasOwnAgent = [...activeAgents, ...archivedAgents].some(({ kind }) => kind !== 'guide');

  return (
    <FlashList
      data={items}
      numColumns={fontScale >= SINGLE_COLUMN_FONT_SCALE ? 1 : 2}
      keyExtractor={(item) => (item === 'new' ? item : item.id)}
      getItemType={(item) => (item === 'new' ? item : 'agent')}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {item === 'new' ? (
            <NewAgentCard onPress={openAgentCreation} />
          ) : (
            <AgentCard agent={item} onPress={openAgent} />
          )}
        </View>
      )}
      ListFooterComponent={
        hasOwnAgent ? null : (
          <RecordsPlaceholder
            emoji="👋"
            title={t('empty.title')}
            hint={t('empty.hint')}
            action={{ label: t('empty.action'), onPress: openAgentCreation }}
          />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.xl },
  cell: { flexGrow: 1, minHeight: 188, padding: CELL_PADDING },
});
