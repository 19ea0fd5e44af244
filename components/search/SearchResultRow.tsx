import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AgentAvatar } from '@/components/agents/AgentAvatar';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { RECORD_KINDS } from '@/constants/record-kinds';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecord } from '@/hooks/use-records';
import type { SearchResult, TextSegment } from '@/types/api.generated';
import { navigateToMessage } from '@/utils/navigation';

function HighlightedText({ segments }: { segments: TextSegment[] }): ReactNode {
  const { colors } = useAppTheme();
  const matchColors = {
    backgroundColor: colors.warningContainer,
    color: colors.onWarningContainer,
  };
  return segments.map(({ text, isMatch }, index) => (
    <NativeText key={index} style={isMatch && [styles.match, matchColors]}>
      {text}
    </NativeText>
  ));
}

function openResult({ kind, id, agentId, sequence }: SearchResult): void {
  if (kind !== 'message') router.navigate(`${RECORD_KINDS[kind].path}/${id}`);
  else if (agentId !== null && sequence !== null) navigateToMessage(agentId, sequence);
}

export function SearchResultRow({ result }: { result: SearchResult }): ReactElement {
  const { t } = useTranslation('search');
  const { colors } = useAppTheme();
  const { formatDay } = useDateFormatter();
  const agent = useRecord('agents', result.agentId);
  const { kind, title, excerpt } = result;
  const author =
    agent && (result.role === 'user' ? t('toAgent', { name: agent.name }) : agent.name);
  const origin = author ?? t(`kinds.${kind}`);
  const day = formatDay(result.createdAt);
  const texts = [title, excerpt].map((segments) => segments.map(({ text }) => text).join(''));
  const secondaryColor = { color: colors.onSurfaceVariant };

  return (
    <Touchable
      label={[origin, ...texts, day].filter(Boolean).join(', ')}
      onPress={() => openResult(result)}
      style={styles.row}
    >
      {kind === 'message' ? (
        <AgentAvatar icon={agent?.icon ?? '💬'} size={44} />
      ) : (
        <IconTile icon={RECORD_KINDS[kind].icon} tint={RECORD_KINDS[kind].tint} />
      )}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.texts}>
            {title.length > 0 ? <HighlightedText segments={title} /> : origin}
          </Text>
          <Text variant="bodySmall" style={secondaryColor}>
            {day}
          </Text>
        </View>
        <Text variant="bodyMedium" numberOfLines={3} style={secondaryColor}>
          {excerpt.length > 0 ? <HighlightedText segments={excerpt} /> : origin}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  match: { fontWeight: '600' },
});
