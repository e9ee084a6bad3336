import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { useLocale } from '@/context/servicesContext';
import {
  convertMeasurementInput,
  createMeasurementInput,
  parseMeasurementInput,
  type MeasurementInput,
  type MeasurementResult,
} from '@/lib/units/measurementInput';
import type { Unit } from '@/lib/units/units';

import { describeMeasurementError } from './measurementMessages';

/** The form value of a weight or height field. Null while it is unedited and shows the prefill. */
export type MeasurementFieldValue = MeasurementInput | null;

export interface MeasurementField {
  input: MeasurementInput;
  /** In kg or cm; null while the input is empty or invalid. */
  metricValue: number | null;
  errorMessage: string | undefined;
  isFocused: boolean;
  setInput: (input: MeasurementInput) => void;
  setIsFocused: (isFocused: boolean) => void;
}

interface MeasurementFieldOptions<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, MeasurementFieldValue>;
  unit: Unit;
  prefillMetricValue: number | null;
  /** A further rule for a value within the limits. Returns an error message, or undefined. */
  findValueError?: (metricValue: number) => string | undefined;
}

export function useMeasurementField<Values extends FieldValues>({
  control,
  name,
  unit,
  prefillMetricValue,
  findValueError,
}: MeasurementFieldOptions<Values>): MeasurementField {
  const locale = useLocale();
  // A unit change ends the focus, because it can unmount the focused input without a blur event.
  const [focusedUnit, setFocusedUnit] = useState<Unit | null>(null);
  if (focusedUnit !== null && focusedUnit !== unit) setFocusedUnit(null);
  const isFocused = focusedUnit === unit;

  // The form keeps the input as it was typed, so toggling the unit back and forth changes nothing.
  function resolveInput(value: MeasurementFieldValue): MeasurementInput {
    return value
      ? convertMeasurementInput(value, unit, locale.decimalSeparator)
      : createMeasurementInput(prefillMetricValue, unit, locale.decimalSeparator);
  }

  function findError(result: MeasurementResult): string | undefined {
    return result.status === 'valid'
      ? findValueError?.(result.metricValue)
      : describeMeasurementError(result.status, unit, locale);
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => findError(parseMeasurementInput(resolveInput(value))) },
  });
  const input = resolveInput(field.value);
  const result = parseMeasurementInput(input);
  // No error shows during typing, and an empty field is an error only after a submission.
  const showsError = !isFocused && (result.status !== 'empty' || fieldState.invalid);

  return {
    input,
    metricValue: result.status === 'valid' ? result.metricValue : null,
    errorMessage: showsError ? findError(result) : undefined,
    isFocused,
    setInput: field.onChange,
    setIsFocused: (hasFocus) => setFocusedUnit(hasFocus ? unit : null),
  };
}
