import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { DetailLine } from '@/components/activity/DetailLine';
import { Section } from '@/components/common/Section';
import { radius, spacing } from '@/constants/theme';
import { useSchedulePreview } from '@/hooks/schedule/use-schedule-preview';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useErrorText } from '@/hooks/use-error-text';
import { getErrorCode, isTransientError } from '@/utils/app-error';
import type { Schedule } from '@/utils/schedule';

const SHORTEST_MONTH_LENGTH = 28;

interface OccurrencePreviewProps {
  schedule: Schedule;
  timezone: string;
}

/** The schedule in plain language, with its next occurrences. */
export function OccurrencePreview({ schedule, timezone }: OccurrencePreviewProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { colors } = useAppTheme();
  const { describeSchedule } = useScheduleText();
  const { formatDateTime, formatZone } = useDateFormatter(timezone);
  const getErrorText = useErrorText();
  const { data: occurrences = [], error, isPending } = useSchedulePreview(schedule, timezone);

  return (
    <Section title={t('preview.title')}>
      <View aria-live="polite" style={[styles.preview, { backgroundColor: colors.surfaceVariant }]}>
        <Text variant="titleMedium">{describeSchedule(schedule)}</Text>
        {isPending && <ActivityIndicator color={colors.primary} />}
        {occurrences.map((instant) => (
          <DetailLine key={instant} icon="clock-outline" text={formatDateTime(instant)} />
        ))}
        {occurrences[0] !== undefined && (
          <DetailLine icon="earth" text={formatZone(occurrences[0])} />
        )}
        {schedule.frequency === 'monthly' && schedule.monthDay > SHORTEST_MONTH_LENGTH && (
          <DetailLine icon="information-outline" tone="warning" text={t('preview.shortMonths')} />
        )}
        {error &&
          (isTransientError(error) ? (
            <DetailLine icon="cloud-off-outline" text={t('preview.unavailable')} />
          ) : (
            <DetailLine
              icon="alert-circle-outline"
              tone="error"
              text={getErrorText(getErrorCode(error))}
            />
          ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card },
});
