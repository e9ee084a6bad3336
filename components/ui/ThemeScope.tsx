import { vars } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useActiveColorScheme } from '@/context/ThemeProvider';
import { PALETTES } from '@/lib/theme/colors';

const COLOR_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Defines the CSS variables that colour classes read. It is the root view of the app and of each modal. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-1" style={COLOR_VARIABLES[useActiveColorScheme()]}>
      {children}
    </View>
  );
}
