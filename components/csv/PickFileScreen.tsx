import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Message } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { useCsvPicker } from './useCsvPicker';

export function PickFileScreen(message: Message): ReactNode {
  const pickCsvFile = useCsvPicker();
  return (
    <Screen header={<ScreenHeader title="Import" />}>
      <EmptyState {...message}>
        <Button label="Choose a file" onPress={pickCsvFile} />
      </EmptyState>
    </Screen>
  );
}
