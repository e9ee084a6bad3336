import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useHasProfile, useSettings } from '@/context/storesContext';
import { usePalette } from '@/context/ThemeProvider';

/** A guarded route leaves the history when its guard turns false, and a link to it opens Home. */
export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const hasProfile = useHasProfile();
  const { disclaimerAcceptedAt } = useSettings();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="entry/[entryId]" />
        <Stack.Screen name="profile/[profileId]" />
        <Stack.Screen name="import-export" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={hasProfile || disclaimerAcceptedAt !== null}>
        <Stack.Screen name="profile/new" />
        <Stack.Screen name="import" />
      </Stack.Protected>
    </Stack>
  );
}
