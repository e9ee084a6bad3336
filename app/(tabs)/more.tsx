import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/navigation/TabHeader';
import { UnreadableDataBanner } from '@/components/recovery/UnreadableDataBanner';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useActiveDiary } from '@/context/storesContext';

export default function MoreScreen(): ReactNode {
  const { profile } = useActiveDiary();
  return (
    <Screen header={<TabHeader title="More" subtitle={`${profile.name} · ${profile.kind}`} />}>
      <UnreadableDataBanner />
      <MenuGroup>
        <MenuRow
          icon="swap-vertical-outline"
          label="Import and export"
          onPress={() => router.navigate('/import-export')}
        />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="library-outline"
          label="Sources"
          onPress={() => router.navigate('/sources')}
        />
        <MenuRow
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </MenuGroup>
    </Screen>
  );
}
