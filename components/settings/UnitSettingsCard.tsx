import type { ReactNode } from 'react';

import { useFailureToast } from '@/components/feedback/useFailureToast';
import { HEIGHT_UNIT_OPTIONS, WEIGHT_UNIT_OPTIONS } from '@/components/measurement/unitOptions';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useActiveDiary, useSettings, useStores } from '@/context/storesContext';
import type { UnitPreferences } from '@/lib/units/units';

export function UnitSettingsCard(): ReactNode {
  const { settingsStore, diaryStore } = useStores();
  const settings = useSettings();
  const { profile } = useActiveDiary();
  const showFailure = useFailureToast();

  async function saveUnits(units: Partial<UnitPreferences>): Promise<void> {
    const result = await settingsStore.saveChanges(units);
    if (result.status === 'saved') await diaryStore.setProfileUnits(profile.id, units);
    else showFailure(result);
  }

  return (
    <Card>
      <FormField label="Weight unit">
        <SegmentedControl
          label="Weight unit"
          options={WEIGHT_UNIT_OPTIONS}
          value={settings.weightUnit}
          onChange={(weightUnit) => void saveUnits({ weightUnit })}
        />
      </FormField>
      <FormField
        label="Height unit"
        hint={`New profiles start with these units. Choosing one also sets it for ${profile.name}.`}
      >
        <SegmentedControl
          label="Height unit"
          options={HEIGHT_UNIT_OPTIONS}
          value={settings.heightUnit}
          onChange={(heightUnit) => void saveUnits({ heightUnit })}
        />
      </FormField>
    </Card>
  );
}
