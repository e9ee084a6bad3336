import { Redirect, Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { useHasProfile } from '@/context/storesContext';
import { usePalette } from '@/context/ThemeProvider';

export default function TabsLayout(): ReactNode {
  const palette = usePalette();
  if (!useHasProfile()) return <Redirect href="/welcome" />;
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      // A frozen tab does not re-render, so saving an entry does not recompute a hidden chart.
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        sceneStyle: { backgroundColor: palette.background },
      }}
    />
  );
}
