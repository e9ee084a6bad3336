import { bisector, least, max } from 'd3-array';

import { isInRange, type Range } from '@/lib/math/range';
import type { ColorToken } from '@/lib/theme/colors';

import type { ChartModel, EntryPoint, Point } from './chartModel';

export const X_LABEL_HEIGHT = 22;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 8;
const GOAL_LABEL_OFFSET = 11;
const EDGE_MARGIN = 6;

/** Maps a chart to pixels, with the origin at the top left. */
export interface ChartFrame {
  width: number;
  plotHeight: number;
  plotLeft: number;
  plotRight: number;
  projectPoint: (point: Point) => Point;
}

/** `x` is the anchor of the text and `y` its vertical centre, in pixels. */
export interface ChartLabel extends Point {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  color: ColorToken;
}

function getGutterWidth(items: readonly { label: string }[]): number {
  return max(items, ({ label }) => label.length * LABEL_CHARACTER_WIDTH + LABEL_GAP) ?? EDGE_MARGIN;
}

function getFraction(value: number, range: Range): number {
  return (value - range.min) / (range.max - range.min);
}

/** The value labels are on the right, unless the labels of reference curves are there. */
export function createChartFrame(
  { xAxis, yAxis, referenceCurves }: ChartModel,
  width: number,
  plotHeight: number,
): ChartFrame {
  const hasCurves = referenceCurves.length > 0;
  const plotLeft = getGutterWidth(hasCurves ? yAxis.ticks : []);
  const plotRight = width - getGutterWidth(hasCurves ? referenceCurves : yAxis.ticks);
  return {
    width,
    plotHeight,
    plotLeft,
    plotRight,
    projectPoint: ({ x, y }) => ({
      x: plotLeft + getFraction(x, xAxis.range) * (plotRight - plotLeft),
      y: (1 - getFraction(y, yAxis.range)) * plotHeight,
    }),
  };
}

export function createChartLabels(
  { xAxis, yAxis, referenceCurves, goal }: ChartModel,
  frame: ChartFrame,
): ChartLabel[] {
  const projectY = (y: number): number => frame.projectPoint({ x: 0, y }).y;
  const leftGutter = { x: frame.plotLeft - EDGE_MARGIN, anchor: 'end', color: 'muted' } as const;
  const rightGutter = { x: frame.plotRight + LABEL_GAP, anchor: 'start', color: 'muted' } as const;
  const valueGutter = referenceCurves.length > 0 ? leftGutter : rightGutter;

  const labels: ChartLabel[] = [
    ...yAxis.ticks.map(({ value, label }) => ({ ...valueGutter, text: label, y: projectY(value) })),
    ...referenceCurves.map(({ points, label }) => ({
      ...rightGutter,
      text: label,
      y: projectY(points.at(-1)?.y ?? 0),
    })),
    ...xAxis.ticks.map(({ value, label }): ChartLabel => {
      const { x } = frame.projectPoint({ x: value, y: 0 });
      return {
        text: label,
        x,
        y: frame.plotHeight + X_LABEL_HEIGHT - LABEL_GAP,
        anchor: 'middle',
        color: 'muted',
      };
    }),
  ];
  if (goal && isInRange(goal.value, yAxis.range)) {
    labels.push({
      text: goal.label,
      x: frame.plotLeft,
      y: projectY(goal.value) - GOAL_LABEL_OFFSET,
      anchor: 'start',
      color: 'infoText',
    });
  }
  return labels;
}

/** Finds the day nearest to `pixel`, and within that day the nearest value. */
export function findNearestPoint(
  points: readonly EntryPoint[],
  pixel: Point,
  { projectPoint }: ChartFrame,
): EntryPoint | undefined {
  const nearestIndex = bisector((point: Point) => projectPoint(point).x).center(points, pixel.x);
  const nearestDay = points[nearestIndex]?.x ?? 0;
  const dayBisector = bisector((point: Point) => point.x);
  const dayPoints = points.slice(
    dayBisector.left(points, nearestDay),
    dayBisector.right(points, nearestDay),
  );
  return least(dayPoints, (point) => Math.abs(projectPoint(point).y - pixel.y));
}
