import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Card } from '@/components/common/Card';
import { CountBadge } from '@/components/common/CountBadge';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { AgentPublic } from '@/types/api.generated';
import { createPreviewText } from '@/utils/text';

import { AgentAvatar } from './AgentAvatar';

interface AgentCardProps {
  agent: AgentPublic;
  onPress: (agent: AgentPublic) => void;
}

export const AgentCard = memo(function AgentCard({ agent, onPress }: AgentCardProps): ReactElement {
  const { t } = useTranslation(['agents', 'chat']);
  const { colors } = useAppTheme();
  const { name, unreadCount } = agent;
  const caption = [t(`kinds.${agent.kind}`), agent.overLimit && t('card.readOnly')]
    .filter(Boolean)
    .join(' · ');
  const preview = agent.activeTurnId
    ? t('card.working')
    : createPreviewText(agent.lastMessageText ?? '') ||
      t(agent.kind === 'guide' ? 'chat:empty.guideHint' : 'card.noMessages');

  return (
    <Touchable
      testID="agent-card"
      label={unreadCount > 0 ? t('card.unreadLabel', { name, count: unreadCount }) : name}
      accessibilityHint={`${caption}. ${preview}`}
      onPress={() => onPress(agent)}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.topRow}>
          <AgentAvatar icon={agent.icon} size={48} />
          <CountBadge count={unreadCount} />
        </View>
        <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text
          variant="labelMedium"
          style={{ color: agent.overLimit ? colors.warning : colors.primary }}
        >
          {caption}
        </Text>
        <Text
          variant="bodySmall"
          numberOfLines={2}
          style={[styles.preview, { color: colors.onSurfaceVariant }]}
        >
          {preview}
        </Text>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  card: { flexGrow: 1, padding: spacing.lg },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  name: { fontWeight: '600' },
  preview: { marginTop: 6, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
});
