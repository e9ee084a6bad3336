import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { TileRow, ValueTile } from '@/components/ui/ValueTile';
import type { ChartModel } from '@/lib/chart/chartModel';
import type { ChartSummary } from '@/lib/chart/chartSummary';

interface ChartStatisticsProps {
  model: ChartModel;
  summary: ChartSummary;
}

export function ChartStatistics({ model, summary }: ChartStatisticsProps): ReactNode {
  if (model.entryPoints.length === 1) {
    return (
      <Card>
        <InfoRow
          icon="analytics-outline"
          title="One entry in this period"
          description="A line appears with the next one."
        />
      </Card>
    );
  }
  // The extremes of a growing child's measurements carry no meaning.
  if (!model.trendPoints) return null;
  return (
    <Card padding="compact">
      <TileRow>
        <ValueTile label="Lowest" parts={summary.lowest} />
        <ValueTile label="Highest" parts={summary.highest} />
        <ValueTile label="Change" parts={summary.change} />
      </TileRow>
    </Card>
  );
}
