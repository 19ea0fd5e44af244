import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing, tints } from '@/constants/theme';
import { useTokenFormatter } from '@/hooks/usage/use-token-formatter';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useLanguage } from '@/hooks/use-language';
import type { DayUsage } from '@/utils/usage';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const BACKGROUND_WORK_COLOR = tints.sky;
// Seven columns leave no room for larger labels; each column has a full accessibility label.
const COLUMN_TEXT_PROPS = {
  variant: 'labelSmall',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
} as const;

interface DayColumnProps {
  usage: DayUsage;
  maxTokens: number;
  isToday: boolean;
}

function DayColumn({ usage, maxTokens, isToday }: DayColumnProps): ReactElement {
  const { t } = useTranslation('usage');
  const { colors } = useAppTheme();
  const language = useLanguage();
  const formatTokens = useTokenFormatter();
  // A calendar date parses as midnight UTC.
  const { formatDay } = useDateFormatter('UTC');
  const { day, totalTokens, backgroundTokens } = usage;
  const getHeight = (tokenCount: number): number => (MAX_BAR_HEIGHT * tokenCount) / maxTokens;
  const textStyle = [
    styles.columnText,
    isToday ? styles.todayText : { color: colors.onSurfaceVariant },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.day', {
        day: formatDay(day),
        total: formatTokens(totalTokens),
        background: formatTokens(backgroundTokens),
      })}
      style={styles.column}
    >
      {totalTokens > 0 && (
        <Text {...COLUMN_TEXT_PROPS} style={textStyle}>
          {formatTokens(totalTokens)}
        </Text>
      )}
      <View
        style={[
          styles.bar,
          {
            height: Math.max(getHeight(totalTokens), MIN_BAR_HEIGHT),
            backgroundColor: totalTokens > 0 ? colors.primary : colors.outlineVariant,
          },
        ]}
      >
        <View
          style={{ height: getHeight(backgroundTokens), backgroundColor: BACKGROUND_WORK_COLOR }}
        />
      </View>
      <Text {...COLUMN_TEXT_PROPS} style={textStyle}>
        {new Date(day).toLocaleDateString(language, { weekday: 'short', timeZone: 'UTC' })}
      </Text>
    </View>
  );
}

function LegendItem({ color, label }: { color: string; label: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
        {label}
      </Text>
    </View>
  );
}

/** One bar a day, with background work stacked on chat. The last day is today. */
export function UsageChart({ days }: { days: DayUsage[] }): ReactElement {
  const { t } = useTranslation('usage');
  const { colors } = useAppTheme();
  const maxTokens = Math.max(1, ...days.map((usage) => usage.totalTokens));
  return (
    <View style={styles.chart}>
      <View style={styles.columns}>
        {days.map((usage, index) => (
          <DayColumn
            key={usage.day}
            usage={usage}
            maxTokens={maxTokens}
            isToday={index === days.length - 1}
          />
        ))}
      </View>
      {days.some((usage) => usage.backgroundTokens > 0) && (
        <View aria-hidden style={styles.legend}>
          <LegendItem color={colors.primary} label={t('chart.chat')} />
          <LegendItem color={BACKGROUND_WORK_COLOR} label={t('chart.background')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  columnText: { letterSpacing: 0 },
  todayText: { fontWeight: '700' },
  bar: { width: 24, borderRadius: 6, overflow: 'hidden' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
});
