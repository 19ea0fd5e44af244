import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useLanguage } from '@/hooks/use-language';
import { listWeekdays } from '@/utils/date-format';
import { WEEKDAYS, type Weekday } from '@/utils/schedule';

interface WeekdayPickerProps {
  weekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

/** Toggles days of the week, of which at least one stays selected. */
export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { colors } = useAppTheme();
  const language = useLanguage();

  function toggleDay(toggledDay: Weekday): void {
    const selectedDays = WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === toggledDay));
    if (selectedDays.length > 0) onChange(selectedDays);
  }

  return (
    <View style={styles.days}>
      {listWeekdays(language).map((day) => {
        const isSelected = weekdays.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            label={t(`weekdays.${day}`)}
            aria-checked={isSelected}
            onPress={() => toggleDay(day)}
            style={[
              styles.day,
              { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
            ]}
          >
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={1.3}
              style={{ color: isSelected ? colors.onPrimary : colors.onSurface }}
            >
              {t(`weekdays.${day}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
