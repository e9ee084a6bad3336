import { createMeasurement, CURRENT_DATE } from '@/test/support/testData';

import { createGoal, isTargetTooLow } from './goalRules';

it.each([
  [53.3, 60, true],
  [53.5, 60, false],
  [50, 45, false],
])(
  'reports whether %f kg is too low from %f kg at 170 cm',
  (targetWeightKg, currentWeightKg, expected) => {
    expect(isTargetTooLow(targetWeightKg, createMeasurement(CURRENT_DATE, currentWeightKg))).toBe(
      expected,
    );
  },
);

it.each([
  [75, 90],
  [88, 85],
])(
  'edits a loss from 90 kg to the target %i kg with the start %i kg',
  (targetWeightKg, startWeightKg) => {
    const previousGoal = { startWeightKg: 90, targetWeightKg: 80 };

    expect(
      createGoal(
        { targetWeightKg },
        createMeasurement(CURRENT_DATE, 85),
        previousGoal,
        CURRENT_DATE,
      ),
    ).toMatchObject({ startWeightKg });
  },
);
