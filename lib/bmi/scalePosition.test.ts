import { getScalePosition } from './scalePosition';

it.each([
  [{ kind: 'adult', bmi: 9 }, 0, 0],
  [{ kind: 'adult', bmi: 24.96 }, 2, 0],
  [{ kind: 'adult', bmi: 27.5 }, 2, 0.5],
  [{ kind: 'adult', bmi: 70 }, 3, 1],
  [{ kind: 'child', percentile: 45 }, 1, 0.5],
])('positions %j in band %i at fraction %f', (assessment, bandIndex, bandFraction) => {
  expect(getScalePosition(assessment)).toEqual({ bandIndex, bandFraction });
});
