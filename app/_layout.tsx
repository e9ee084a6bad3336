import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppFrame } from '@/components/navigation/AppFrame';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { LoadFailureScreen } from '@/components/recovery/LoadFailureScreen';
import { UnreadableDataPanel } from '@/components/recovery/UnreadableDataPanel';
import { Screen } from '@/components/ui/Screen';
import { useHasProfile, useStores } from '@/context/storesContext';

export { CrashScreen as ErrorBoundary } from '@/components/recovery/CrashScreen';

const FONTS = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { status, unreadableKeys } = useStore(useStores().persistenceStore);
  const hasProfile = useHasProfile();
  if (status === 'loading' || (!areFontsLoaded && !fontError)) return null;

  let content = <RootNavigator />;
  if (status !== 'ready') {
    content = <LoadFailureScreen status={status} />;
  } else if (!hasProfile && unreadableKeys.length > 0) {
    // Onboarding would present unreadable data as an empty diary.
    content = (
      <Screen>
        <UnreadableDataPanel />
      </Screen>
    );
  }
  return <AppFrame>{content}</AppFrame>;
}
