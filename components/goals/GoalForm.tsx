import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getFailureMessage } from '@/components/feedback/failureMessages';
import {
  useMeasurementField,
  type MeasurementFieldValue,
} from '@/components/measurement/useMeasurementField';
import { WeightField } from '@/components/measurement/WeightField';
import { navigateBack } from '@/components/navigation/routing';
import { useDiscardGuard } from '@/components/navigation/useDiscardGuard';
import { HealthyRangeTile } from '@/components/result/HealthyRangeTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TileRow, ValueTile } from '@/components/ui/ValueTile';
import { useLocale } from '@/context/servicesContext';
import { useCurrentDate, useStores } from '@/context/storesContext';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Entry, Goal, Profile } from '@/lib/diary/types';
import { getMeasurementParts } from '@/lib/format/measurementFormat';
import { createGoal, isTargetTooLow } from '@/lib/goals/goalRules';
import type { DiaryWriteResult } from '@/stores/diary/diaryState';

import { TargetBmiTile } from './TargetBmiTile';
import { TargetDateCard } from './TargetDateCard';

const TARGET_TOO_LOW_MESSAGE =
  'That target is below the healthy range for your height. Choose a higher one, or talk to a professional.';

interface GoalFormValues {
  targetWeight: MeasurementFieldValue;
  targetDate: CalendarDate | null;
}

interface GoalFormProps {
  profile: Profile;
  goal: Goal | null;
  latestEntry: Entry;
}

export function GoalForm({ profile, goal, latestEntry }: GoalFormProps): ReactNode {
  const { diaryStore } = useStores();
  const locale = useLocale();
  const currentDate = useCurrentDate();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { control, handleSubmit } = useForm<GoalFormValues>({
    defaultValues: { targetWeight: null, targetDate: goal?.targetDate ?? null },
  });
  const { discardDialog, releaseGuard } = useDiscardGuard(useFormState({ control }).isDirty);
  const weightField = useMeasurementField({
    control,
    name: 'targetWeight',
    unit: profile.weightUnit,
    prefillMetricValue: goal?.targetWeightKg ?? latestEntry.weightKg,
    findValueError: (weightKg) =>
      isTargetTooLow(weightKg, latestEntry) ? TARGET_TOO_LOW_MESSAGE : undefined,
  });
  const dateController = useController({
    control,
    name: 'targetDate',
    rules: {
      validate: (date) => date === null || date > currentDate || 'Choose a date after today.',
    },
  });

  function closeIfSaved(result: DiaryWriteResult): string | undefined {
    if (result.status === 'saved') {
      releaseGuard();
      navigateBack();
    }
    return getFailureMessage(result);
  }

  async function saveGoal({ targetDate }: GoalFormValues): Promise<void> {
    if (weightField.metricValue === null) return;
    const newGoal = createGoal(
      { targetWeightKg: weightField.metricValue, targetDate },
      latestEntry,
      goal,
      currentDate,
    );
    setErrorMessage(closeIfSaved(await diaryStore.saveGoal(newGoal)));
  }

  function submitForm(): Promise<void> {
    Keyboard.dismiss();
    return handleSubmit(saveGoal)();
  }

  return (
    <Screen
      header={<ScreenHeader title="Goal" />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label="Save goal" onPress={submitForm} />
        </>
      }
    >
      <Card padding="compact">
        <WeightField label="Target weight" profile={profile} field={weightField} />
        <TileRow>
          <ValueTile
            label="Latest"
            parts={getMeasurementParts(latestEntry.weightKg, profile.weightUnit, locale)}
          />
          <TargetBmiTile targetWeightKg={weightField.metricValue} heightCm={latestEntry.heightCm} />
        </TileRow>
        <HealthyRangeTile heightCm={latestEntry.heightCm} units={profile} />
      </Card>
      <TargetDateCard
        value={dateController.field.value}
        errorMessage={dateController.fieldState.error?.message}
        onChange={dateController.field.onChange}
      />
      {goal && (
        <DeleteButton
          label="Remove goal"
          dialogTitle="Remove this goal?"
          dialogDescription="Your entries stay as they are."
          onDelete={() => diaryStore.removeGoal(profile.id).then(closeIfSaved)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
