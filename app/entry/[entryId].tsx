import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryEditor } from '@/components/calculator/EntryEditor';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { useLastDefinedValue } from '@/components/navigation/useLastDefinedValue';
import { useActiveDiary } from '@/context/storesContext';

export default function EditEntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const diary = useActiveDiary();
  const entry = useLastDefinedValue(diary.entries.findLast(({ id }) => id === entryId));
  if (entry?.id !== entryId) {
    return (
      <UnavailableScreen
        screenTitle="Edit entry"
        icon="search-outline"
        title="Entry not found"
        description="It may have been deleted, or belong to another profile."
      />
    );
  }
  return <EntryEditor key={entryId} diary={diary} entry={entry} />;
}
