import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLocale } from '@/context/servicesContext';
import type { ScalePosition } from '@/lib/bmi/scalePosition';
import type { ProfileKind } from '@/lib/diary/types';

const BANDS = [
  { colorClass: 'bg-bandLow', adult: ['Underweight', '< 18.5'], child: ['Underweight', '< 5th'] },
  { colorClass: 'bg-bandHealthy', adult: ['Normal', '18.5–24.9'], child: ['Healthy', '5th–85th'] },
  {
    colorClass: 'bg-bandRaised',
    adult: ['Pre-obesity', '25–29.9'],
    child: ['Overweight', '85th–95th'],
  },
  { colorClass: 'bg-bandHigh', adult: ['Obesity', '30+'], child: ['Obesity', '95th+'] },
] as const;

const CARET_SIZE = 22;

function Caret({ bandIndex, bandFraction }: ScalePosition): ReactNode {
  const percent = (100 * (bandIndex + bandFraction)) / BANDS.length;
  // `withTiming` jumps to its target when the system asks for reduced motion.
  const positionStyle = useAnimatedStyle(() => ({ left: withTiming(`${percent}%` as const) }));
  return (
    <Animated.View
      style={[{ position: 'absolute', top: -5, marginLeft: -CARET_SIZE / 2 }, positionStyle]}
    >
      <Icon name="caret-down" size={CARET_SIZE} />
    </Animated.View>
  );
}

interface BmiScaleProps {
  kind: ProfileKind;
  position: ScalePosition | null;
}

export function BmiScale({ kind, position }: BmiScaleProps): ReactNode {
  const { decimalSeparator } = useLocale();
  const bands = BANDS.map(({ colorClass, [kind]: [name, rangeText] }) => ({
    colorClass,
    name,
    rangeText: rangeText.replaceAll('.', decimalSeparator),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${bands.map((band) => `${band.name} ${band.rangeText}`).join(', ')}`}
    >
      <View className="h-4">{position && <Caret {...position} />}</View>
      <View aria-hidden className="flex-row gap-1">
        {bands.map(({ colorClass, name, rangeText }, bandIndex) => (
          <View key={name} className="flex-1">
            <View className={`h-3 rounded-full ${colorClass}`} />
            <AppText
              variant="axis"
              color={bandIndex === position?.bandIndex ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.15}
              className="-mx-3 mt-1.5 text-center"
            >
              {`${name}\n${rangeText}`}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
