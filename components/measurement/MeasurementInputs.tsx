import type { ReactNode } from 'react';

import { UNIT_DEFINITIONS } from '@/lib/units/units';

import { NumberInput } from './NumberInput';
import type { MeasurementField } from './useMeasurementField';

/** Together the parts fill their tile, so that a tap anywhere in it focuses the nearest one. */
const LAYOUTS = {
  weight: {
    variant: 'figure',
    singleClass: 'grow items-center justify-center',
    majorClass: 'grow items-end justify-center pr-1',
    baseClass: 'grow items-start justify-center pl-1',
  },
  height: {
    variant: 'heading',
    singleClass: 'grow items-start justify-end pb-1.5 pl-3',
    majorClass: 'items-start justify-end pb-1.5 pl-3 pr-1',
    baseClass: 'grow items-start justify-end pb-1.5 pl-1',
  },
} as const;

interface MeasurementInputsProps {
  label: string;
  field: MeasurementField;
}

/** One number input for a simple unit, two for a compound unit. */
export function MeasurementInputs({
  label,
  field: { input, setInput, setIsFocused },
}: MeasurementInputsProps): ReactNode {
  const { dimension, baseSymbol, major } = UNIT_DEFINITIONS[input.unit];
  const { variant, singleClass, majorClass, baseClass } = LAYOUTS[dimension];
  const sharedProps = { label, variant, onFocusChange: setIsFocused };
  return (
    <>
      {major && (
        <NumberInput
          {...sharedProps}
          isInteger
          unitSymbol={major.symbol}
          text={input.majorText}
          className={majorClass}
          onChangeText={(majorText) => setInput({ ...input, majorText, exactMetricValue: null })}
        />
      )}
      <NumberInput
        {...sharedProps}
        unitSymbol={baseSymbol}
        text={input.baseText}
        className={major ? baseClass : singleClass}
        onChangeText={(baseText) => setInput({ ...input, baseText, exactMetricValue: null })}
      />
    </>
  );
}

export function getFieldBorderClass({ errorMessage, isFocused }: MeasurementField): string {
  if (errorMessage) return 'border-dangerText';
  return isFocused ? 'border-accent' : 'border-surfaceVariant';
}
