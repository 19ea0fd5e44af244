import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Text } from 'react-native-paper';

import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useLanguage } from '@/hooks/use-language';
import { getFirstWeekday, listWeekdays } from '@/utils/date-format';

import { CalendarDay } from './CalendarDay';

export interface MonthCalendarProps {
  /** As `yyyy-MM-dd`, like `minDate`. */
  value: string;
  minDate?: string;
  onChange: (date: string) => void;
}

interface MonthHeaderProps {
  month: { getFullYear(): number; getMonth(): number };
  addMonth: (count: number) => void;
}

// The library's own header reads its language from a global setting and has no button labels.
function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { colors } = useAppTheme();
  const language = useLanguage();
  const firstDay = new Date(month.getFullYear(), month.getMonth());
  return (
    <>
      <View style={styles.row}>
        <IconButton icon="chevron-left" label={t('previousMonth')} onPress={() => addMonth(-1)} />
        <Text role="heading" variant="titleMedium" style={styles.cell}>
          {firstDay.toLocaleDateString(language, { year: 'numeric', month: 'long' })}
        </Text>
        <IconButton icon="chevron-right" label={t('nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekdays(language).map((day) => (
          <Text
            key={day}
            variant="labelMedium"
            maxFontSizeMultiplier={1.3}
            style={[styles.cell, { color: colors.onSurfaceVariant }]}
          >
            {t(`weekdays.${day}`)}
          </Text>
        ))}
      </View>
    </>
  );
}

export function MonthCalendar({ value, minDate, onChange }: MonthCalendarProps): ReactElement {
  const language = useLanguage();
  return (
    <Calendar
      initialDate={value}
      minDate={minDate}
      firstDay={getFirstWeekday(language)}
      hideExtraDays
      markedDates={{ [value]: { selected: true } }}
      onDayPress={({ dateString }) => onChange(dateString)}
      customHeader={MonthHeader}
      dayComponent={CalendarDay}
      theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  cell: { flex: 1, textAlign: 'center' },
});
