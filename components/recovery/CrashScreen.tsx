import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppFrame } from '@/components/navigation/AppFrame';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <Screen>
        <EmptyState
          icon="bandage-outline"
          tone="warning"
          title="Something went wrong"
          description="Stonecrop couldn’t show this screen. Your saved entries are still on this phone."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </Screen>
    </AppFrame>
  );
}
