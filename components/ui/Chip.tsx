import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'accent', icon }: ChipProps): ReactNode {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-3 py-1.5 ${backgroundClass}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="smallBold" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
