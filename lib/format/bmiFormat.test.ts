import { METRIC_LOCALE } from '@/test/support/testData';

import { formatPercentile } from './bmiFormat';

it.each([
  [0.09, '<0.1'],
  [0.1, '0.1'],
  [4.96, '4.9'],
  [54.03, '54.0'],
  [84.96, '84.9'],
  [85, '85.0'],
  [94.99, '94.9'],
  [99.9, '99.9'],
  [99.91, '>99.9'],
])('formats percentile %f as %s', (percentile, expected) => {
  expect(formatPercentile(percentile, METRIC_LOCALE)).toBe(expected);
});
