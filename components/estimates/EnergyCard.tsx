import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFailureToast } from '@/components/feedback/useFailureToast';
import { FormField } from '@/components/ui/FormField';
import { PickerField, type PickerOption } from '@/components/ui/PickerField';
import { TileRow, ValueTile } from '@/components/ui/ValueTile';
import { useLocale } from '@/context/servicesContext';
import { useSettings, useStores } from '@/context/storesContext';
import { ENERGY_AGE_RANGE, type EnergyEstimate } from '@/lib/estimates/estimates';
import type { QuantityPart } from '@/lib/format/measurementFormat';
import { formatNumber } from '@/lib/format/numberFormat';
import type { ActivityLevel } from '@/lib/settings/settings';

import { EstimateCard } from './EstimateCard';

const HEADING = { icon: 'flame-outline', tone: 'warning', title: 'Daily energy' } as const;

const ACTIVITY_OPTIONS: PickerOption<ActivityLevel>[] = [
  { value: 'sedentary', label: 'Sedentary', description: 'Little or no exercise' },
  { value: 'light', label: 'Light', description: 'Exercise 1–3 days a week' },
  { value: 'moderate', label: 'Moderate', description: 'Exercise 3–5 days a week' },
  { value: 'active', label: 'Active', description: 'Hard exercise 6–7 days a week' },
  { value: 'very_active', label: 'Very active', description: 'Hard exercise and a physical job' },
];

export function EnergyCard({ estimate }: { estimate: EnergyEstimate }): ReactNode {
  const locale = useLocale();
  const { settingsStore } = useStores();
  const settings = useSettings();
  const showFailure = useFailureToast();

  if (estimate.status === 'outsideRange') {
    return (
      <EstimateCard
        {...HEADING}
        quantity={null}
        description={`The formula applies to ages ${ENERGY_AGE_RANGE.min} to ${ENERGY_AGE_RANGE.max} with an adult weight and height.`}
      />
    );
  }

  const { restingKcal, dailyKcal } = estimate;
  const activityKcal = dailyKcal - restingKcal;
  const getEnergyPart = (energyKcal: number): QuantityPart => ({
    value: formatNumber(energyKcal, 0, locale),
    unit: 'kcal',
  });
  return (
    <EstimateCard
      {...HEADING}
      quantity={getEnergyPart(dailyKcal)}
      description="Roughly what your body uses in a day."
    >
      <View className="h-3 flex-row gap-1">
        <View className="rounded-full bg-accentStrong" style={{ flex: restingKcal }} />
        <View className="rounded-full bg-bandRaised" style={{ flex: activityKcal }} />
      </View>
      <TileRow>
        <ValueTile label="Resting" parts={[getEnergyPart(restingKcal)]} />
        <ValueTile label="Activity" parts={[getEnergyPart(activityKcal)]} />
      </TileRow>
      <FormField label="Activity level">
        <PickerField
          label="Activity level"
          icon="walk-outline"
          options={ACTIVITY_OPTIONS}
          value={settings.activityLevel}
          onChange={(activityLevel) =>
            void settingsStore.saveChanges({ activityLevel }).then(showFailure)
          }
        />
      </FormField>
    </EstimateCard>
  );
}
