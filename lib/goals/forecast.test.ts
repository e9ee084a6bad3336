import fc from 'fast-check';

import { CURRENT_DATE, SEEDED_RUNS } from '@/test/support/testData';
import { createLinearSeries } from '@/test/support/weightSeries';

import { forecastGoal } from './forecast';

it.each([
  [-10, '2027-05', '2027-07'],
  [-0.5, '2027-01', '2027-02'],
])('projects %f kg at 0.5 kg a week to the months %s to %s', (remainingKg, min, max) => {
  expect(forecastGoal(createLinearSeries(12, 7, -0.5), remainingKg, CURRENT_DATE).months).toEqual({
    min,
    max,
  });
});

it.each([
  ['tooFewEntries', createLinearSeries(7, 7, -0.5), CURRENT_DATE],
  ['noRecentEntries', createLinearSeries(12, 7, -0.5), '2027-03-01'],
  ['noClearDirection', createLinearSeries(12, 7, 0), CURRENT_DATE],
  ['movingAway', createLinearSeries(12, 7, 0.5), CURRENT_DATE],
  ['tooDistant', createLinearSeries(12, 7, -0.06), CURRENT_DATE],
])('gives no projection with the reason %s', (status, entries, currentDate) => {
  expect(forecastGoal(entries, -10, currentDate)).toEqual({ status });
});

it.each([
  [-0.5, 'projected'],
  [0, 'noClearDirection'],
  [0.5, 'movingAway'],
])('keeps the status of a rate of %f with any one noisy entry', (weeklyRateKg, expected) => {
  const property = fc.property(
    fc.nat(19),
    fc.double({ min: -8, max: 8, noNaN: true }),
    fc.constantFrom(1, 7),
    (index, noiseKg, intervalDays) => {
      const entries = createLinearSeries(20, intervalDays, weeklyRateKg);
      entries[index].weightKg += noiseKg;

      expect(forecastGoal(entries, -10, CURRENT_DATE).status).toBe(expected);
    },
  );
  fc.assert(property, SEEDED_RUNS);
});
