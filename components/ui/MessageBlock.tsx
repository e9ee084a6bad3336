import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import type { Message } from './InfoRow';

interface MessageBlockProps extends Message {
  iconSize: 'medium' | 'large';
  /** Drawn faded behind the icon. */
  illustration?: ReactNode;
}

export function MessageBlock({
  icon,
  tone,
  title,
  description,
  iconSize,
  illustration,
}: MessageBlockProps): ReactNode {
  const iconCircle = <IconCircle icon={icon} tone={tone} size={iconSize} />;
  return (
    <View className="items-center gap-2 px-1 py-2">
      {illustration ? (
        <View aria-hidden className="aspect-[7/4] w-full items-center justify-center">
          <View className="absolute inset-0 opacity-50">{illustration}</View>
          <View className="rounded-full bg-surface p-1">{iconCircle}</View>
        </View>
      ) : (
        iconCircle
      )}
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {description}
      </AppText>
    </View>
  );
}
