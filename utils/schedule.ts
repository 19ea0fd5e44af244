import { addMonths } from 'date-fns/addMonths';

import type { LocalTime } from './local-time';

export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const WORKDAYS = 'MO,TU,WE,TH,FR';
/** The FREQ part behind each choice of the picker. */
export const BASE_FREQUENCIES = {
  hourly: 'hourly',
  daily: 'daily',
  weekdays: 'weekly',
  weekly: 'weekly',
  monthly: 'monthly',
  monthEnd: 'monthly',
  yearly: 'yearly',
} as const;

export type RepeatingFrequency = keyof typeof BASE_FREQUENCIES;
export const REPEATING_FREQUENCIES = Object.keys(BASE_FREQUENCIES) as RepeatingFrequency[];

/** `custom` is a rule that an agent wrote and that the picker cannot express. */
export type Frequency = RepeatingFrequency | 'once' | 'custom';

/** What the schedule picker edits: a start and an RRULE. */
export interface Schedule extends LocalTime {
  frequency: Frequency;
  interval: number;
  weekdays: Weekday[];
  monthDay: number;
  endDate: string | null;
  customRule: string;
}

type RuleParts = Record<string, string | undefined>;

/** Returns the weekday and the day of the month of `date`, as schedule fields. */
export function getDayFields(date: string): Pick<Schedule, 'weekdays' | 'monthDay'> {
  const day = new Date(date);
  const weekdayIndex = (day.getUTCDay() + 6) % 7;
  return { weekdays: WEEKDAYS.slice(weekdayIndex, weekdayIndex + 1), monthDay: day.getUTCDate() };
}

/** Returns the date a month after `startDate` or today, whichever is later. */
export function getDefaultEndDate(startDate: string): string {
  return addMonths(Math.max(Date.parse(startDate), Date.now()), 1)
    .toISOString()
    .slice(0, 10);
}

function buildRuleParts(schedule: Schedule, frequency: RepeatingFrequency): RuleParts {
  const dayParts: Partial<Record<Frequency, RuleParts>> = {
    weekdays: { BYDAY: WORKDAYS },
    weekly: { BYDAY: schedule.weekdays.join(',') },
    monthly: { BYMONTHDAY: String(schedule.monthDay) },
    monthEnd: { BYMONTHDAY: '-1' },
  };
  const hasInterval = schedule.interval > 1 && frequency !== 'weekdays';
  return {
    FREQ: BASE_FREQUENCIES[frequency].toUpperCase(),
    ...(hasInterval && { INTERVAL: String(schedule.interval) }),
    ...dayParts[frequency],
    ...(schedule.endDate && { UNTIL: schedule.endDate.replaceAll('-', '') }),
  };
}

/** Returns the RRULE text, which is empty for a schedule that does not repeat. */
export function buildRule(schedule: Schedule): string {
  if (schedule.frequency === 'once') return '';
  if (schedule.frequency === 'custom') return schedule.customRule;
  return Object.entries(buildRuleParts(schedule, schedule.frequency))
    .map((part) => part.join('='))
    .join(';');
}

/** Reads `rrule`. It gets a named frequency only if building it again keeps every part. */
export function parseSchedule(rrule: string | null, start: LocalTime): Schedule {
  const customSchedule: Schedule = {
    ...start,
    ...getDayFields(start.date),
    frequency: 'custom',
    interval: 1,
    endDate: null,
    customRule: rrule ?? '',
  };
  if (!rrule) return { ...customSchedule, frequency: 'once' };

  const { BYHOUR, BYMINUTE, ...parts }: RuleParts = Object.fromEntries(
    rrule
      .toUpperCase()
      .replace(/^RRULE:| /g, '')
      .split(';')
      .filter((part) => !['', 'INTERVAL=1', 'BYSECOND=0'].includes(part))
      .map((part) => part.split('=')),
  );
  const time = [BYHOUR ?? start.time.slice(0, 2), BYMINUTE ?? start.time.slice(3)]
    .map((digits) => digits.padStart(2, '0'))
    .join(':');
  if (!/^\d\d:\d\d$/.test(time) || (BYHOUR && parts.FREQ === 'HOURLY')) return customSchedule;

  const schedule: Schedule = {
    ...customSchedule,
    time,
    interval: Number(parts.INTERVAL ?? 1),
    ...(parts.BYDAY && { weekdays: WEEKDAYS.filter((day) => parts.BYDAY?.includes(day)) }),
    ...(parts.BYMONTHDAY && { monthDay: Math.abs(Number(parts.BYMONTHDAY)) }),
    endDate: parts.UNTIL?.slice(0, 8).replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3') ?? null,
  };
  const frequency = REPEATING_FREQUENCIES.find((candidate) => {
    if (candidate === 'weekdays' && !parts.BYDAY) return false;
    const candidateParts = buildRuleParts(schedule, candidate);
    return Object.entries(parts).every(([name, value]) => candidateParts[name] === value);
  });
  return frequency ? { ...schedule, frequency } : customSchedule;
}
