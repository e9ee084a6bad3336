import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function Avatar({ name }: { name: string }): ReactNode {
  // Destructuring iterates by code point, so an emoji or a rare script is not cut in half.
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className="h-12 w-12 items-center justify-center rounded-full border-2 border-accent bg-surface"
    >
      <AppText variant="heading" color="accentText" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
