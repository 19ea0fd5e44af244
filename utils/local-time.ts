import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** The due time of a task that has only a due day. */
export const END_OF_DAY = '23:59';

/** A wall-clock time: `date` is `yyyy-MM-dd` and `time` is `HH:mm`. */
export interface LocalTime {
  date: string;
  time: string;
}

export function parseLocalTime(isoText: string): LocalTime {
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function formatLocalTime({ date, time }: LocalTime): string {
  return `${date}T${time}:00`;
}

export function convertToLocalTime(instant: string | number, timezone: string): LocalTime {
  return parseLocalTime(formatInTimeZone(new Date(instant), timezone, "yyyy-MM-dd'T'HH:mm"));
}

/** As on the server, a time in a daylight-saving gap or overlap takes the offset before it. */
export function convertToInstant(localTime: LocalTime, timezone: string): string {
  const isoText = formatLocalTime(localTime);
  const candidates = [-millisecondsInDay, millisecondsInDay].map((shift) => {
    const offset = formatInTimeZone(
      fromZonedTime(isoText, timezone).getTime() + shift,
      timezone,
      'XXX',
    );
    return Date.parse(isoText + offset);
  });
  const exactTime = candidates.find(
    (candidate) => formatLocalTime(convertToLocalTime(candidate, timezone)) === isoText,
  );
  return new Date(exactTime ?? Math.max(...candidates)).toISOString();
}

export function getNextFullHour(timezone: string): LocalTime {
  const { date, time } = convertToLocalTime(Date.now() + millisecondsInHour, timezone);
  return { date, time: `${time.slice(0, 2)}:00` };
}
