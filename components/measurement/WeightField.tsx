import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { useServices } from '@/context/servicesContext';
import { useStores } from '@/context/storesContext';
import type { Profile } from '@/lib/diary/types';
import { stepMeasurementInput } from '@/lib/units/measurementInput';

import { getFieldBorderClass, MeasurementInputs } from './MeasurementInputs';
import { StepButton } from './StepButton';
import { WEIGHT_UNIT_OPTIONS } from './unitOptions';
import { UnitToggle } from './UnitToggle';
import type { MeasurementField } from './useMeasurementField';

interface WeightFieldProps {
  label: string;
  /** Remembers the unit toggle. */
  profile: Profile;
  field: MeasurementField;
}

export function WeightField({ label, profile, field }: WeightFieldProps): ReactNode {
  const { haptics, locale } = useServices();
  const { diaryStore } = useStores();
  const isStepDisabled = field.metricValue === null;

  function stepWeight(direction: 1 | -1): void {
    haptics.playLightImpact();
    field.setInput(stepMeasurementInput(field.input, direction, locale.decimalSeparator));
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2 pl-1.5">
        <AppText variant="label">{label}</AppText>
        <UnitToggle
          label="Weight unit"
          options={WEIGHT_UNIT_OPTIONS}
          value={profile.weightUnit}
          onChange={(weightUnit) => void diaryStore.setProfileUnits(profile.id, { weightUnit })}
        />
      </View>
      <View
        className={`flex-row items-center rounded-2xl border-2 bg-surfaceVariant px-2 ${getFieldBorderClass(field)}`}
      >
        <StepButton
          icon="remove"
          label="Decrease weight"
          isDisabled={isStepDisabled}
          onStep={() => stepWeight(-1)}
        />
        <View className="min-h-[60px] flex-1 flex-row flex-wrap content-stretch">
          <MeasurementInputs label={label} field={field} />
        </View>
        <StepButton
          icon="add"
          label="Increase weight"
          isDisabled={isStepDisabled}
          onStep={() => stepWeight(1)}
        />
      </View>
      <FieldError message={field.errorMessage} />
    </View>
  );
}
