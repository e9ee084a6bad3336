import { isInRange } from '@/lib/math/range';
import type { ColorToken } from '@/lib/theme/colors';
import { MAX_GAP_DAYS } from '@/lib/trend/weeklyRate';

import type { ChartFrame } from './chartFrame';
import type { ChartModel, Point } from './chartModel';
import { averagePoints, downsamplePoints } from './downsample';

export const DASH_PATTERN = [5, 5];
export const FADE_START_OPACITY = 0.35;
const TREND_BUCKET_COUNT = 70;
const MAX_RINGED_POINTS = 40;

/** One shape of a chart. A faded area runs from `FADE_START_OPACITY` at its top to transparent. */
export type ChartLayer = { points: readonly Point[]; color: ColorToken } & (
  | { kind: 'area'; isFaded?: boolean }
  | { kind: 'line'; thickness: number; isDashed?: boolean }
  | { kind: 'dots'; radius: number }
);

function getHorizontalPoints({ xAxis }: ChartModel, y: number): Point[] {
  return [
    { x: xAxis.range.min, y },
    { x: xAxis.range.max, y },
  ];
}

/** Extends a line down to the x axis at both ends. */
function closeArea({ yAxis }: ChartModel, points: readonly Point[]): Point[] {
  const getBasePoint = (point: Point | undefined): Point => ({
    x: point?.x ?? 0,
    y: yAxis.range.min,
  });
  return [getBasePoint(points[0]), ...points, getBasePoint(points.at(-1))];
}

function createBackgroundLayers(model: ChartModel): ChartLayer[] {
  const { referenceCurves, yAxis } = model;
  if (referenceCurves.length === 0) {
    return yAxis.ticks.map(({ value }) => ({
      kind: 'line',
      points: getHorizontalPoints(model, value),
      color: 'border',
      thickness: 1,
    }));
  }
  // Each opaque band covers the lower part of the one before it.
  const bands = [
    { points: getHorizontalPoints(model, yAxis.range.max), bandColor: 'chartHigh' as const },
    ...referenceCurves,
  ];
  return [
    ...bands.flatMap(({ points, bandColor }): ChartLayer[] =>
      bandColor ? [{ kind: 'area', points: closeArea(model, points), color: bandColor }] : [],
    ),
    ...referenceCurves.map(({ points, bandColor }): ChartLayer => ({
      kind: 'line',
      points,
      color: 'outline',
      thickness: 1,
      isDashed: !bandColor,
    })),
  ];
}

function splitAtGaps(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const previousX = segments.at(-1)?.at(-1)?.x ?? -Infinity;
    if (point.x - previousX > MAX_GAP_DAYS) segments.push([]);
    segments.at(-1)?.push(point);
  }
  return segments;
}

/** The trend is solid where entries support it, and dashed across a long gap. */
function createTrendLayers(
  model: ChartModel,
  entryPoints: readonly Point[],
  trendPoints: readonly Point[],
): ChartLayer[] {
  const bucketWidth = (model.xAxis.range.max - model.xAxis.range.min) / TREND_BUCKET_COUNT;
  const segments = splitAtGaps(trendPoints).map((segment) => averagePoints(segment, bucketWidth));
  const linePoints = segments.flat();
  const solidSegments = segments.filter((segment) => segment.length > 1);
  return [
    { kind: 'area', points: closeArea(model, linePoints), color: 'accent', isFaded: true },
    { kind: 'dots', points: entryPoints, color: 'chartDot', radius: 2.5 },
    { kind: 'line', points: linePoints, color: 'accentText', thickness: 1.5, isDashed: true },
    ...solidSegments.map((points): ChartLayer => ({
      kind: 'line',
      points,
      color: 'accentText',
      thickness: 3,
    })),
    { kind: 'dots', points: linePoints.slice(-1), color: 'accentText', radius: 4.5 },
  ];
}

function createEntryLayers(points: readonly Point[]): ChartLayer[] {
  const line: ChartLayer = { kind: 'line', points, color: 'accentText', thickness: 2.5 };
  if (points.length > MAX_RINGED_POINTS) return [line];
  return [
    line,
    { kind: 'dots', points, color: 'accentText', radius: 5 },
    { kind: 'dots', points, color: 'surface', radius: 2.5 },
  ];
}

/** Returns the shapes of the chart in pixels, from back to front. */
export function createChartLayers(model: ChartModel, frame: ChartFrame): ChartLayer[] {
  const { goal, trendPoints, yAxis } = model;
  const entryPoints = downsamplePoints(model.entryPoints);
  const layers = createBackgroundLayers(model);
  if (goal && isInRange(goal.value, yAxis.range)) {
    layers.push({
      kind: 'line',
      points: getHorizontalPoints(model, goal.value),
      color: 'infoText',
      thickness: 1.5,
      isDashed: true,
    });
  }
  layers.push(
    ...(trendPoints
      ? createTrendLayers(model, entryPoints, trendPoints)
      : createEntryLayers(entryPoints)),
  );
  return layers.map((layer) => ({ ...layer, points: layer.points.map(frame.projectPoint) }));
}
