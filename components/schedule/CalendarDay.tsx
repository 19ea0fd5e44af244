import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { Text } from 'react-native-paper';

import { Touchable } from '@/components/common/Touchable';
import { radius } from '@/constants/theme';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';
import { useAppTheme } from '@/hooks/use-app-theme';

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

/** A day cell with the app's colours and a 44 dp target. */
export function CalendarDay({
  date,
  state,
  marking,
  onPress,
}: CalendarDayProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { formatDate } = useScheduleText();
  if (!date) return null;
  const isSelected = marking?.selected === true;
  const color = state === 'disabled' ? colors.onSurfaceDisabled : colors.onSurface;
  return (
    <Touchable
      label={formatDate(date.dateString)}
      aria-selected={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        state === 'today' && { backgroundColor: colors.primaryContainer },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <Text
        variant="bodyLarge"
        maxFontSizeMultiplier={1.5}
        style={{ color: isSelected ? colors.onPrimary : color }}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
