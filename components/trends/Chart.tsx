import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import {
  createChartFrame,
  createChartLabels,
  X_LABEL_HEIGHT,
  type ChartLabel,
} from '@/lib/chart/chartFrame';
import { createChartLayers } from '@/lib/chart/chartLayers';
import type { ChartModel, EntryPoint } from '@/lib/chart/chartModel';

import { ChartCanvas } from './ChartCanvas';
import { ChartScrubber } from './ChartScrubber';

const PLOT_HEIGHT = 220;
const LABEL_WIDTH = 120;
const LABEL_HEIGHT = 15;
const LABEL_ALIGNMENTS = {
  start: { textAlign: 'left', marginLeft: 0 },
  middle: { textAlign: 'center', marginLeft: -LABEL_WIDTH / 2 },
  end: { textAlign: 'right', marginLeft: -LABEL_WIDTH },
} as const;

function PositionedLabel({ x, y, text, anchor, color }: ChartLabel): ReactNode {
  return (
    <AppText
      variant="axis"
      color={color}
      allowFontScaling={false}
      style={{
        position: 'absolute',
        left: x,
        top: y - LABEL_HEIGHT / 2,
        width: LABEL_WIDTH,
        ...LABEL_ALIGNMENTS[anchor],
      }}
    >
      {text}
    </AppText>
  );
}

interface ChartProps {
  model: ChartModel;
  summaryText: string;
  describePoint: (point: EntryPoint) => string;
}

export function Chart({ model, summaryText, describePoint }: ChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const frame = createChartFrame(model, width, PLOT_HEIGHT);
  const { goal, yAxis } = model;
  return (
    <View accessible role="img" aria-label={summaryText} className="mt-2 items-start gap-2">
      {goal && goal.value > yAxis.range.max && (
        <Chip tone="info" icon="arrow-up" label={goal.label} />
      )}
      <View
        aria-hidden
        className="self-stretch"
        style={{ height: PLOT_HEIGHT + X_LABEL_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <ChartCanvas layers={createChartLayers(model, frame)} frame={frame} />
            {createChartLabels(model, frame).map((label, index) => (
              <PositionedLabel key={index} {...label} />
            ))}
            <ChartScrubber
              key={summaryText}
              entryPoints={model.entryPoints}
              frame={frame}
              describePoint={describePoint}
            />
          </>
        )}
      </View>
      {goal && goal.value < yAxis.range.min && (
        <Chip tone="info" icon="arrow-down" label={goal.label} />
      )}
    </View>
  );
}
