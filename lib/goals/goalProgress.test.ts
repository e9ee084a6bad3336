import { CURRENT_DATE } from '@/test/support/testData';
import { createSeries } from '@/test/support/weightSeries';

import { calculateGoalProgress } from './goalProgress';

it.each([
  [
    'a gain not yet started',
    70,
    80,
    [70],
    { status: 'inProgress', remainingDisplayValue: 10, completedFraction: 0 },
  ],
  [
    'a loss half done',
    90,
    80,
    [85],
    { status: 'inProgress', remainingDisplayValue: 5, completedFraction: 0.5 },
  ],
  ['a loss beyond its target', 90, 80, [79], { status: 'reached', remainingDisplayValue: 0 }],
  [
    'a new goal that only the lagging trend has passed',
    82,
    80.9,
    [80, 80, 80, 80, 80, 82],
    { status: 'inProgress' },
  ],
  ['a gain at its target', 70, 80, [80], { status: 'reached' }],
  ['one noisy entry at the target', 90, 80, [82, 82, 82, 82, 82, 80], { status: 'inProgress' }],
  [
    'maintenance within 1 kg',
    80,
    80,
    [80.8],
    { status: 'maintaining', remainingDisplayValue: 0.8 },
  ],
  ['maintenance beyond 1 kg', 80, 80, [78], { status: 'offTarget', remainingDisplayValue: 2 }],
])('reports %s', (_description, startWeightKg, targetWeightKg, weightsKg, expected) => {
  const goal = { startWeightKg, targetWeightKg, targetDate: null };

  expect(calculateGoalProgress(goal, createSeries(weightsKg), 'kg', CURRENT_DATE)).toMatchObject(
    expected,
  );
});
