import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Logo } from '@/components/ui/Logo';
import { useLocale } from '@/context/servicesContext';
import { useCurrentDate, useHasPlus, useStores } from '@/context/storesContext';

import { describeActiveEntitlement } from './planText';

export function PlusCard(): ReactNode {
  const hasPlus = useHasPlus();
  const entitlement = useStore(useStores().entitlementStore);
  const statusText = describeActiveEntitlement(entitlement, useCurrentDate(), useLocale());
  return (
    <Pressable
      role="button"
      className="active:opacity-70"
      onPress={() => router.navigate('/paywall')}
    >
      <Card className="flex-row items-center">
        <Logo size={48} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <View className="shrink">
            <AppText variant="label">Stonecrop Plus</AppText>
            <AppText variant="small" color="muted">
              {hasPlus ? statusText : 'Charts, goals, full history'}
            </AppText>
          </View>
          <Chip label={hasPlus ? 'Manage' : 'See plans'} />
        </View>
      </Card>
    </Pressable>
  );
}
