import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Entry, Goal, ProfileWithEntries } from '@/lib/diary/types';
import type { DeviceLocale } from '@/lib/locale/locale';
import type { Range } from '@/lib/math/range';
import type { ColorToken } from '@/lib/theme/colors';

import type { Metric } from './metrics';
import type { Period } from './periods';

export interface ChartRequest extends ProfileWithEntries {
  goal: Goal | null;
  metric: Metric;
  period: Period;
  currentDate: CalendarDate;
  locale: DeviceLocale;
}

/** `x` is an epoch day. `y` is a BMI, a percentile, or a base value of the profile's unit. */
export interface Point {
  x: number;
  y: number;
}

export interface EntryPoint extends Point {
  entry: Entry;
}

export interface Tick {
  value: number;
  label: string;
}

export interface Axis {
  range: Range;
  ticks: Tick[];
}

export interface ReferenceCurve {
  label: string;
  points: Point[];
  /** The colour of the band below the curve; null for the median, which bounds no band. */
  bandColor: ColorToken | null;
}

/** The content of a chart, independent of its size. The Trends screen and the report both draw it. */
export interface ChartModel {
  xAxis: Axis;
  yAxis: Axis;
  /** Every entry in the period, oldest first. */
  entryPoints: EntryPoint[];
  /** One point per entry; null for a child, whose entries are never smoothed. */
  trendPoints: Point[] | null;
  /** Highest first. */
  referenceCurves: ReferenceCurve[];
  /** Drawn as a line inside `yAxis.range`, and as a chip at the nearer edge outside it. */
  goal: Tick | null;
}
