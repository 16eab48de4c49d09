import {
  findAwayReminderTime,
  getReminderBaseTime,
  getReminderTimes,
  suggestAwayReminderTime,
} from '@/stains/rules/reminder.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildCase } from '../support/case-builders';

// A date-time without an offset is parsed in the local time zone.
test.each([
  ['2027-01-08T07:00', '2027-01-08T19:00'],
  ['2027-01-08T17:30', '2027-01-08T19:00'],
  ['2027-01-08T17:31', '2027-01-08T20:00'],
  ['2027-01-08T20:15', '2027-01-08T22:00'],
  ['2027-01-08T21:30', '2027-01-08T23:00'],
  ['2027-01-08T21:31', '2027-01-09T08:00'],
  ['2027-12-31T23:59', '2028-01-01T08:00'],
  ['2027-01-09T02:00', '2027-01-09T08:00'],
])('suggestAwayReminderTime at %s returns %s', (now, expected) => {
  expect(suggestAwayReminderTime(new Date(now))).toEqual(new Date(expected));
});

describe('findAwayReminderTime', () => {
  const stainCase = buildCase({ awayReminderAt: getTimeAfter(3600).toISOString() });

  test('returns a time in the future', () => {
    expect(findAwayReminderTime(stainCase, getTimeAfter(0))).toEqual(getTimeAfter(3600));
  });

  test('returns null once the time has passed', () => {
    expect(findAwayReminderTime(stainCase, getTimeAfter(3600))).toBeNull();
  });
});

test('getReminderTimes offers one hour, three hours and the evening, on quarter hours', () => {
  const { times } = getReminderTimes(getReminderBaseTime(new Date(2027, 0, 8, 13, 5)));

  expect(times.map(time => new Date(time))).toEqual([
    new Date(2027, 0, 8, 14, 15),
    new Date(2027, 0, 8, 16, 15),
    new Date(2027, 0, 8, 19, 0),
  ]);
});
