import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import {
  getProgressAccessibilityProps,
  type Progress,
} from '@/components/ui/progressAccessibility';
import { usePalette } from '@/context/ThemeProvider';

const DIAMETER = 188;
const STROKE_WIDTH = 16;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const ANIMATION_DURATION_MS = 700;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({
  label,
  completedFraction,
  children,
}: PropsWithChildren<Progress>): ReactNode {
  const palette = usePalette();
  const animatedFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));

  useEffect(() => {
    animatedFraction.set(withTiming(completedFraction, { duration: ANIMATION_DURATION_MS }));
  }, [animatedFraction, completedFraction]);

  return (
    <View
      {...getProgressAccessibilityProps({ label, completedFraction })}
      className="items-center justify-center self-center"
      style={{ width: DIAMETER, height: DIAMETER }}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          <Circle {...CIRCLE_PROPS} stroke={palette.accentTint} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={palette.accentStrong}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      {children}
    </View>
  );
}
