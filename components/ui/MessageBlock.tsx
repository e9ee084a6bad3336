import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import type { Message } from './InfoRow';

interface MessageBlockProps extends Message {
  iconSize: 'medium' | 'large';
}

export function MessageBlock({
  icon,
  tone,
  title,
  description,
  iconSize,
}: MessageBlockProps): ReactNode {
  return (
    <View className="items-center gap-2 px-1 py-2">
      <IconCircle icon={icon} tone={tone} size={iconSize} />
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {description}
      </AppText>
    </View>
  );
}
