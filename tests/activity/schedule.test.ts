import { convertToInstant } from '@/utils/local-time';
import { buildRule, parseSchedule } from '@/utils/schedule';

const FRIDAY = { date: '2027-01-08', time: '09:00' };

test.each([
  ['FREQ=HOURLY;INTERVAL=3', 'hourly'],
  ['FREQ=DAILY;UNTIL=20270301', 'daily'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'weekdays'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU,WE,TH,FR', 'weekly'],
  ['FREQ=MONTHLY;BYMONTHDAY=15', 'monthly'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', 'monthEnd'],
  ['FREQ=MONTHLY;BYMONTHDAY=-3', 'custom'],
  ['FREQ=DAILY;BYHOUR=9,17', 'custom'],
  ['FREQ=DAILY;COUNT=5', 'custom'],
])('%s is read as %s and built again unchanged', (rrule, expectedFrequency) => {
  const schedule = parseSchedule(rrule, FRIDAY);

  expect([schedule.frequency, buildRule(schedule)]).toEqual([expectedFrequency, rrule]);
});

test.each([
  ['FREQ=WEEKLY', { frequency: 'weekly', weekdays: ['FR'] }],
  ['FREQ=MONTHLY', { frequency: 'monthly', monthDay: 8 }],
  ['RRULE:FREQ=DAILY;INTERVAL=1;BYHOUR=7;BYMINUTE=5', { frequency: 'daily', time: '07:05' }],
])('%s is read as %j', (rrule, expectedFields) => {
  expect(parseSchedule(rrule, FRIDAY)).toMatchObject(expectedFields);
});

test.each([
  ['2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['2027-03-14', '09:00', '2027-03-14T13:00:00.000Z'],
  ['2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('fault 3: %s %s in New York is %s', (date, time, expectedInstant) => {
  expect(convertToInstant({ date, time }, 'America/New_York')).toBe(expectedInstant);
});
