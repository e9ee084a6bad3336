import fc from 'fast-check';

import { SEEDED_RUNS } from '@/test/support/testData';

import { getAgeYears, getBirthday } from './age';
import { addCalendarDays, countDaysBetween, getCalendarDate, isCalendarDate } from './calendarDate';

const dayCountArbitrary = fc.integer({ min: -30_000, max: 30_000 });

it.each(['00:00:00', '23:59:59'])('keeps 8 January at local time %s', (time) => {
  expect(getCalendarDate(new Date(`2027-01-08T${time}`))).toBe('2027-01-08');
});

it.each([
  ['2024-02-29', true],
  ['2025-02-29', false],
  ['2025-13-01', false],
  ['2025-1-1', false],
])('reports whether %s exists', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

it('counts the days that were added, across any clock change', () => {
  const property = fc.property(dayCountArbitrary, (dayCount) => {
    expect(countDaysBetween('2000-01-01', addCalendarDays('2000-01-01', dayCount))).toBe(dayCount);
  });
  fc.assert(property, SEEDED_RUNS);
});

it('completes a year of age exactly on the birthday', () => {
  const property = fc.property(dayCountArbitrary, fc.constantFrom(2, 20), (dayCount, ageYears) => {
    const birthDate = addCalendarDays('2000-02-29', dayCount);

    const birthday = getBirthday(birthDate, ageYears);

    expect(getAgeYears(birthDate, birthday)).toBe(ageYears);
    expect(getAgeYears(birthDate, addCalendarDays(birthday, -1))).toBe(ageYears - 1);
  });
  fc.assert(property, { ...SEEDED_RUNS, examples: [[0, 2]] });
});
