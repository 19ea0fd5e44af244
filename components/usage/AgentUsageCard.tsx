import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AgentAvatar } from '@/components/agents/AgentAvatar';
import { Banner } from '@/components/common/Banner';
import { ListGroup } from '@/components/common/ListGroup';
import { spacing } from '@/constants/theme';
import { useSaveTokenLimit } from '@/hooks/usage/use-save-token-limit';
import { useTokenFormatter } from '@/hooks/usage/use-token-formatter';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { AgentUsage } from '@/utils/usage';

import { TokenLimitRow } from './TokenLimitRow';
import { UsageChart } from './UsageChart';

export function AgentUsageCard({ usage }: { usage: AgentUsage }): ReactElement {
  const { t } = useTranslation('usage');
  const { colors } = useAppTheme();
  const formatTokens = useTokenFormatter();
  const saveTokenLimit = useSaveTokenLimit();
  const { agent, days, todayTokens, totalTokens } = usage;
  const isPaused = todayTokens >= (agent?.dailyTokenLimit ?? Infinity);

  return (
    <ListGroup>
      <View style={styles.content}>
        <View style={styles.header}>
          <AgentAvatar icon={agent?.icon ?? '🗑️'} size={40} />
          <View style={styles.titles}>
            <Text role="heading" variant="titleMedium" numberOfLines={2}>
              {agent?.name ?? t('deletedAgents')}
            </Text>
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
              {t('totals', { today: formatTokens(todayTokens), total: formatTokens(totalTokens) })}
            </Text>
          </View>
        </View>
        <UsageChart days={days} />
        {isPaused && <Banner tone="warning" icon="pause-circle-outline" text={t('limit.paused')} />}
      </View>
      {agent?.kind === 'text' && (
        <TokenLimitRow
          tokenLimit={agent.dailyTokenLimit}
          isLoading={saveTokenLimit.isPending}
          onChange={(tokenLimit) => saveTokenLimit.run(agent.id, tokenLimit)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
