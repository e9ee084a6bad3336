import { colorScheme as nativeColorScheme } from 'nativewind';
import { createContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '@/lib/theme/colors';

import { useSettings } from './storesContext';
import { useRequiredContext } from './useRequiredContext';

const ThemeContext = createContext<ColorScheme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Makes the keyboard, the native pickers and system dialogs follow the setting.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <ThemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ThemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
