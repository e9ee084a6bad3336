import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/context/ThemeProvider';
import type { Palette } from '@/lib/theme/colors';

const CURVE_PATH = 'M10 36C60 36 74 76 130 80S220 88 270 122';
const DOT_HEIGHTS = [28, 44, 36, 62, 58, 82, 72, 90, 76, 96, 88, 112, 106, 128];

function drawChart(palette: Palette): ReactNode {
  return (
    <>
      <Path d={`${CURVE_PATH}V160H10Z`} fill={palette.accentTint} />
      <Path d="M10 20H270M10 65H270M10 110H270" stroke={palette.border} />
      {DOT_HEIGHTS.map((y, index) => (
        <Circle key={index} cx={12 + index * 19.6} cy={y} r={3} fill={palette.outline} />
      ))}
      <Path
        d={CURVE_PATH}
        fill="none"
        stroke={palette.accentStrong}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M10 144H270" stroke={palette.infoText} strokeWidth={2} strokeDasharray="6 6" />
    </>
  );
}

function drawRing(palette: Palette): ReactNode {
  return (
    <G fill="none" strokeWidth={16} strokeLinecap="round">
      <Circle cx={140} cy={80} r={68} stroke={palette.border} />
      <Path d="M140 12A68 68 0 1 1 81 114" stroke={palette.accentStrong} />
    </G>
  );
}

function drawRows(palette: Palette): ReactNode {
  return [palette.bandLow, palette.accentStrong, palette.bandRaised].map((color, index) => (
    <G key={color} transform={`translate(10 ${index * 56})`}>
      <Rect width={260} height={48} rx={16} fill={palette.border} />
      <Circle cx={26} cy={24} r={14} fill={color} />
      <Path d="M55 18h46M55 31h30" stroke={palette.outline} strokeWidth={8} strokeLinecap="round" />
      <Path d="M202 24h36" stroke={palette.accent} strokeWidth={20} strokeLinecap="round" />
    </G>
  ));
}

const DRAWINGS = { chart: drawChart, ring: drawRing, rows: drawRows };

export type IllustrationName = keyof typeof DRAWINGS;

/** A fixed drawing of a locked feature. It never shows the user's data. */
export function FeatureIllustration({ name }: { name: IllustrationName }): ReactNode {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 280 160">
      {DRAWINGS[name](palette)}
    </Svg>
  );
}
