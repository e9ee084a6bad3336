import { extent } from 'd3-array';

import type { Entry } from '@/lib/diary/types';
import { formatDateRange } from '@/lib/format/dateFormat';
import { joinQuantityParts, type QuantityPart } from '@/lib/format/measurementFormat';
import { formatEntryCount } from '@/lib/format/numberFormat';
import type { DeviceLocale } from '@/lib/locale/locale';

import type { ChartModel } from './chartModel';
import { formatMetricChange, METRIC_LABELS, type Metric } from './metrics';

/** `current` and `change` follow the trend where there is one; the extremes are real entries. */
export interface ChartSummary {
  latestEntry: Entry;
  current: QuantityPart[];
  change: QuantityPart[];
  lowest: QuantityPart[];
  highest: QuantityPart[];
  /** Replaces the chart for a screen reader. */
  text: string;
}

/** Returns null for a chart without entries. */
export function summarizeChart(
  { entryPoints, trendPoints, goal }: ChartModel,
  metric: Metric,
  locale: DeviceLocale,
): ChartSummary | null {
  const firstPoint = entryPoints[0];
  const lastPoint = entryPoints.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const startValue = (trendPoints?.[0] ?? firstPoint).y;
  const endValue = (trendPoints?.at(-1) ?? lastPoint).y;
  const [minValue = endValue, maxValue = endValue] = extent(entryPoints, (point) => point.y);
  const formatText = (value: number): string => joinQuantityParts(metric.formatValue(value));
  const dateText = formatDateRange(
    { min: firstPoint.entry.measuredAt, max: lastPoint.entry.measuredAt },
    locale,
  );
  const sentences = [
    `${METRIC_LABELS[metric.name]} chart of ${formatEntryCount(entryPoints.length, locale)}, ${dateText}`,
    `From ${formatText(startValue)} to ${formatText(endValue)}`,
    `Lowest ${formatText(minValue)}, highest ${formatText(maxValue)}`,
    goal?.label,
  ];
  return {
    latestEntry: lastPoint.entry,
    current: metric.formatValue(endValue),
    change: formatMetricChange(metric, endValue, startValue, locale),
    lowest: metric.formatValue(minValue),
    highest: metric.formatValue(maxValue),
    text: `${sentences.filter(Boolean).join('. ')}.`,
  };
}
