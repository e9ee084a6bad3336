import { greatest, group, least, mean } from 'd3-array';

import type { Point } from './chartModel';

const MAX_DRAWN_POINTS = 200;
const BUCKET_COUNT = MAX_DRAWN_POINTS / 2 - 2;

/** Keeps both ends, and the lowest and highest point of each equal time span. `points` is sorted by `x`. */
export function downsamplePoints(points: readonly Point[]): readonly Point[] {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || points.length <= MAX_DRAWN_POINTS) return points;

  const bucketWidth = (lastPoint.x - firstPoint.x) / BUCKET_COUNT;
  const buckets = group(points, (point) => Math.floor((point.x - firstPoint.x) / bucketWidth));
  const extremes = [...buckets.values()].flatMap((bucket) => [
    least(bucket, (point) => point.y),
    greatest(bucket, (point) => point.y),
  ]);
  const retainedPoints = new Set([firstPoint, ...extremes, lastPoint]);
  return points.filter((point) => retainedPoints.has(point));
}

/** Replaces the points in each span of `bucketWidth` with their mean, and keeps both ends. */
export function averagePoints(points: readonly Point[], bucketWidth: number): Point[] {
  const buckets = group(points.slice(1, -1), (point) => Math.floor(point.x / bucketWidth));
  const means = [...buckets.values()].map((bucket) => ({
    x: mean(bucket, (point) => point.x) ?? 0,
    y: mean(bucket, (point) => point.y) ?? 0,
  }));
  return [...points.slice(0, 1), ...means, ...points.slice(1).slice(-1)];
}
