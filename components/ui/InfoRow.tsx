import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { Tone } from './tones';

/** An icon, a heading and one sentence: the content of every informative row, state and dialog. */
export interface Message {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
}

export function InfoRow({ icon, tone, title, description }: Message): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        <AppText color="secondary">{description}</AppText>
      </View>
    </View>
  );
}
