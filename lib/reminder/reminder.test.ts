import { getISODay } from 'date-fns/getISODay';
import fc from 'fast-check';

import { SEEDED_RUNS } from '@/test/support/testData';

import { getNextOccurrence } from './reminder';

const MONDAY_AT_8 = { weekday: 1, hour: 8, minute: 0 };

it.each([
  ['just before the time', '2027-01-11T07:59:59', '2027-01-11T08:00:00'],
  ['exactly at the time', '2027-01-11T08:00:00', '2027-01-18T08:00:00'],
  ['later in the week', '2027-01-08T09:41:30', '2027-01-11T08:00:00'],
  ['before the clock change in Los Angeles', '2027-03-08T09:00:00', '2027-03-15T08:00:00'],
  ['before the clock change in Auckland', '2027-03-29T09:00:00', '2027-04-05T08:00:00'],
])('finds the next Monday at 08:00 local time from %s', (_description, currentTime, expected) => {
  expect(getNextOccurrence(MONDAY_AT_8, new Date(currentTime))).toEqual(new Date(expected));
});

it('returns a future time on the chosen weekday for any schedule', () => {
  const scheduleArbitrary = fc.record({
    weekday: fc.integer({ min: 1, max: 7 }),
    hour: fc.nat(23),
    minute: fc.nat(59),
  });
  const timeArbitrary = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(scheduleArbitrary, timeArbitrary, (schedule, currentTime) => {
    const occurrence = getNextOccurrence(schedule, currentTime);

    expect(occurrence.getTime()).toBeGreaterThan(currentTime.getTime());
    expect(getISODay(occurrence)).toBe(schedule.weekday);
  });
  fc.assert(property, SEEDED_RUNS);
});
