import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/context/servicesContext';
import { useHasProfile, useSettings } from '@/context/storesContext';
import { usePalette } from '@/context/ThemeProvider';

import { openTab } from './routing';

/** A guarded route leaves the history when its guard turns false, and a link to it opens Home. */
export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const hasProfile = useHasProfile();
  const { disclaimerAcceptedAt } = useSettings();
  const { healthStore, notifications } = useServices();

  useEffect(() => notifications.addPressListener(() => openTab('/')), [notifications]);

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
        <Stack.Screen name="goal" />
        <Stack.Screen name="estimates" />
        <Stack.Screen name="report" />
        <Stack.Screen name="reminder" />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack.Protected>
      <Stack.Protected guard={hasProfile && healthStore !== null}>
        <Stack.Screen name="health-sync" />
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
