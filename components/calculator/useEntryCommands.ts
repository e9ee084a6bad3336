import { useFailureToast } from '@/components/feedback/useFailureToast';
import { useServices } from '@/context/servicesContext';
import { useHistoryStartDate, useStores } from '@/context/storesContext';
import type { Entry, Measurement } from '@/lib/diary/types';
import type { DiaryWriteResult } from '@/stores/diary/diaryState';
import type { SaveEntryResult } from '@/stores/diary/entryActions';

const HIDDEN_ENTRY_TEXT =
  '. It’s before the last 30 days, so you’ll find it in your export, or in History with Plus.';

/** The store's entry actions, each followed by a toast that offers Undo. */
interface EntryCommands {
  saveEntry: (profileId: string, measurement: Measurement) => Promise<SaveEntryResult>;
  updateEntry: (entry: Entry, measurement: Measurement) => Promise<SaveEntryResult>;
  deleteEntry: (entry: Entry) => Promise<DiaryWriteResult>;
}

export function useEntryCommands(): EntryCommands {
  const { haptics } = useServices();
  const { diaryStore, toastStore, healthSyncStore, analytics } = useStores();
  const historyStartDate = useHistoryStartDate();
  const showFailure = useFailureToast();

  function offerUndo(
    message: string,
    undoChange: () => Promise<SaveEntryResult | DiaryWriteResult>,
  ): void {
    toastStore.showToast({
      message,
      action: { label: 'Undo', onPress: () => void undoChange().then(showFailure) },
    });
  }

  function completeSave(result: SaveEntryResult): SaveEntryResult {
    if (result.status !== 'saved') return result;
    const { entry, previousEntry } = result;
    haptics.playLightImpact();
    analytics.track('feature_used', { feature: 'calculator' });
    void healthSyncStore.writeUnsyncedEntries();
    const hiddenText = entry.measuredAt < historyStartDate ? HIDDEN_ENTRY_TEXT : '';
    offerUndo(`Entry ${previousEntry ? 'updated' : 'saved'}${hiddenText}`, () =>
      previousEntry
        ? diaryStore.updateEntry(entry.profileId, entry.id, previousEntry)
        : diaryStore.deleteEntries(entry.profileId, [entry.id]),
    );
    return result;
  }

  return {
    saveEntry: (profileId, measurement) =>
      diaryStore.saveEntry(profileId, measurement).then(completeSave),
    updateEntry: (entry, measurement) =>
      diaryStore.updateEntry(entry.profileId, entry.id, measurement).then(completeSave),
    async deleteEntry(entry) {
      const result = await diaryStore.deleteEntries(entry.profileId, [entry.id]);
      if (result.status === 'saved') {
        offerUndo('Entry deleted', () => diaryStore.restoreEntry(entry));
      } else showFailure(result);
      return result;
    },
  };
}
