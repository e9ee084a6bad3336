import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { getFailureMessage } from '@/components/feedback/failureMessages';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/context/servicesContext';
import { useDiaries, useStores, useUnreadableKeys } from '@/context/storesContext';

import { describeUnreadableKey } from './describeUnreadableKey';
import { useRetryLoad } from './useRetryLoad';

/** Lists what could not be read. `children` holds further actions. */
export function UnreadableDataPanel({ children }: PropsWithChildren): ReactNode {
  const { persistenceStore } = useStores();
  const diaries = useDiaries();
  const locale = useLocale();
  const retryLoad = useRetryLoad();
  const descriptions = new Set(
    useUnreadableKeys().map((key) => describeUnreadableKey(key, diaries, locale)),
  );

  return (
    <EmptyState
      icon="warning-outline"
      tone="warning"
      title="Some data can’t be read"
      description="Stonecrop has left it exactly as it is, and won’t write over it."
    >
      <View className="gap-1 rounded-2xl bg-surfaceVariant p-3">
        {[...descriptions].map((description) => (
          <AppText key={description} variant="bodyBold" className="text-center">
            {description}
          </AppText>
        ))}
      </View>
      <Button label="Try again" onPress={retryLoad} />
      {children}
      <DeleteButton
        label="Delete this data"
        dialogTitle="Delete unreadable data?"
        dialogDescription="Only the items listed are deleted, so you can save there again. This can’t be undone."
        onDelete={() => persistenceStore.deleteUnreadableData().then(getFailureMessage)}
      />
    </EmptyState>
  );
}
