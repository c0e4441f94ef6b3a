import { expect, test } from 'vitest';
import { lagosDay, parseLagosTime } from './lagosTime';
import { formatClockTime, nextOpening } from './openingHours';
import { hoursByDay } from './shopWording';

const at = (lagosTime: string) => parseLagosTime(lagosTime)!;
const mondays = [{ weekday: 1, opens: '09:00', closes: '17:00' }];
const saturdayNights = [{ weekday: 6, opens: '18:00', closes: '02:00' }];

test.each([
  [mondays, '2027-01-04T08:59', '2027-01-04T09:00'],
  [mondays, '2027-01-04T09:00', null],
  [mondays, '2027-01-04T17:00', '2027-01-11T09:00'],
  [saturdayNights, '2027-01-10T01:30', null],
  [saturdayNights, '2027-01-10T02:00', '2027-01-16T18:00'],
])('with hours %j, at %s the next opening is %s', (hours, now, opening) => {
  expect(nextOpening(hours, at(now))).toEqual(opening && at(opening));
});

test('days and typed times are Lagos ones', () => {
  expect(lagosDay('2026-12-31T23:30:00Z')).toBe('2027-01-01');
  expect(at('2027-01-01T00:30')).toEqual(new Date('2026-12-31T23:30:00Z'));
  expect(parseLagosTime('2027-02-30T09:00')).toBeNull();
  expect(formatClockTime('17:30')).toBe('5:30 pm');
});

test('a day that never closes is not shown as midnight to midnight', () => {
  const always = { weekday: 2, opens: '00:00', closes: '00:00' };
  expect(hoursByDay([...mondays, always]).slice(0, 3)).toEqual([
    ['Monday', '9:00 am – 5:00 pm'],
    ['Tuesday', 'All day'],
    ['Wednesday', 'Closed'],
  ]);
});
