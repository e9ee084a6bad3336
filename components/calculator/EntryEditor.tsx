import type { ReactNode } from 'react';

import { navigateBack } from '@/components/navigation/routing';
import { useDiscardGuard } from '@/components/navigation/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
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

  return (
    <Screen
      header={<ScreenHeader title="Edit entry" />}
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
