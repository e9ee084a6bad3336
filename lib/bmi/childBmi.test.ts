import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { CHILD, CURRENT_DATE } from '@/test/support/testData';

import { calculateBmi } from './bmi';
import { calculateBmiAtZScore, calculateZScore } from './cdcReference';
import { assessChildBmi, classifyPercentile } from './childBmi';

/** 300 random children with the results of CDC's R package cdcanthro 0.7.0. */
const REFERENCE_CASES = Papa.parse(readFileSync('test/fixtures/cdcanthro-results.csv', 'utf8'), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
}).data;

it.each(REFERENCE_CASES)('matches cdcanthro for a $sex aged $age_months months', (reference) => {
  const result = assessChildBmi({
    sex: reference.sex,
    birthDate: reference.birth_date,
    measuredAt: reference.measurement_date,
    bmi: calculateBmi(reference.weight_kg, reference.height_cm),
  });

  expect(result).toMatchObject({
    ageMonths: expect.closeTo(reference.age_months, 4),
    percentile: expect.closeTo(reference.expected_lms_percentile, 3),
    extendedPercentile: expect.closeTo(reference.expected_extended_percentile, 3),
    percentOfP95: expect.closeTo(reference.expected_percent_of_p95, 3),
  });
});

it.each([
  [4.99, 'underweight'],
  [5, 'healthyWeight'],
  [84.99, 'healthyWeight'],
  [85, 'overweight'],
  [94.99, 'overweight'],
  [95, 'obesity'],
])('classifies the unrounded percentile %f as %s', (percentile, expected) => {
  expect(classifyPercentile(percentile)).toBe(expected);
});

it('looks up a second birthday on day 730 at 24 months', () => {
  const medianBmiAt24Months = 16.57502768;

  const result = assessChildBmi({
    sex: 'male',
    birthDate: '2025-01-08',
    measuredAt: CURRENT_DATE,
    bmi: medianBmiAt24Months,
  });

  expect(result.percentile).toBeCloseTo(50, 4);
});

it('covers the day before the 20th birthday', () => {
  const result = assessChildBmi({ ...CHILD, measuredAt: '2039-01-07', bmi: 22 });

  expect(result.category).toBe('healthyWeight');
});

it('throws for an age below the table', () => {
  expect(() => assessChildBmi({ ...CHILD, measuredAt: '2020-01-08', bmi: 16 })).toThrow(
    'ageMonths must be in [24, 240.5]',
  );
});

it('uses the logarithmic form when L is 0', () => {
  const lms = { L: 0, M: 16, S: 0.1 };

  expect(calculateZScore(17.682735, lms)).toBeCloseTo(1, 5);
  expect(calculateBmiAtZScore(1, lms)).toBeCloseTo(17.682735, 5);
});
