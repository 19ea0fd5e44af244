import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';

export function DayHeading({ instant }: { instant: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDay, getDayOffset } = useDateFormatter();
  const relativeLabels: Record<number, string> = { 0: t('days.today'), [-1]: t('days.yesterday') };
  return (
    <Text
      role="heading"
      variant="labelMedium"
      style={[styles.heading, { color: colors.onSurfaceVariant }]}
    >
      {relativeLabels[getDayOffset(instant)] ?? formatDay(instant)}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { textAlign: 'center', marginVertical: spacing.sm } });
