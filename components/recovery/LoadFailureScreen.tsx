import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Message } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';

import { useRetryLoad } from './useRetryLoad';

const MESSAGES = {
  readFailed: {
    icon: 'folder-open-outline',
    tone: 'warning',
    title: 'Your diary didn’t open',
    description:
      'Your phone’s storage couldn’t be read, and nothing was changed. If this repeats, restart your phone.',
  },
  newerFormat: {
    icon: 'arrow-up-circle-outline',
    tone: 'info',
    title: 'Update Stonecrop',
    description:
      'Your diary was saved by a newer version. It is untouched, and opens once you update from your app store.',
  },
} satisfies Record<string, Message>;

export function LoadFailureScreen({ status }: { status: keyof typeof MESSAGES }): ReactNode {
  const retryLoad = useRetryLoad();
  return (
    <Screen>
      <EmptyState {...MESSAGES[status]}>
        <Button label="Try again" onPress={retryLoad} />
      </EmptyState>
    </Screen>
  );
}
