import { createMeasurement } from '@/test/support/testData';

import { estimateBodyFat, estimateEnergy } from './estimates';

const MEASUREMENT = createMeasurement('2020-06-01', 100, 200);

function createPerson(ageYears, sex = 'male') {
  return { sex, birthDate: `${2020 - ageYears}-06-01` };
}

it.each([
  ['male', 23],
  ['female', 33.8],
])('estimates the body fat of a %s aged 40 with BMI 25 as %f', (sex, expected) => {
  expect(estimateBodyFat(createPerson(40, sex), MEASUREMENT).bodyFatPercent).toBeCloseTo(
    expected,
    6,
  );
});

it.each([
  ['male', 'sedentary', 2055, 2466],
  ['male', 'light', 2055, 2826],
  ['male', 'moderate', 2055, 3185],
  ['male', 'active', 2055, 3545],
  ['female', 'very_active', 1889, 3589],
])('estimates the energy of a %s at level %s', (sex, activityLevel, restingKcal, dailyKcal) => {
  expect(estimateEnergy(createPerson(40, sex), MEASUREMENT, activityLevel)).toMatchObject({
    restingKcal,
    dailyKcal,
  });
});

it.each([
  [20, 'estimated'],
  [83, 'estimated'],
  [84, 'outsideRange'],
])('gives body fat at age %i the status %s', (ageYears, expected) => {
  expect(estimateBodyFat(createPerson(ageYears), MEASUREMENT).status).toBe(expected);
});

it.each([
  [13.84, 'outsideRange'],
  [13.85, 'estimated'],
  [40.94, 'estimated'],
  [40.95, 'outsideRange'],
])('gives body fat at BMI %f the status %s', (bmi, expected) => {
  expect(estimateBodyFat(createPerson(40), { ...MEASUREMENT, weightKg: 4 * bmi }).status).toBe(
    expected,
  );
});

it.each([
  [20, 'estimated'],
  [78, 'estimated'],
  [79, 'outsideRange'],
])('gives energy at age %i the status %s', (ageYears, expected) => {
  expect(estimateEnergy(createPerson(ageYears), MEASUREMENT, 'light').status).toBe(expected);
});

it('treats a non-positive energy as outside the range', () => {
  expect(
    estimateEnergy(createPerson(70, 'female'), createMeasurement('2020-06-01', 2, 50), 'light')
      .status,
  ).toBe('outsideRange');
});
