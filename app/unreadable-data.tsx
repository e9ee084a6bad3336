import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { UnreadableDataPanel } from '@/components/recovery/UnreadableDataPanel';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useUnreadableKeys } from '@/context/storesContext';

export default function UnreadableDataScreen(): ReactNode {
  if (useUnreadableKeys().length === 0) {
    return (
      <UnavailableScreen
        screenTitle="Unreadable data"
        icon="checkmark-circle-outline"
        title="Everything can be read"
        description="There is nothing left to fix."
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Unreadable data" />}>
      <UnreadableDataPanel>
        <Button
          label="Export the rest"
          variant="secondary"
          onPress={() => router.navigate('/import-export')}
        />
      </UnreadableDataPanel>
    </Screen>
  );
}
