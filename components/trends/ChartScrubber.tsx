import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { findNearestPoint, type ChartFrame } from '@/lib/chart/chartFrame';
import type { EntryPoint, Point } from '@/lib/chart/chartModel';

/** A vertical drag still scrolls the screen. */
const ACTIVATION_DISTANCE = 6;

interface ChartScrubberProps {
  entryPoints: readonly EntryPoint[];
  frame: ChartFrame;
  describePoint: (point: EntryPoint) => string;
}

function Readout({ x, y, text, frame }: Point & { text: string; frame: ChartFrame }): ReactNode {
  return (
    <View className="pointer-events-none flex-1">
      <View className="absolute inset-y-0 w-px bg-muted" style={{ left: x }} />
      <View
        className="absolute -ml-[7px] -mt-[7px] h-[15px] w-[15px] rounded-full border-[3px] border-accentText bg-surface"
        style={{ left: x, top: y }}
      />
      {/* The spacers keep the pill over the line without letting it leave the chart. */}
      <View className="-mt-5 flex-row">
        <View style={{ flexGrow: x }} />
        <View className="rounded-full bg-inverseSurface px-3 py-1.5">
          <AppText variant="smallBold" color="inverseText" maxFontSizeMultiplier={1.3} isTabular>
            {text}
          </AppText>
        </View>
        <View style={{ flexGrow: frame.width - x }} />
      </View>
    </View>
  );
}

/** Reads out the real entry nearest to a touch, including entries that are not drawn. */
export function ChartScrubber({
  entryPoints,
  frame,
  describePoint,
}: ChartScrubberProps): ReactNode {
  const [touch, setTouch] = useState<Point>();
  const selectedPoint = touch && findNearestPoint(entryPoints, touch, frame);

  const trackTouch = ({ x, y }: Point): void => setTouch({ x, y });
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(trackTouch),
    Gesture.Tap().runOnJS(true).onEnd(trackTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ height: frame.plotHeight }}>
        {selectedPoint && (
          <Readout
            {...frame.projectPoint(selectedPoint)}
            text={describePoint(selectedPoint)}
            frame={frame}
          />
        )}
      </View>
    </GestureDetector>
  );
}
