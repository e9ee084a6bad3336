import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Message } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { openTab } from './routing';

/** Shown for a link to something that does not exist or does not apply. */
export function UnavailableScreen({
  screenTitle,
  ...message
}: Message & { screenTitle: string }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={screenTitle} />}>
      <EmptyState {...message}>
        <Button label="Go to Home" onPress={() => openTab('/')} />
      </EmptyState>
    </Screen>
  );
}
