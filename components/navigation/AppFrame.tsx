import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { useActiveColorScheme, usePalette } from '@/context/ThemeProvider';

/** The outermost view: it replaces the splash screen and themes the window and the status bar. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const colorScheme = useActiveColorScheme();
  const { background } = usePalette();

  useEffect(() => hideSplashScreen(), []);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <GestureHandlerRootView>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </GestureHandlerRootView>
  );
}
