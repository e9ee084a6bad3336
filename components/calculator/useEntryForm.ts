import { useRef, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';

import { FAILURE_MESSAGES, getFailureMessage } from '@/components/feedback/failureMessages';
import {
  useMeasurementField,
  type MeasurementField,
  type MeasurementFieldValue,
} from '@/components/measurement/useMeasurementField';
import { useCurrentDate } from '@/context/storesContext';
import { assessMeasurement, type Assessment } from '@/lib/bmi/assessment';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { findDateError } from '@/lib/diary/entryRules';
import { getHeightPrefill } from '@/lib/diary/heightPrefill';
import { getEntryDateRange } from '@/lib/diary/profileRules';
import type { Entry, Measurement } from '@/lib/diary/types';
import type { Range } from '@/lib/math/range';
import type { Diary } from '@/stores/diary/diaryState';
import type { SaveEntryResult } from '@/stores/diary/entryActions';

/** A null value is untouched and follows its prefill, so the date moves on at midnight. */
interface EntryFormValues {
  weight: MeasurementFieldValue;
  height: MeasurementFieldValue;
  measuredAt: CalendarDate | null;
}

const DOUBLE_TAP_WINDOW_MS = 1000;
const UNTOUCHED_VALUES: EntryFormValues = { weight: null, height: null, measuredAt: null };

export interface EntryForm {
  weightField: MeasurementField;
  heightField: MeasurementField;
  measuredAt: CalendarDate;
  dateRange: Range<CalendarDate>;
  dateErrorMessage: string | undefined;
  setMeasuredAt: (date: CalendarDate) => void;
  /** Null while any field is empty or invalid. */
  assessment: Assessment | null;
  hasChanges: boolean;
  saveErrorMessage: string | undefined;
  /** Passes a valid measurement to `saveMeasurement`. A failure keeps the typed values. */
  submitForm: (
    saveMeasurement: (measurement: Measurement) => Promise<SaveEntryResult>,
  ) => Promise<void>;
}

/** The state of the form that adds an entry or, given `editedEntry`, edits one. */
export function useEntryForm({ profile, entries }: Diary, editedEntry?: Entry): EntryForm {
  const currentDate = useCurrentDate();
  const { control, handleSubmit, reset } = useForm({ defaultValues: UNTOUCHED_VALUES });
  const { field: dateField } = useController({ control, name: 'measuredAt' });
  const { isDirty } = useFormState({ control });
  const [lastSave, setLastSave] = useState<{ measurement: Measurement; result: SaveEntryResult }>();
  const lastResetTimeRef = useRef(-Infinity);

  const dateRange = getEntryDateRange(profile, currentDate);
  const measuredAt = dateField.value ?? editedEntry?.measuredAt ?? currentDate;
  const dateError = findDateError(measuredAt, dateRange, currentDate);
  const weightField = useMeasurementField({
    control,
    name: 'weight',
    unit: profile.weightUnit,
    prefillMetricValue: (editedEntry ?? entries.at(-1))?.weightKg ?? null,
  });
  const heightField = useMeasurementField({
    control,
    name: 'height',
    unit: profile.heightUnit,
    prefillMetricValue: editedEntry?.heightCm ?? getHeightPrefill(profile, entries, measuredAt),
  });

  const weightKg = weightField.metricValue;
  const heightCm = heightField.metricValue;
  const measurement =
    weightKg !== null && heightCm !== null ? { measuredAt, weightKg, heightCm } : null;

  return {
    weightField,
    heightField,
    measuredAt,
    dateRange,
    // An untouched date is invalid for a child who has turned 20, which the result card explains.
    dateErrorMessage: dateError && dateField.value ? FAILURE_MESSAGES[dateError] : undefined,
    setMeasuredAt: dateField.onChange,
    assessment: measurement && !dateError ? assessMeasurement(profile, measurement) : null,
    hasChanges: isDirty,
    // The message stays until the user changes a value.
    saveErrorMessage:
      lastSave && shallow(lastSave.measurement, measurement)
        ? getFailureMessage(lastSave.result)
        : undefined,
    submitForm(saveMeasurement) {
      Keyboard.dismiss();
      return handleSubmit(async () => {
        // A save resets the date, so the duplicate rule alone would not catch its second tap.
        const isSecondTap =
          !isDirty && Date.now() - lastResetTimeRef.current < DOUBLE_TAP_WINDOW_MS;
        if (!measurement || isSecondTap) return;
        const result = await saveMeasurement(measurement);
        setLastSave({ measurement, result });
        if (result.status !== 'saved' || editedEntry) return;
        reset();
        lastResetTimeRef.current = Date.now();
      })();
    },
  };
}
