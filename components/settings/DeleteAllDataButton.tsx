import type { ReactNode } from 'react';

import { getFailureMessage } from '@/components/feedback/failureMessages';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { useStores } from '@/context/storesContext';

export function DeleteAllDataButton(): ReactNode {
  const { persistenceStore, toastStore } = useStores();

  function deleteAllData(): Promise<string | undefined> {
    toastStore.dismissToast();
    return persistenceStore.deleteAllData().then(getFailureMessage);
  }

  return (
    <DeleteButton
      label="Delete all data"
      dialogTitle="Delete all data?"
      dialogDescription="Every profile, entry and goal is removed from this phone. This can’t be undone, so export first if you want a copy."
      onDelete={deleteAllData}
    />
  );
}
