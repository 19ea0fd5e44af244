import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useErrorText } from '@/hooks/use-error-text';
import type { RoutinePublic } from '@/types/api.generated';

/** The outcome of the routine's latest run, linked to the thread that holds it. */
export function LastRunSummary({ routine }: { routine: RoutinePublic }): ReactElement | null {
  const { agentId, lastRunAt, lastRunState, lastResult, lastErrorCode } = routine;
  const { t } = useTranslation('routines');
  const { colors } = useAppTheme();
  const { formatDateTime } = useDateFormatter();
  const getErrorText = useErrorText();
  if (lastRunAt === null || lastRunState === null || lastRunState === 'running') return null;

  const caption = t('lastRun', { time: formatDateTime(lastRunAt) });
  const text = lastErrorCode
    ? getErrorText(lastErrorCode)
    : (lastResult ?? t(`outcomes.${lastRunState}`));
  const [backgroundColor, color] = lastErrorCode
    ? [colors.errorContainer, colors.onErrorContainer]
    : [colors.surfaceVariant, colors.onSurface];

  return (
    <Touchable
      label={`${caption}, ${text}`}
      onPress={() => router.navigate(`/agents/${agentId}`)}
      style={[styles.summary, { backgroundColor }]}
    >
      <Text variant="labelMedium" style={[styles.caption, { color }]}>
        {caption}
      </Text>
      <Text variant="bodyMedium" numberOfLines={4} style={{ color }}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, padding: spacing.md, borderRadius: radius.field },
  caption: { fontWeight: '600' },
});
