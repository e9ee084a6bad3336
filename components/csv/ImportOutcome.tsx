import type { ReactNode } from 'react';

import { FAILURE_MESSAGES } from '@/components/feedback/failureMessages';
import { useFailureToast } from '@/components/feedback/useFailureToast';
import { navigateBack, openTab } from '@/components/navigation/routing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/context/servicesContext';
import { useStores } from '@/context/storesContext';
import type { ImportPlan } from '@/lib/csv/planImport';
import type { ImportResult } from '@/stores/csvImportStore';

import { describeAdditions, describeScope } from './planText';

interface ImportOutcomeProps {
  plan: ImportPlan;
  result: ImportResult;
  onRetry: () => Promise<void>;
}

export function ImportOutcome({ plan, result, onRetry }: ImportOutcomeProps): ReactNode {
  const { csvImportStore, toastStore } = useStores();
  const locale = useLocale();
  const showFailure = useFailureToast();

  async function undoImport(): Promise<void> {
    const undoResult = await csvImportStore.undoImport();
    showFailure(undoResult);
    if (undoResult.status !== 'saved') return;
    toastStore.showToast({ message: 'Import undone' });
    navigateBack();
  }

  const undoButton = <Button label="Undo import" variant="neutral" onPress={undoImport} />;
  if (result.status !== 'saved') {
    return (
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title="The import didn’t finish"
        description={`${FAILURE_MESSAGES[result.status]} Your existing entries are intact, and nothing will be added twice.`}
      >
        <Button label="Try again" onPress={onRetry} />
        {undoButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="checkmark"
      title={`${describeAdditions(plan, locale)} imported`}
      description={describeScope(plan, locale)}
    >
      <Button label="Open History" onPress={() => openTab('/history')} />
      {undoButton}
    </EmptyState>
  );
}
