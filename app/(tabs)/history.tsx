import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HistoryList } from '@/components/history/HistoryList';
import { LockBanner } from '@/components/history/LockBanner';
import { NoEntriesState } from '@/components/history/NoEntriesState';
import { TabHeader } from '@/components/navigation/TabHeader';
import { UnreadableDataBanner } from '@/components/recovery/UnreadableDataBanner';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/context/servicesContext';
import { useActiveDiary, useHasPlus, useHistoryStartDate } from '@/context/storesContext';
import { countEntriesBefore } from '@/lib/diary/entryList';
import { FREE_HISTORY_DAYS } from '@/lib/entitlement/entitlement';
import { formatEntryCount } from '@/lib/format/numberFormat';

export default function HistoryScreen(): ReactNode {
  const diary = useActiveDiary();
  const locale = useLocale();
  const hasPlus = useHasPlus();
  const historyStartDate = useHistoryStartDate();
  const { profile, entries } = diary;

  if (entries.length === 0) {
    return (
      <Screen header={<TabHeader title="History" subtitle={profile.name} />}>
        <NoEntriesState description="Save your first weight and it will appear here with its BMI." />
      </Screen>
    );
  }

  const hiddenCount = countEntriesBefore(entries, historyStartDate);
  const scopeText = hasPlus
    ? formatEntryCount(entries.length, locale)
    : `last ${FREE_HISTORY_DAYS} days`;
  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title="History" subtitle={`${profile.name} · ${scopeText}`} />}
    >
      <HistoryList
        key={profile.id}
        diary={diary}
        hiddenCount={hiddenCount}
        header={
          diary.unreadableMonths.length > 0 ? (
            <View className="px-3 pb-3">
              <UnreadableDataBanner />
            </View>
          ) : null
        }
        footer={hiddenCount > 0 ? <LockBanner hiddenCount={hiddenCount} /> : null}
      />
    </Screen>
  );
}
