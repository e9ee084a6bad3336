import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ProfileForm } from '@/components/profiles/ProfileForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocale } from '@/context/servicesContext';
import { useHasProfile, useStores } from '@/context/storesContext';
import type { ImportPlan } from '@/lib/csv/planImport';
import type { Answers } from '@/lib/csv/questions';
import type { CsvFile, ImportResult } from '@/stores/csvImportStore';

import { describeRejection } from './csvMessages';
import { ImportOutcome } from './ImportOutcome';
import { ImportReview } from './ImportReview';
import { PickFileScreen } from './PickFileScreen';
import { useCsvParse } from './useCsvParse';

interface ImportRun {
  plan: ImportPlan;
  completedFraction: number;
  result?: ImportResult;
}

/** Leads one file through parsing, review, writing and the result. */
export function ImportFlow({ file: { fileName, csvText } }: { file: CsvFile }): ReactNode {
  const { csvImportStore, analytics } = useStores();
  const locale = useLocale();
  const hasProfile = useHasProfile();
  const [answers, setAnswers] = useState<Answers>({});
  const [run, setRun] = useState<ImportRun>();
  const { result, isStale, completedFraction } = useCsvParse(csvText, answers);
  const header = <ScreenHeader title="Import" />;

  // The screen stays open during the writes, so that their result and Undo are never missed.
  usePreventRemove(run !== undefined && !run.result, () => undefined);

  async function applyPlan(plan: ImportPlan): Promise<void> {
    analytics.track('feature_used', { feature: 'csv_import' });
    setRun({ plan, completedFraction: 0 });
    const importResult = await csvImportStore.applyImport(plan, (fraction) =>
      setRun({ plan, completedFraction: fraction }),
    );
    setRun({ plan, completedFraction: 1, result: importResult });
  }

  if (run?.result) {
    return (
      <Screen header={header}>
        <ImportOutcome plan={run.plan} result={run.result} onRetry={() => applyPlan(run.plan)} />
      </Screen>
    );
  }
  if (run || !result) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="document-text-outline"
          title={run ? 'Importing' : 'Reading the file'}
          description={fileName}
        >
          <ProgressBar
            label="Import progress"
            completedFraction={run?.completedFraction ?? completedFraction}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (result.status === 'rejected') {
    return <PickFileScreen {...describeRejection(result, locale)} />;
  }
  if (!hasProfile && result.status === 'parsed' && result.profiles.length === 0) {
    return (
      <ProfileForm>
        <Notice
          icon="document-text-outline"
          title="Whose weights are these?"
          description={`Create a profile for ${fileName}. You’ll review the import next.`}
        />
      </ProfileForm>
    );
  }
  return (
    <ImportReview
      fileName={fileName}
      result={result}
      isStale={isStale}
      answers={answers}
      onAnswersChange={setAnswers}
      onConfirm={applyPlan}
    />
  );
}
