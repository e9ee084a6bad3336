import { ADULT, CHILD, CURRENT_DATE, FORMER_CHILD } from '@/test/support/testData';

import { findBirthDateError, findNameError, getEntryDateRange } from './profileRules';

it.each([
  ['child', '2025-01-09', 'tooYoungForChild'],
  ['child', '2025-01-08', null],
  ['child', '2007-01-09', null],
  ['child', '2007-01-08', 'tooOldForChild'],
  ['adult', '2007-01-09', 'tooYoungForAdult'],
  ['adult', '2007-01-08', null],
  ['adult', '1990-02-30', 'birthDateInvalid'],
  ['child', '2027-01-09', 'birthDateInvalid'],
])('validates kind %s with birth date %s as %s', (kind, birthDate, expected) => {
  expect(
    findBirthDateError(
      { kind, birthDate },
      { currentDate: CURRENT_DATE, allowsFormerChild: false },
    ),
  ).toBe(expected);
});

it.each([
  ['  ', 'nameEmpty'],
  ['x'.repeat(40), null],
  ['x'.repeat(41), 'nameTooLong'],
])('validates the name "%s" as %s', (name, expected) => {
  expect(findNameError(name)).toBe(expected);
});

it.each([
  { ...ADULT, min: '2009-03-14', max: CURRENT_DATE },
  { ...CHILD, min: '2021-01-08', max: CURRENT_DATE },
  { ...FORMER_CHILD, min: '2008-12-01', max: '2026-11-30' },
])(
  'allows entries from $min to $max for kind $kind born $birthDate',
  ({ min, max, ...profile }) => {
    expect(getEntryDateRange(profile, CURRENT_DATE)).toEqual({ min, max });
  },
);
