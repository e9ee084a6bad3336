import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { openTab } from '@/components/navigation/routing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveDiary } from '@/context/storesContext';

/** Shown in place of content that needs an entry. Unreadable entries are never reported as none. */
export function NoEntriesState({ description }: { description: string }): ReactNode {
  if (useActiveDiary().unreadableMonths.length > 0) {
    return (
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title="Entries can’t be read"
        description="They are still stored, and nothing has been changed."
      >
        <Button label="See what you can do" onPress={() => router.navigate('/unreadable-data')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="leaf-outline" title="No entries yet" description={description}>
      <Button label="Open calculator" onPress={() => openTab('/')} />
    </EmptyState>
  );
}
