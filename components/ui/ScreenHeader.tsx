import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/navigation/routing';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed screen. */
export function ScreenHeader({ title }: { title: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-3 pb-3 pt-1">
      <IconButton icon="arrow-back" label="Back" onPress={navigateBack} />
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.4}
        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <View className="w-12" />
    </View>
  );
}
