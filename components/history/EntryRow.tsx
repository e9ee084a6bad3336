import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useEntryCommands } from '@/components/calculator/useEntryCommands';
import { useUnsyncedCount } from '@/components/health/useUnsyncedCount';
import { SwipeableRow, type SwipeAction } from '@/components/ui/SwipeableRow';
import { useLocale } from '@/context/servicesContext';
import type { Entry, Profile } from '@/lib/diary/types';

import { EntrySummary } from './EntrySummary';
import { describeEntry } from './entryText';

interface EntryRowProps {
  profile: Profile;
  entry: Entry;
  /** The next older entry, from which the change is measured. */
  previousEntry: Entry | undefined;
}

export function EntryRow({ profile, entry, previousEntry }: EntryRowProps): ReactNode {
  const locale = useLocale();
  const { deleteEntry } = useEntryCommands();
  const warningText =
    useUnsyncedCount(profile, [entry]) > 0 ? 'Not synced to Apple Health' : undefined;
  const text = describeEntry(profile, entry, previousEntry, locale);

  const openEditor = (): void => router.navigate(`/entry/${entry.id}`);
  const actions: SwipeAction[] = [
    { label: 'Edit', icon: 'pencil', backgroundClass: 'bg-accentDeep', onPress: openEditor },
    {
      label: 'Delete',
      icon: 'trash-outline',
      backgroundClass: 'bg-dangerDeep',
      onPress: () => void deleteEntry(entry),
    },
  ];

  return (
    <SwipeableRow
      itemId={entry.id}
      label={[text.accessibilityLabel, warningText].filter(Boolean).join(', ')}
      actions={actions}
      onPress={openEditor}
    >
      <EntrySummary text={text} warningText={warningText} />
    </SwipeableRow>
  );
}
