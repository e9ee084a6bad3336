import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HistoryList } from '@/components/history/HistoryList';
import { NoEntriesState } from '@/components/history/NoEntriesState';
import { TabHeader } from '@/components/navigation/TabHeader';
import { UnreadableDataBanner } from '@/components/recovery/UnreadableDataBanner';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/context/servicesContext';
import { useActiveDiary } from '@/context/storesContext';
import { formatEntryCount } from '@/lib/format/numberFormat';

export default function HistoryScreen(): ReactNode {
  const diary = useActiveDiary();
  const locale = useLocale();
  const { profile, entries } = diary;

  if (entries.length === 0) {
    return (
      <Screen header={<TabHeader title="History" subtitle={profile.name} />}>
        <NoEntriesState description="Save your first weight and it will appear here with its BMI." />
      </Screen>
    );
  }

  const scopeText = formatEntryCount(entries.length, locale);
  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title="History" subtitle={`${profile.name} · ${scopeText}`} />}
    >
      <HistoryList
        key={profile.id}
        diary={diary}
        hiddenCount={0}
        header={
          diary.hasUnreadableEntries ? (
            <View className="px-3 pb-3">
              <UnreadableDataBanner />
            </View>
          ) : null
        }
        footer={null}
      />
    </Screen>
  );
}
