import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { TabHeader } from '@/components/navigation/TabHeader';
import { PlusCard } from '@/components/paywall/PlusCard';
import { UnreadableDataBanner } from '@/components/recovery/UnreadableDataBanner';
import { summarizeReminder } from '@/components/reminder/reminderText';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/servicesContext';
import { useActiveDiary, useHasPlus, useStores } from '@/context/storesContext';

export default function MoreScreen(): ReactNode {
  const { healthStore, locale } = useServices();
  const { profile } = useActiveDiary();
  const reminderState = useStore(useStores().reminderStore);
  const isHealthOn = useHasPlus() && profile.healthLinked;
  return (
    <Screen header={<TabHeader title="More" subtitle={`${profile.name} · ${profile.kind}`} />}>
      <UnreadableDataBanner />
      <PlusCard />
      <MenuGroup>
        {profile.kind === 'adult' && (
          <MenuRow icon="flame-outline" label="Estimates" href="/estimates" />
        )}
        <MenuRow
          icon="notifications-outline"
          label="Reminder"
          value={summarizeReminder(reminderState, locale)}
          href="/reminder"
        />
        {healthStore && (
          <MenuRow
            icon="heart-outline"
            label="Health Sync"
            value={isHealthOn ? 'On' : 'Off'}
            href="/health-sync"
          />
        )}
      </MenuGroup>
      <MenuGroup>
        <MenuRow icon="swap-vertical-outline" label="Import and export" href="/import-export" />
        <MenuRow icon="document-text-outline" label="Report for the doctor" href="/report" />
      </MenuGroup>
      <MenuGroup>
        <MenuRow icon="library-outline" label="Sources" href="/sources" />
        <MenuRow icon="settings-outline" label="Settings" href="/settings" />
      </MenuGroup>
    </Screen>
  );
}
