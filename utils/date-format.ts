import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from '@/constants/languages';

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
  /** Returns the calendar days from today to `instant`: -1 is yesterday and 1 is tomorrow. */
  getDayOffset(instant: string): number;
}

export function createDateFormatter(language: Language, timezone: string): DateFormatter {
  const { locale, day, dayWithYear, separator } = FORMATS[language];
  const parseInstant = (instant: string): TZDate => new TZDate(Date.parse(instant), timezone);
  const formatTime = (instant: string): string => format(parseInstant(instant), 'p', { locale });

  function formatDay(instant: string): string {
    const date = parseInstant(instant);
    const isCurrentYear = date.getFullYear() === TZDate.tz(timezone).getFullYear();
    return format(date, isCurrentYear ? day : dayWithYear, { locale });
  }

  return {
    formatTime,
    formatDay,
    formatDateTime: (instant) => formatDay(instant) + separator + formatTime(instant),
    formatZone(instant) {
      const city = timezone.replace(/^.*\//, '').replaceAll('_', ' ');
      return `${city} (${format(parseInstant(instant), 'O')})`;
    },
    getDayOffset: (instant) => differenceInCalendarDays(parseInstant(instant), TZDate.tz(timezone)),
  };
}
