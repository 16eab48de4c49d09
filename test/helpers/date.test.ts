import { formatCountdown, formatDate, formatTime, getDayNumber } from '@/helpers/date.helper';

test.each([
  [0, '0:00'],
  [238, '3:58'],
  [3599, '59:59'],
  [3605, '1:00:05'],
])('formatCountdown formats %i s as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

test('formatDate uses the given language', () => {
  expect(formatDate(new Date(2027, 0, 2), 'longDay', 'ru')).toBe('2 января');
});

test('getDayNumber increases at local midnight', () => {
  const eveningDayNumber = getDayNumber(new Date(2027, 0, 2, 23, 59));

  expect(getDayNumber(new Date(2027, 0, 3, 0, 0))).toBe(eveningDayNumber + 1);
});

test.each([
  ['en', 'h23', /^00:05$/],
  ['en', 'h12', /^12:05\sAM$/],
  ['ru', 'h12', /^12:05\sAM$/],
] as const)('formatTime with language=%s uses hourCycle=%s', (language, hourCycle, pattern) => {
  expect(formatTime(new Date(2027, 0, 2, 0, 5), language, hourCycle)).toMatch(pattern);
});

test('formatDate uses the order of countryCode', () => {
  expect(formatDate(new Date(2027, 0, 9), 'dayWithYear', 'en', 'GB')).toBe('9 Jan 2027');
});
