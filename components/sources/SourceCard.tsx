import type { ReactNode } from 'react';
import { Linking, Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useStores } from '@/context/storesContext';
import type { Source } from '@/lib/sources/sources';

export function SourceCard({ source }: { source: Source }): ReactNode {
  const { toastStore } = useStores();

  function openSource(): void {
    Linking.openURL(source.url).catch(() =>
      toastStore.showToast({ message: `No browser could open ${source.url}`, isError: true }),
    );
  }

  return (
    <Pressable role="link" className="active:opacity-70" onPress={openSource}>
      <Card>
        <View className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-accentTint">
            <AppText variant="label" color="accentText" allowFontScaling={false}>
              {source.id}
            </AppText>
          </View>
          <AppText variant="caption" color="muted" className="flex-1">
            {source.publisher} · {source.year}
          </AppText>
          <Icon name="open-outline" color="accentText" />
        </View>
        <AppText variant="label">{source.title}</AppText>
        <View className="rounded-2xl bg-surfaceVariant px-3 py-2.5">
          <AppText color="secondary">{source.supports}</AppText>
        </View>
        <AppText variant="small" color="muted">
          {source.citation}
        </AppText>
      </Card>
    </Pressable>
  );
}
