import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MessageCards } from '@/components/chat/cards/MessageCards';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { UndoControl } from '@/components/history/UndoControl';
import { MONOSPACE_FONT, radius, spacing } from '@/constants/theme';
import { useToolTitle, type ToolCall, type ToolStatus } from '@/hooks/chat/use-tool-title';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useErrorText } from '@/hooks/use-error-text';
import type { MessagePublic } from '@/types/api.generated';
import { formatJson } from '@/utils/text';

const MAX_DETAIL_LENGTH = 4_000;

function StatusIcon({ status }: { status: ToolStatus }): ReactElement {
  const { colors } = useAppTheme();
  switch (status) {
    case 'running':
      return <ActivityIndicator color={colors.primary} />;
    case 'succeeded':
      return <Icon name="check-circle" size={18} color={colors.success} />;
    case 'unknown':
      return <Icon name="help-circle" size={18} color={colors.warning} />;
    default:
      return <Icon name="close-circle" size={18} color={colors.error} />;
  }
}

function DetailPanel({ title, text }: { title: string; text: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
        {title}
      </Text>
      <Text selectable style={styles.code}>
        {text.length > MAX_DETAIL_LENGTH
          ? `${text.slice(0, MAX_DETAIL_LENGTH)}…`
          : formatJson(text)}
      </Text>
    </View>
  );
}

interface ToolCallChipProps {
  message: MessagePublic;
  toolCall: ToolCall;
}

/** Shows a stored tool call with its cards. Expanding it adds the raw arguments and result. */
export function ToolCallChip({ message, toolCall }: ToolCallChipProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useAppTheme();
  const getErrorText = useErrorText();
  const status = message.error?.code === 'outcome_unknown' ? 'unknown' : toolCall.status;
  const title = useToolTitle(toolCall.name, status);
  const errorColor = status === 'unknown' ? colors.warning : colors.error;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View
      style={[
        styles.chip,
        {
          backgroundColor: colors.surface,
          borderColor: message.error ? errorColor : colors.outlineVariant,
        },
      ]}
    >
      <View style={styles.headerRow}>
        <Touchable
          label={title}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <StatusIcon status={status} />
          <Text variant="labelLarge" style={styles.title}>
            {title}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
        </Touchable>
        {message.undoState && <UndoControl target={message} />}
      </View>
      {(message.error || message.cards.length > 0 || isExpanded) && (
        <View style={styles.body}>
          {message.error && (
            <Text variant="bodyMedium" style={[styles.reason, { color: errorColor }]}>
              {getErrorText(message.error.code)}
            </Text>
          )}
          <MessageCards message={message} />
          {isExpanded && <DetailPanel title={t('toolCall.arguments')} text={toolCall.arguments} />}
          {isExpanded && typeof toolCall.result === 'string' && (
            <DetailPanel title={t('toolCall.result')} text={toolCall.result} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderWidth: 1, borderRadius: radius.tile },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, fontWeight: '600' },
  body: { gap: spacing.sm, padding: spacing.sm, paddingTop: 0 },
  reason: { paddingHorizontal: spacing.xs },
  panel: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.code },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 12, lineHeight: 18 },
});
