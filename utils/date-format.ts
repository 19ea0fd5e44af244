import { formatInTimeZone } from 'date-fns-tz';
import { millisecondsInDay } from 'date-fns/constants';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from '@/constants/languages';

import { WEEKDAYS, type Weekday } from './schedule';

const FORMATS = {
  en: { locale: enUS, day: 'EEE, MMM d', dayWithYear: 'EEE, MMM d, y', separator: ', ' },
  es: { locale: es, day: 'EEE, d MMM', dayWithYear: 'EEE, d MMM y', separator: ', ' },
  zh: { locale: zhCN, day: 'M月d日 EEE', dayWithYear: 'y年M月d日 EEE', separator: ' ' },
};

/** Formats ISO 8601 instants. The year is shown only when it is not the current one. */
export interface DateFormatter {
  formatTime(instant: string): string;
  formatDay(instant: string): string;
  formatDateTime(instant: string): string;
  /** Returns the zone's city and its offset at `instant`, such as "Los Angeles (GMT-8)". */
  formatZone(instant: string): string;
  /** Returns the local date of `instant` as `yyyy-MM-dd`. */
  getCalendarDate(instant: string): string;
  /** Returns the calendar days from today to `instant`: -1 is yesterday and 1 is tomorrow. */
  getDayOffset(instant: string): number;
}

export function createDateFormatter(language: Language, timezone: string): DateFormatter {
  const { locale, day, dayWithYear, separator } = FORMATS[language];
  const formatInstant = (instant: string | number, pattern: string): string =>
    formatInTimeZone(new Date(instant), timezone, pattern, { locale });
  // A no-break space keeps "AM" on the line of its time.
  const formatTime = (instant: string): string =>
    formatInstant(instant, 'p').replace(' ', '\u00A0');
  const getCurrentDate = (): string => formatInstant(Date.now(), 'yyyy-MM-dd');

  // A zone conversion is a native call, and a thread asks for every row on each new message.
  const calendarDates = new Map<string, string>();
  function getCalendarDate(instant: string): string {
    const calendarDate = calendarDates.get(instant) ?? formatInstant(instant, 'yyyy-MM-dd');
    calendarDates.set(instant, calendarDate);
    return calendarDate;
  }

  function formatDay(instant: string): string {
    const isCurrentYear = formatInstant(instant, 'y') === formatInstant(Date.now(), 'y');
    return formatInstant(instant, isCurrentYear ? day : dayWithYear);
  }

  return {
    formatTime,
    formatDay,
    formatDateTime: (instant) => formatDay(instant) + separator + formatTime(instant),
    formatZone(instant) {
      const city = timezone.replace(/^.*\//, '').replaceAll('_', ' ');
      return `${city} (${formatInstant(instant, 'O')})`;
    },
    getCalendarDate,
    getDayOffset: (instant) =>
      (Date.parse(getCalendarDate(instant)) - Date.parse(getCurrentDate())) / millisecondsInDay,
  };
}

/** Returns the day that starts a calendar week in `language`: 0 is Sunday and 1 is Monday. */
export function getFirstWeekday(language: Language): number {
  return FORMATS[language].locale.options?.weekStartsOn ?? 1;
}

/** Returns the days of the week in the order of a calendar in `language`. */
export function listWeekdays(language: Language): Weekday[] {
  const firstIndex = getFirstWeekday(language) - 1;
  return [...WEEKDAYS.slice(firstIndex), ...WEEKDAYS.slice(0, firstIndex)];
}
