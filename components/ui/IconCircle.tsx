import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

const SIZES = {
  small: { circleClass: 'h-10 w-10', iconSize: 20 },
  medium: { circleClass: 'h-14 w-14', iconSize: 26 },
  large: { circleClass: 'h-[88px] w-[88px]', iconSize: 40 },
};

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconCircle({ icon, tone = 'accent', size = 'small' }: IconCircleProps): ReactNode {
  const { color, backgroundClass } = TONES[tone];
  const { circleClass, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center rounded-full ${circleClass} ${backgroundClass}`}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}
