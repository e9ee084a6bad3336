import { range } from 'd3-array';

import { ADULT, createMeasurement, CURRENT_DATE } from '@/test/support/testData';

import { isDuplicate, partitionMeasurements } from './entryRules';

const EMPTY_DESTINATION = { profile: ADULT, entries: [], currentDate: CURRENT_DATE };

it.each([
  [createMeasurement(CURRENT_DATE, 70.004, 180), true],
  [createMeasurement(CURRENT_DATE, 70.01), false],
  [createMeasurement('2027-01-07', 70), false],
])('reports whether %j duplicates 70 kg today', (measurement, expected) => {
  expect(isDuplicate(measurement, createMeasurement(CURRENT_DATE, 70))).toBe(expected);
});

it.each([
  ['invalidDate', createMeasurement('2026-02-30', 70)],
  ['futureDate', createMeasurement('2027-01-09', 70)],
  ['outsideAgeRange', createMeasurement('2009-03-13', 70)],
  ['weightOutOfRange', createMeasurement(CURRENT_DATE, NaN)],
  ['heightOutOfRange', createMeasurement(CURRENT_DATE, 70, 251)],
])('rejects a measurement with %s', (error, measurement) => {
  expect(partitionMeasurements([measurement], EMPTY_DESTINATION).rejected).toEqual([
    { measurement, error },
  ]);
});

it('finds duplicates within one batch', () => {
  const measurement = createMeasurement(CURRENT_DATE, 70);

  const partition = partitionMeasurements([measurement, measurement], EMPTY_DESTINATION);

  expect(partition).toEqual({ accepted: [measurement], duplicates: [measurement], rejected: [] });
});

it('rejects the 51st measurement of a day', () => {
  const measurements = range(51).map((index) => createMeasurement(CURRENT_DATE, 60 + index));

  const { rejected } = partitionMeasurements(measurements, EMPTY_DESTINATION);

  expect(rejected).toEqual([{ measurement: measurements[50], error: 'dayLimitReached' }]);
});
