import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/context/servicesContext';
import { getCalendarMonth } from '@/lib/dates/calendarDate';
import type { Entry } from '@/lib/diary/types';
import { formatDate } from '@/lib/format/dateFormat';
import type { Diary } from '@/stores/diary/diaryState';

import { EntryRow } from './EntryRow';

/** FlashList computes a layout for every item, so a long diary is given to it in growing parts. */
const INITIAL_ITEM_LIMIT = 40;

interface HistoryListProps {
  diary: Diary;
  /** The number of oldest entries that are not listed. */
  hiddenCount: number;
  header: ReactElement | null;
  footer: ReactElement | null;
}

function isSameMonth(entry: Entry, otherEntry: Entry | undefined): boolean {
  return (
    otherEntry !== undefined &&
    getCalendarMonth(entry.measuredAt) === getCalendarMonth(otherEntry.measuredAt)
  );
}

/** Lists entries newest first. The rows of one month join to form a card. */
export function HistoryList({
  diary: { profile, entries },
  hiddenCount,
  header,
  footer,
}: HistoryListProps): ReactNode {
  const locale = useLocale();
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_LIMIT);
  const items = entries.slice(Math.max(hiddenCount, entries.length - itemLimit)).reverse();

  function renderItem({ item: entry, index }: ListRenderItemInfo<Entry>): ReactElement {
    const startsMonth = !isSameMonth(entry, items[index - 1]);
    const endsMonth = !isSameMonth(entry, items[index + 1]);
    const topClass = startsMonth ? 'rounded-t-3xl border-t' : 'rounded-t-none border-t-0';
    const bottomClass = endsMonth ? 'mb-3 rounded-b-3xl' : 'mb-0 rounded-b-none';
    return (
      <View className="px-3">
        {startsMonth && (
          <AppText role="heading" variant="caption" color="muted" className="px-2 pb-2.5 pt-1">
            {formatDate(entry.measuredAt, 'monthYear', locale)}
          </AppText>
        )}
        <View
          className={`overflow-hidden border-x border-b border-border bg-surface ${topClass} ${bottomClass}`}
        >
          <EntryRow
            profile={profile}
            entry={entry}
            previousEntry={entries[entries.length - index - 2]}
          />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(entry) => entry.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // By default FlashList would keep a newly saved first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      onEndReached={() => setItemLimit(Math.max(itemLimit, 2 * items.length))}
    />
  );
}
