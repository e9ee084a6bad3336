import { sort } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';

import { usePalette } from '@/context/ThemeProvider';
import type { ChartFrame } from '@/lib/chart/chartFrame';
import { DASH_PATTERN, FADE_START_OPACITY, type ChartLayer } from '@/lib/chart/chartLayers';

/** The space that LineChart adds above its plot. */
const LINE_CHART_TOP_PADDING = 10;

function createDataSet(layer: ChartLayer, color: string, plotHeight: number): DataSet {
  const data = layer.points.map(({ x, y }) => ({ x, value: plotHeight - y }));
  switch (layer.kind) {
    case 'line':
      return {
        data,
        color,
        thickness: layer.thickness,
        strokeDashArray: layer.isDashed ? DASH_PATTERN : undefined,
        hideDataPoints: true,
      };
    case 'dots':
      return { data, color: 'transparent', dataPointsColor: color, dataPointsRadius: layer.radius };
    case 'area':
      return {
        data,
        color: 'transparent',
        hideDataPoints: true,
        areaChart: true,
        startFillColor: color,
        endFillColor: color,
        startOpacity: layer.isFaded ? FADE_START_OPACITY : 1,
        endOpacity: layer.isFaded ? 0 : 1,
      };
  }
}

interface ChartCanvasProps {
  layers: readonly ChartLayer[];
  frame: ChartFrame;
}

/** Draws layers that are already in pixels, so both of LineChart's scales are 1 and its axes are off. */
export function ChartCanvas({ layers, frame: { width, plotHeight } }: ChartCanvasProps): ReactNode {
  const palette = usePalette();
  // LineChart fills an area only if no line precedes it.
  const orderedLayers = sort(layers, (layer) => layer.kind !== 'area');
  return (
    <View
      className="pointer-events-none absolute left-0"
      style={{ top: -LINE_CHART_TOP_PADDING, width }}
    >
      <LineChart
        // LineChart computes its paths once and ignores a later `dataSet`, so new geometry remounts it.
        key={JSON.stringify(layers)}
        dataSet={orderedLayers.map((layer) =>
          createDataSet(layer, palette[layer.color], plotHeight),
        )}
        width={width}
        height={plotHeight}
        maxValue={plotHeight}
        xScale={1}
        xOffset={0}
        spacing={0}
        initialSpacing={0}
        endSpacing={width}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={LINE_CHART_TOP_PADDING}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
}
