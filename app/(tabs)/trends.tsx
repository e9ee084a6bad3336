import type { ReactNode } from 'react';

import { NoEntriesState } from '@/components/history/NoEntriesState';
import { TabHeader } from '@/components/navigation/TabHeader';
import { PlusGate } from '@/components/paywall/PlusGate';
import { Trends } from '@/components/trends/Trends';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/context/servicesContext';
import { useActiveDiary } from '@/context/storesContext';
import { formatEntryCount } from '@/lib/format/numberFormat';

export default function TrendsScreen(): ReactNode {
  const diary = useActiveDiary();
  const { profile, entries } = diary;
  const subtitle = `${profile.name} · ${formatEntryCount(entries.length, useLocale())}`;
  return (
    <Screen header={<TabHeader title="Trends" subtitle={subtitle} />}>
      <PlusGate feature="trends">
        {entries.length > 0 ? (
          <Trends key={profile.id} diary={diary} />
        ) : (
          <NoEntriesState description="Save a weight and your chart starts here." />
        )}
      </PlusGate>
    </Screen>
  );
}
