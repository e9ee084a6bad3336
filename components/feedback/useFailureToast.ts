import { useStores } from '@/context/storesContext';

import { getFailureMessage, type FailureStatus } from './failureMessages';

/** Returns a function that shows a toast if a store action failed. For actions that have no form. */
export function useFailureToast(): (result: { status: FailureStatus | 'saved' }) => void {
  const { toastStore } = useStores();
  return (result) => {
    const message = getFailureMessage(result);
    if (message) toastStore.showToast({ message, isError: true });
  };
}
