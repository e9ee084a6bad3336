import { max, range } from 'd3-array';
import fc from 'fast-check';

import { SEEDED_RUNS } from '@/test/support/testData';
import { createLinearSeries, createSeries } from '@/test/support/weightSeries';

import { calculateWeeklyRate } from './weeklyRate';
import { calculateRecentTrend, calculateWeightTrend } from './weightTrend';

function getMaxDeviationKg(entries, expectedKg) {
  return max(calculateWeightTrend(entries), (point) => Math.abs(point.trendWeightKg - expectedKg));
}

it('returns no points for no entries', () => {
  expect(calculateWeightTrend([])).toEqual([]);
});

describe.each([1, 7])('with entries every %i days', (intervalDays) => {
  it('reads a steady loss of 0.5 kg a week as 0.5', () => {
    expect(calculateWeeklyRate(createLinearSeries(30, intervalDays, -0.5)).rateKg).toBeCloseTo(
      -0.5,
      6,
    );
  });

  it('lags a steady loss by less than 0.15 kg', () => {
    expect(
      calculateWeightTrend(createLinearSeries(60, intervalDays, -0.5)).at(-1).trendWeightKg,
    ).toBeLessThan(80.15);
  });

  it.each([
    [8, 0],
    [26, 15],
    [26, 29],
    [54, 29],
    [106, 29],
  ])('ignores %i kg at index %i among entries of 80', (outlierKg, index) => {
    const weightsKg = Array(30).fill(80).with(index, outlierKg);

    expect(getMaxDeviationKg(createSeries(weightsKg, intervalDays), 80)).toBe(0);
  });
});

it('follows the first entry after 12 kg lost in a gap of 90 days', () => {
  const entries = [...createSeries(Array(60).fill(92), 1, '2026-10-10'), ...createSeries([80])];

  expect(calculateWeightTrend(entries).at(-1).trendWeightKg).toBeLessThan(80.2);
});

it('follows a sudden change once three entries confirm it', () => {
  const entries = createSeries([...Array(30).fill(80), 72, 72, 72]);

  expect(calculateWeightTrend(entries).at(-1).trendWeightKg).toBe(72);
});

it('smooths daily noise of 0.5 kg to less than 0.15 kg', () => {
  expect(
    getMaxDeviationKg(createSeries(range(60).map((index) => 79.5 + (index % 2))), 80),
  ).toBeLessThan(0.15);
});

it('gives the same latest value from recent entries as from the whole diary', () => {
  const entries = createSeries(range(1000).map((index) => 80 + 3 * Math.sin(index / 40)));

  expect(calculateRecentTrend(entries, 999)[0].trendWeightKg).toBeCloseTo(
    calculateWeightTrend(entries)[999].trendWeightKg,
    3,
  );
});

it('returns one finite point per entry for any diary', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 2, max: 400 })),
    fc.constantFrom(0, 1, 900),
    (weightsKg, intervalDays) => {
      const points = calculateWeightTrend(createSeries(weightsKg, intervalDays));

      expect(points.filter((point) => Number.isFinite(point.trendWeightKg))).toHaveLength(
        weightsKg.length,
      );
    },
  );
  fc.assert(property, SEEDED_RUNS);
});

it('gives no rate for less than a week of entries', () => {
  expect(calculateWeeklyRate(createLinearSeries(7, 1, -0.5))).toBeNull();
});

it('gives no rate across a long gap', () => {
  expect(
    calculateWeeklyRate([...createSeries([92, 92, 92], 7, '2026-10-10'), ...createSeries([80])]),
  ).toBeNull();
});

it.each([
  [1, 84.5],
  [7, 86],
  [30, 91],
  [90, 106],
])('ignores a spike among entries %i days apart at %f kg', (intervalDays, spikeKg) => {
  expect(getMaxDeviationKg(createSeries([80, 80, 80, spikeKg, 80, 80], intervalDays), 80)).toBe(0);
});

it('keeps the first entry of a fast loss from a high weight', () => {
  const [firstPoint] = calculateWeightTrend(createSeries([150, 138, 131, 125, 120], 30));

  expect(firstPoint.trendWeightKg).toBeGreaterThan(149);
});

it('bases the rate of a sparse diary on the last four months', () => {
  expect(calculateWeeklyRate(createSeries([90, 88, 86, 84, 82, 80, 78, 80, 82], 30)).rateKg).toBe(
    0,
  );
});
