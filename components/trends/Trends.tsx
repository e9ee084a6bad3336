import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DisclaimerLink } from '@/components/result/DisclaimerLink';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/context/servicesContext';
import { useCurrentDate } from '@/context/storesContext';
import type { EntryPoint } from '@/lib/chart/chartModel';
import { summarizeChart } from '@/lib/chart/chartSummary';
import { createChart } from '@/lib/chart/createChart';
import { createMetric, METRIC_LABELS, type MetricName } from '@/lib/chart/metrics';
import type { Period } from '@/lib/chart/periods';
import { formatShortDate } from '@/lib/format/dateFormat';
import { joinQuantityParts } from '@/lib/format/measurementFormat';
import type { Diary } from '@/stores/diary/diaryState';

import { Chart } from './Chart';
import { ChartHeadline } from './ChartHeadline';
import { ChartStatistics } from './ChartStatistics';

const VIEWS = {
  adult: { metricNames: ['weight', 'bmi'], initialPeriod: '3M' },
  child: { metricNames: ['percentile', 'bmi', 'weight', 'height'], initialPeriod: 'All' },
} as const;

const PERIOD_OPTIONS: Option<Period>[] = [
  { value: '1M', label: '1M', accessibilityLabel: '1 month' },
  { value: '3M', label: '3M', accessibilityLabel: '3 months' },
  { value: '1Y', label: '1Y', accessibilityLabel: '1 year' },
  { value: 'All', label: 'All' },
];

export function Trends({ diary }: { diary: Diary }): ReactNode {
  const locale = useLocale();
  const currentDate = useCurrentDate();
  const { metricNames, initialPeriod } = VIEWS[diary.profile.kind];
  const [metricName, setMetricName] = useState<MetricName>(metricNames[0]);
  const [period, setPeriod] = useState<Period>(initialPeriod);

  const metric = createMetric(metricName, diary.profile, locale);
  const model = createChart({ ...diary, metric, period, currentDate, locale });
  const summary = summarizeChart(model, metric, locale);

  function describePoint({ entry, y }: EntryPoint): string {
    return `${formatShortDate(entry.measuredAt, currentDate, locale)} · ${joinQuantityParts(metric.formatValue(y))}`;
  }

  return (
    <>
      <SegmentedControl
        label="Measure"
        options={metricNames.map((name) => ({ value: name, label: METRIC_LABELS[name] }))}
        value={metricName}
        onChange={setMetricName}
      />
      <Card>
        {summary ? (
          <>
            <ChartHeadline diary={diary} metric={metric} summary={summary} />
            <Chart model={model} summaryText={summary.text} describePoint={describePoint} />
          </>
        ) : (
          <View className="min-h-[327px] justify-center gap-2 px-4">
            <MessageBlock
              icon="calendar-clear-outline"
              iconSize="large"
              title="Nothing in this period"
              description="The saved entries are from longer ago."
            />
            <Button label="Show all entries" variant="secondary" onPress={() => setPeriod('All')} />
          </View>
        )}
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      </Card>
      {summary && <ChartStatistics model={model} summary={summary} />}
      <MenuGroup>
        <MenuRow icon="document-text-outline" label="Report for the doctor" href="/report" />
      </MenuGroup>
      <DisclaimerLink />
    </>
  );
}
