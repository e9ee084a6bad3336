import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ImportFlow } from '@/components/csv/ImportFlow';
import { PickFileScreen } from '@/components/csv/PickFileScreen';
import { useStores } from '@/context/storesContext';

export default function ImportScreen(): ReactNode {
  const { csvImportStore } = useStores();
  const { file } = useStore(csvImportStore);

  // Releases the file's text when the screen closes.
  useEffect(() => () => csvImportStore.setFile(null), [csvImportStore]);

  if (!file) {
    return (
      <PickFileScreen
        icon="document-outline"
        title="No file chosen"
        description="Choose a CSV file to review before importing."
      />
    );
  }
  return <ImportFlow key={file.id} file={file} />;
}
