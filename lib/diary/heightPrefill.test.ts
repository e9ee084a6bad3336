import { createMeasurement } from '@/test/support/testData';

import { getHeightPrefill } from './heightPrefill';

const ENTRIES = [
  createMeasurement('2026-01-01', 24, 122),
  createMeasurement('2026-07-01', 25, 125),
];

it.each([
  ['2026-07-31', 125],
  ['2026-08-01', null],
  ['2025-12-02', 122],
  ['2026-04-01', null],
])('prefills the height of a child on %s with %s', (measuredAt, expected) => {
  expect(getHeightPrefill({ kind: 'child', heightCm: 125 }, ENTRIES, measuredAt)).toBe(expected);
});

it('prefills the latest height of an adult at any age of the entry', () => {
  expect(getHeightPrefill({ kind: 'adult', heightCm: 125 }, ENTRIES, '2030-01-01')).toBe(125);
});
