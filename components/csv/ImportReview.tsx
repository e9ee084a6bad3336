import { useMemo, useState, type ReactNode } from 'react';

import { HeightRequestCard, useHeightRequest } from '@/components/measurement/HeightRequestCard';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/context/servicesContext';
import { useCurrentDate, useDiaries, useSettings, useStores } from '@/context/storesContext';
import { planImport, type ImportPlan } from '@/lib/csv/planImport';
import type { Answers } from '@/lib/csv/questions';
import type { AmbiguousCsv, ParsedCsv } from '@/lib/csv/types';
import { formatEntryCount } from '@/lib/format/numberFormat';
import { findActiveDiary } from '@/stores/diary/diaryState';

import { ImportButton } from './ImportButton';
import { ImportSummaryCard } from './ImportSummaryCard';
import { QuestionCard } from './QuestionCard';
import { SampleRows } from './SampleRows';
import { SkippedRowsCard } from './SkippedRowsCard';

interface ImportReviewProps {
  fileName: string;
  result: ParsedCsv | AmbiguousCsv;
  /** True while `result` belongs to earlier answers. */
  isStale: boolean;
  answers: Answers;
  onAnswersChange: (answers: Answers) => void;
  onConfirm: (plan: ImportPlan) => Promise<void>;
}

export function ImportReview({
  fileName,
  result,
  isStale,
  answers,
  onAnswersChange,
  onConfirm,
}: ImportReviewProps): ReactNode {
  const { diaryStore } = useStores();
  const locale = useLocale();
  const settings = useSettings();
  const diaries = useDiaries();
  const currentDate = useCurrentDate();
  // Fixed when the review opens, so that a later profile switch cannot redirect the import.
  const [destinationId, setDestinationId] = useState(
    () => findActiveDiary(diaryStore.getState())?.profile.id,
  );
  const [includesChildhood, setIncludesChildhood] = useState(false);

  const parsed = result.status === 'parsed' ? result : null;
  const destination = parsed?.profiles.length
    ? undefined
    : diaries.find(({ profile }) => profile.id === destinationId)?.profile;
  const units = destination ?? settings;
  const heightField = useHeightRequest(units.heightUnit);
  const needsHeight =
    destination?.kind === 'adult' &&
    destination.heightCm === null &&
    parsed?.rows.some((row) => row.heightCm === undefined);
  const enteredHeightCm = heightField.metricValue;
  const plan = useMemo(
    () =>
      parsed && (!needsHeight || enteredHeightCm !== null)
        ? planImport(parsed, {
            diaries,
            currentDate,
            destination,
            enteredHeightCm,
            includesChildhood,
          })
        : null,
    [parsed, needsHeight, diaries, currentDate, destination, enteredHeightCm, includesChildhood],
  );
  const sampleRows = parsed && <SampleRows rows={parsed.rows} units={units} />;

  return (
    <Screen
      header={<ScreenHeader title="Review import" />}
      footer={<ImportButton plan={plan} isStale={isStale} onConfirm={onConfirm} />}
    >
      <ImportSummaryCard
        fileName={fileName}
        plan={plan}
        destination={destination}
        onDestinationChange={setDestinationId}
      >
        {result.questions.length === 0 && sampleRows}
      </ImportSummaryCard>
      {result.questions.map((question) => (
        <QuestionCard
          key={question.option}
          question={question}
          answer={answers[question.option]}
          onAnswer={(answer) => onAnswersChange({ ...answers, [question.option]: answer })}
        >
          {question === result.questions.at(-1) && sampleRows}
        </QuestionCard>
      ))}
      {needsHeight && (
        <HeightRequestCard
          profile={destination}
          field={heightField}
          reason="The file has weights without a height, which BMI needs."
        />
      )}
      {plan && plan.childhoodRowCount > 0 && (
        <Card>
          <SwitchRow
            label="Keep rows from before age 20"
            description={`Puts ${formatEntryCount(plan.childhoodRowCount, locale)} in a child profile with the same name.`}
            value={includesChildhood}
            onChange={setIncludesChildhood}
          />
        </Card>
      )}
      {plan && plan.skippedRows.length > 0 && <SkippedRowsCard skippedRows={plan.skippedRows} />}
    </Screen>
  );
}
