import { useStores } from '@/context/storesContext';
import type { ShareResult } from '@/services/files/files';

export function useShareFailureToast(): (result: ShareResult) => void {
  const { toastStore } = useStores();
  return ({ status }) => {
    if (status !== 'failed') return;
    toastStore.showToast({
      message: 'The file couldn’t be shared. Check that your phone has free space, then try again.',
      isError: true,
    });
  };
}
