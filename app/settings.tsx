import type { ReactNode } from 'react';

import { useFailureToast } from '@/components/feedback/useFailureToast';
import { DeleteAllDataButton } from '@/components/settings/DeleteAllDataButton';
import { UnitSettingsCard } from '@/components/settings/UnitSettingsCard';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings, useStores } from '@/context/storesContext';
import type { Appearance, Settings } from '@/lib/settings/settings';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function SettingsScreen(): ReactNode {
  const { settingsStore } = useStores();
  const settings = useSettings();
  const showFailure = useFailureToast();

  function saveSettings(changes: Partial<Settings>): void {
    void settingsStore.saveChanges(changes).then(showFailure);
  }

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <UnitSettingsCard />
      <Card>
        <FormField label="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onChange={(appearance) => saveSettings({ appearance })}
          />
        </FormField>
      </Card>
      <Card>
        <SwitchRow
          label="Share usage data"
          description="Which features are used. Never a name, weight or result."
          value={settings.analyticsEnabled}
          onChange={(analyticsEnabled) => saveSettings({ analyticsEnabled })}
        />
      </Card>
      <MenuGroup>
        <MenuRow icon="shield-checkmark-outline" label="Privacy" href="/privacy" />
        <MenuRow icon="reader-outline" label="Terms" href="/terms" />
      </MenuGroup>
      <DeleteAllDataButton />
    </Screen>
  );
}
