import { useState, type ReactNode } from 'react';

import { navigateBack } from '@/components/navigation/routing';
import { useDiscardGuard } from '@/components/navigation/useDiscardGuard';
import { PlusGate } from '@/components/paywall/PlusGate';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useHistoryStartDate } from '@/context/storesContext';
import type { Entry, Measurement } from '@/lib/diary/types';
import type { Diary } from '@/stores/diary/diaryState';
import type { SaveEntryResult } from '@/stores/diary/entryActions';

import { EntryFields } from './EntryFields';
import { EntryFooter } from './EntryFooter';
import { useEntryCommands } from './useEntryCommands';
import { useEntryForm } from './useEntryForm';

interface EntryEditorProps {
  diary: Diary;
  entry: Entry;
}

export function EntryEditor({ diary, entry }: EntryEditorProps): ReactNode {
  const form = useEntryForm(diary, entry);
  const { updateEntry, deleteEntry } = useEntryCommands();
  const { discardDialog, releaseGuard } = useDiscardGuard(form.hasChanges);
  const historyStartDate = useHistoryStartDate();
  // The date at opening decides, so that moving the entry out of the free window does not lock the closing screen.
  const [initialDate] = useState(entry.measuredAt);
  const header = <ScreenHeader title="Edit entry" />;

  function closeIfSaved({ status }: { status: string }): void {
    if (status !== 'saved') return;
    releaseGuard();
    navigateBack();
  }

  async function saveMeasurement(measurement: Measurement): Promise<SaveEntryResult> {
    const result = await updateEntry(entry, measurement);
    closeIfSaved(result);
    return result;
  }

  if (initialDate < historyStartDate) {
    return (
      <Screen header={header}>
        <PlusGate feature="history" />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <EntryFooter
          form={form}
          saveLabel="Save changes"
          onSave={() => form.submitForm(saveMeasurement)}
        />
      }
    >
      <EntryFields diary={diary} form={form} />
      <Button
        label="Delete entry"
        icon="trash-outline"
        variant="danger"
        onPress={() => deleteEntry(entry).then(closeIfSaved)}
      />
      {discardDialog}
    </Screen>
  );
}
