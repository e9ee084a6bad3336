import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';

/** A disclaimer whose whole line opens Sources. */
export function DisclaimerLink({
  text = 'BMI is a screening measure, not a diagnosis.',
}: {
  text?: string;
}): ReactNode {
  return (
    <Pressable
      role="link"
      className="-mt-2 min-h-11 justify-center active:opacity-60"
      onPress={() => router.navigate('/sources')}
    >
      <AppText variant="small" color="muted" maxFontSizeMultiplier={1.5} className="text-center">
        {text}{' '}
        <AppText variant="smallBold" color="accentText" maxFontSizeMultiplier={1.5}>
          Sources
        </AppText>
      </AppText>
    </Pressable>
  );
}
