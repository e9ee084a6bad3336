import { METRIC_LOCALE } from '@/test/support/testData';

import { formatAge, formatDate } from './dateFormat';

it.each([
  ['dmy', '8 Jan 2027'],
  ['mdy', 'Jan 8, 2027'],
  ['ymd', '2027 Jan 8'],
])('formats 8 January in %s order as %s', (dateOrder, expected) => {
  expect(formatDate('2027-01-08', 'medium', { ...METRIC_LOCALE, dateOrder })).toBe(expected);
});

it.each([
  ['1989-03-14', '2027-01-08', '37 years'],
  ['2023-09-08', '2027-01-08', '3 years 4 months'],
  ['2026-12-01', '2027-01-08', '1 month'],
  ['2024-02-29', '2027-02-28', '2 years 11 months'],
])('formats the age from %s to %s as %s', (birthDate, date, expected) => {
  expect(formatAge(birthDate, date, METRIC_LOCALE)).toBe(expected);
});
