import { useFailureToast } from '@/components/feedback/useFailureToast';
import { useServices } from '@/context/servicesContext';
import { useStores } from '@/context/storesContext';
import type { Entry, Measurement } from '@/lib/diary/types';
import type { DiaryWriteResult } from '@/stores/diary/diaryState';
import type { SaveEntryResult } from '@/stores/diary/entryActions';

/** The store's entry actions, each followed by a toast that offers Undo. */
interface EntryCommands {
  saveEntry: (profileId: string, measurement: Measurement) => Promise<SaveEntryResult>;
  updateEntry: (entry: Entry, measurement: Measurement) => Promise<SaveEntryResult>;
  deleteEntry: (entry: Entry) => Promise<DiaryWriteResult>;
}

export function useEntryCommands(): EntryCommands {
  const { haptics } = useServices();
  const { diaryStore, toastStore } = useStores();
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

  function announceSave(result: SaveEntryResult): SaveEntryResult {
    if (result.status !== 'saved') return result;
    const { entry, previousEntry } = result;
    haptics.playLightImpact();
    if (previousEntry) {
      offerUndo('Entry updated', () =>
        diaryStore.updateEntry(entry.profileId, entry.id, previousEntry),
      );
    } else {
      offerUndo('Entry saved', () => diaryStore.deleteEntries(entry.profileId, [entry.id]));
    }
    return result;
  }

  return {
    saveEntry: (profileId, measurement) =>
      diaryStore.saveEntry(profileId, measurement).then(announceSave),
    updateEntry: (entry, measurement) =>
      diaryStore.updateEntry(entry.profileId, entry.id, measurement).then(announceSave),
    async deleteEntry(entry) {
      const result = await diaryStore.deleteEntries(entry.profileId, [entry.id]);
      if (result.status === 'saved')
        offerUndo('Entry deleted', () => diaryStore.restoreEntry(entry));
      else showFailure(result);
      return result;
    },
  };
}
