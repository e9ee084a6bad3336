import escapeHtml from 'escape-html';

import {
  createChartFrame,
  createChartLabels,
  X_LABEL_HEIGHT,
  type ChartLabel,
} from '@/lib/chart/chartFrame';
import {
  createChartLayers,
  DASH_PATTERN,
  FADE_START_OPACITY,
  type ChartLayer,
} from '@/lib/chart/chartLayers';
import type { ChartModel } from '@/lib/chart/chartModel';
import { PALETTES } from '@/lib/theme/colors';

const WIDTH = 680;
const PLOT_HEIGHT = 250;

function renderLayer(layer: ChartLayer): string {
  const color = PALETTES.light[layer.color];
  const pointList = layer.points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  switch (layer.kind) {
    case 'area':
      // A flat tint prints more reliably than a gradient.
      return `<polygon points="${pointList}" fill="${color}" opacity="${layer.isFaded ? FADE_START_OPACITY / 2 : 1}"/>`;
    case 'line':
      return `<polyline points="${pointList}" fill="none" stroke="${color}" stroke-width="${layer.thickness}" stroke-dasharray="${layer.isDashed ? DASH_PATTERN.join() : 'none'}"/>`;
    case 'dots':
      return layer.points
        .map(
          ({ x, y }) =>
            `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${layer.radius}" fill="${color}"/>`,
        )
        .join('');
  }
}

function renderLabel({ x, y, text, anchor, color }: ChartLabel): string {
  return `<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" dy="0.35em" text-anchor="${anchor}" fill="${PALETTES.light[color]}">${escapeHtml(text)}</text>`;
}

export function renderChartSvg(model: ChartModel): string {
  const frame = createChartFrame(model, WIDTH, PLOT_HEIGHT);
  const elements = [
    ...createChartLayers(model, frame).map(renderLayer),
    ...createChartLabels(model, frame).map(renderLabel),
  ];
  return `<svg viewBox="0 0 ${WIDTH} ${PLOT_HEIGHT + X_LABEL_HEIGHT}" font-size="11" stroke-linejoin="round" overflow="visible">${elements.join('')}</svg>`;
}
