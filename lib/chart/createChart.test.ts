import { extent } from 'd3-array';
import fc from 'fast-check';

import {
  ADULT,
  CHILD,
  createMeasurement,
  CURRENT_DATE,
  FORMER_CHILD,
  METRIC_LOCALE,
  SEEDED_RUNS,
} from '@/test/support/testData';
import { createLinearSeries, createSeries } from '@/test/support/weightSeries';

import { createChartFrame, findNearestPoint } from './chartFrame';
import { createChartLayers } from './chartLayers';
import { createChart } from './createChart';
import { downsamplePoints } from './downsample';
import { createMetric } from './metrics';

function createModel(
  entries,
  { details = ADULT, metricName = 'weight', weightUnit = 'kg', period = 'All', goal = null } = {},
) {
  const profile = { ...details, weightUnit, heightUnit: 'ftin' };
  const metric = createMetric(metricName, profile, METRIC_LOCALE);
  return createChart({
    profile,
    entries,
    goal,
    metric,
    period,
    currentDate: CURRENT_DATE,
    locale: METRIC_LOCALE,
  });
}

it.each([
  ['1M', ['8 Dec', '15 Dec', '22 Dec', '1 Jan', '8 Jan']],
  ['1Y', ['Apr', 'Jul', 'Oct', '2027']],
  ['All', ['2018', '2020', '2022', '2024', '2026']],
])('puts the ticks of period %s on round dates', (period, expected) => {
  expect(
    createModel(createLinearSeries(365, 10, 0), { period }).xAxis.ticks.map((tick) => tick.label),
  ).toEqual(expected);
});

it('puts the ticks of stones on whole and half stones', () => {
  const { yAxis } = createModel(createSeries([70, 77], 60), { weightUnit: 'st' });

  expect(yAxis.ticks.map((tick) => tick.label)).toEqual(['11 st', '11 st 7', '12 st']);
});

it.each([
  [78, true],
  [60, false],
])(
  'reports whether a goal of %i kg is on the axis of entries near 81 kg',
  (targetWeightKg, expected) => {
    const { goal, yAxis } = createModel(createSeries([82, 80], 7), { goal: { targetWeightKg } });

    expect(goal.value > yAxis.range.min).toBe(expected);
  },
);

it('computes the curves of a girl at 24 months as CDC publishes them', () => {
  const { referenceCurves } = createModel([createMeasurement('2021-01-08', 12, 85)], {
    details: CHILD,
    metricName: 'bmi',
  });

  expect(referenceCurves.map((curve) => curve.points[0].y.toFixed(1))).toEqual([
    '19.1',
    '18.0',
    '16.4',
    '14.4',
  ]);
});

it('selects the nearest of several entries on one day', () => {
  const model = createModel(createSeries([80, 83, 81], 0));
  const frame = createChartFrame(model, 300, 200);

  expect(findNearestPoint(model.entryPoints, { x: 150, y: 0 }, frame).entry.weightKg).toBe(83);
});

it('keeps the extremes within 200 points', () => {
  const property = fc.property(
    fc.array(fc.nat(), { minLength: 201, maxLength: 900, size: 'max' }),
    (values) => {
      const points = downsamplePoints(values.map((y, x) => ({ x, y })));

      expect(points.length).toBeLessThanOrEqual(200);
      expect(extent(points, (point) => point.y)).toEqual(extent(values));
    },
  );
  fc.assert(property, SEEDED_RUNS);
});

it('draws every point of any chart inside the plot', () => {
  const viewArbitrary = fc.constantFrom(
    ...['weight', 'bmi'].map((metricName) => ({ details: ADULT, metricName })),
    ...['percentile', 'bmi', 'weight', 'height'].flatMap((metricName) =>
      [CHILD, FORMER_CHILD].map((details) => ({ details, metricName })),
    ),
  );
  const weightsArbitrary = fc.array(fc.integer({ min: 2, max: 400 }), { minLength: 1 });
  const property = fc.property(
    viewArbitrary,
    fc.constantFrom('3M', '1Y', 'All'),
    weightsArbitrary,
    fc.constantFrom(0, 1, 100),
    (view, period, weightsKg, intervalDays) => {
      const model = createModel(createSeries(weightsKg, intervalDays, '2026-11-30'), {
        ...view,
        period,
      });

      const points = createChartLayers(model, createChartFrame(model, 300, 200)).flatMap(
        (layer) => layer.points,
      );

      expect(points.filter(({ x, y }) => !(x >= 0 && x <= 300 && y >= 0 && y <= 200))).toEqual([]);
    },
  );
  fc.assert(property, SEEDED_RUNS);
});
