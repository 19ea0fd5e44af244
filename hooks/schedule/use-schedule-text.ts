import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/use-date-formatter';
import { BASE_FREQUENCIES, type RepeatingFrequency, type Schedule } from '@/utils/schedule';

interface ScheduleText {
  /** Formats `yyyy-MM-dd`. */
  formatDate(date: string): string;
  /** Formats `HH:mm`. */
  formatClockTime(time: string): string;
  /** Returns a phrase such as "Every 2 weeks". */
  describeInterval(frequency: RepeatingFrequency, count: number): string;
  /** Returns a phrase such as "Every weekday at 8:00 AM". */
  describeSchedule(schedule: Schedule): string;
}

export function useScheduleText(): ScheduleText {
  const { t } = useTranslation('schedule');
  // Wall-clock values have no zone, so they are formatted as if they were UTC.
  const { formatDay, formatTime } = useDateFormatter('UTC');
  const formatDate = (date: string): string => formatDay(`${date}T12:00Z`);
  const formatClockTime = (time: string): string => formatTime(`2000-01-01T${time}Z`);

  function describeInterval(frequency: RepeatingFrequency, count: number): string {
    // These are not plural forms: Chinese has none, yet it also drops the number 1.
    return t(`${count === 1 ? 'singleIntervals' : 'intervals'}.${BASE_FREQUENCIES[frequency]}`, {
      count,
    });
  }

  function describeSchedule(schedule: Schedule): string {
    const { frequency } = schedule;
    if (frequency === 'once' || frequency === 'custom') return t(`frequencies.${frequency}`);
    const text = t(`descriptions.${frequency}`, {
      interval: describeInterval(frequency, schedule.interval),
      time: formatClockTime(schedule.time),
      weekdays: schedule.weekdays.map((day) => t(`weekdays.${day}`)).join(t('listSeparator')),
      day: schedule.monthDay,
    });
    return schedule.endDate ? t('until', { text, date: formatDate(schedule.endDate) }) : text;
  }

  return { formatDate, formatClockTime, describeInterval, describeSchedule };
}
