import { createDateFormatter } from '@/utils/date-format';

test.each([
  ['en', 'Thu, Jan 9, 2020, 9:00\u00A0AM'],
  ['es', 'jue, 9 ene 2020, 09:00'],
  ['zh', '2020年1月9日 周四 上午\u00A09:00'],
] as const)('formats an instant in the given zone for language %s', (language, expected) => {
  const { formatDateTime } = createDateFormatter(language, 'America/Los_Angeles');
  expect(formatDateTime('2020-01-09T17:00:00Z')).toBe(expected);
});

test.each([
  ['America/Los_Angeles', '2020-01-09T17:00:00Z', 'Los Angeles (GMT-8)'],
  ['America/Los_Angeles', '2020-07-09T17:00:00Z', 'Los Angeles (GMT-7)'],
  ['Asia/Kolkata', '2020-01-09T03:30:00Z', 'Kolkata (GMT+5:30)'],
])('names the zone %s with its offset at %s', (timezone, instant, expected) => {
  expect(createDateFormatter('en', timezone).formatZone(instant)).toBe(expected);
});
