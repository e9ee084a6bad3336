import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PlusGate } from '@/components/paywall/PlusGate';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveDiary, useDiaries, useStores } from '@/context/storesContext';
import type { Profile } from '@/lib/diary/types';
import { findOwnerDiary } from '@/stores/diary/diaryState';

import { HealthConnect } from './HealthConnect';
import { HealthImport } from './HealthImport';
import { HealthLinkSettings } from './HealthLinkSettings';

function OwnerProfileButton({ profile }: { profile: Profile }): ReactNode {
  const { diaryStore } = useStores();
  const owner = findOwnerDiary(useDiaries())?.profile;
  if (owner) {
    return (
      <Button
        label={`Switch to ${owner.name}`}
        onPress={() => diaryStore.selectProfile(owner.id)}
      />
    );
  }
  if (profile.kind === 'adult') {
    return (
      <Button label="Edit this profile" onPress={() => router.navigate(`/profile/${profile.id}`)} />
    );
  }
  return <Button label="Add your own profile" onPress={() => router.navigate('/profile/new')} />;
}

export function HealthSync(): ReactNode {
  const { profile, entries } = useActiveDiary();
  if (!profile.isDeviceOwner) {
    return (
      <EmptyState
        icon="person-outline"
        title="Not available for this profile"
        description="Only the adult marked as the device owner can link to Apple Health."
      >
        <OwnerProfileButton profile={profile} />
      </EmptyState>
    );
  }
  return (
    <PlusGate feature="health">
      {profile.healthLinked ? (
        <>
          <HealthImport profile={profile} />
          <HealthLinkSettings profile={profile} entries={entries} />
        </>
      ) : (
        <HealthConnect profile={profile} />
      )}
    </PlusGate>
  );
}
