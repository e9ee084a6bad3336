import fc from 'fast-check';

import { roundRangeInwards, WEIGHT_UNITS } from '@/lib/units/units';
import { SEEDED_RUNS } from '@/test/support/testData';

import { calculateHealthyRangeKg, classifyAdultBmi } from './adultBmi';
import { calculateBmi, roundBmi } from './bmi';

it('returns the unrounded BMI', () => {
  expect(calculateBmi(95, 170)).toBeCloseTo(32.871972, 6);
});

it.each([
  [24.93, 24.9],
  [24.95, 25],
  [calculateBmi(64, 160), 25],
  [calculateBmi(63.872, 160), 25],
])('rounds BMI %f half up to %f', (bmi, expected) => {
  expect(roundBmi(bmi)).toBe(expected);
});

it.each([
  [18.44, 'underweight'],
  [18.45, 'normal'],
  [24.93, 'normal'],
  [24.95, 'preObesity'],
  [29.94, 'preObesity'],
  [29.95, 'obesity1'],
  [34.94, 'obesity1'],
  [34.95, 'obesity2'],
  [39.94, 'obesity2'],
  [39.95, 'obesity3'],
])('classifies BMI %f by its displayed value as %s', (bmi, expected) => {
  expect(classifyAdultBmi(bmi)).toBe(expected);
});

it('classifies both displayed ends of any healthy range as normal', () => {
  const property = fc.property(
    fc.double({ min: 50, max: 250, noNaN: true }),
    fc.constantFrom(...WEIGHT_UNITS),
    (heightCm, unit) => {
      const { min, max } = roundRangeInwards(calculateHealthyRangeKg(heightCm), unit);

      expect(
        [min, max].map((weightKg) => classifyAdultBmi(calculateBmi(weightKg, heightCm))),
      ).toEqual(['normal', 'normal']);
    },
  );
  fc.assert(property, SEEDED_RUNS);
});
