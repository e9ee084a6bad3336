import { useServices } from '@/context/servicesContext';
import { useStores } from '@/context/storesContext';
import { MAX_FILE_BYTES } from '@/lib/csv/types';

import { describeRejection } from './csvMessages';

/** Returns a function that lets the user pick the file to review. `onPicked` runs once it is read. */
export function useCsvPicker(onPicked?: () => void): () => Promise<void> {
  const { files, locale, createId } = useServices();
  const { csvImportStore, toastStore } = useStores();

  return async () => {
    const result = await files.pickFile(MAX_FILE_BYTES);
    if (result.status === 'picked') {
      csvImportStore.setFile({
        id: createId(),
        fileName: result.fileName,
        csvText: new TextDecoder().decode(result.bytes),
      });
      onPicked?.();
    } else if (result.status === 'tooLarge') {
      const { title, description } = describeRejection(
        { status: 'rejected', reason: 'fileTooLarge' },
        locale,
      );
      toastStore.showToast({ message: `${title}. ${description}`, isError: true });
    } else if (result.status === 'failed') {
      toastStore.showToast({
        message: 'That file couldn’t be opened. Save a copy to this phone, then try again.',
        isError: true,
      });
    }
  };
}
