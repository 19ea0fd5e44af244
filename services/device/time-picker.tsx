import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Language } from '@/constants/languages';

export interface TimePickerProps {
  /** As `HH:mm`. */
  value: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  onChange(time: string): void;
  /** Called when a picker that is a dialog has closed itself. */
  onClose(): void;
}

/** A time picker that is open while mounted. */
export type TimePickerComponent = ComponentType<TimePickerProps>;

// The day is arbitrary, and has no daylight-saving change.
const convertToDate = (time: string): Date => new Date(`2020-01-15T${time}:00`);

function InlineTimePicker({
  value,
  language,
  colorScheme,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      locale={language}
      themeVariant={colorScheme}
      value={convertToDate(value)}
      onValueChange={(_event, date) => onChange(format(date, 'HH:mm'))}
      style={{ alignSelf: 'center' }}
    />
  );
}

function DialogTimePicker({ value, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertToDate(value),
      is24Hour: getCalendars()[0]?.uses24hourClock ?? undefined,
      onValueChange(_event, date) {
        onChange(format(date, 'HH:mm'));
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

export const DeviceTimePicker: TimePickerComponent =
  Platform.OS === 'android' ? DialogTimePicker : InlineTimePicker;
