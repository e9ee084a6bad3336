import { useStores } from '@/context/storesContext';

/** Returns a function that reads storage again and says so if the problem remains. */
export function useRetryLoad(): () => Promise<void> {
  const { persistenceStore, toastStore } = useStores();
  return async () => {
    await persistenceStore.loadData();
    const { status, unreadableKeys } = persistenceStore.getState();
    if (status !== 'ready' || unreadableKeys.length > 0) {
      toastStore.showToast({ message: 'It still can’t be read.', isError: true });
    }
  };
}
