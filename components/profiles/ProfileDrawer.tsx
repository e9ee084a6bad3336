import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { useActiveDiary, useDiaries, useStores } from '@/context/storesContext';

import { ProfileRow } from './ProfileRow';

export function ProfileDrawer({ onClose }: { onClose: () => void }): ReactNode {
  const { diaryStore } = useStores();
  const diaries = useDiaries();
  const activeProfileId = useActiveDiary().profile.id;

  function selectProfile(profileId: string): void {
    onClose();
    void diaryStore.selectProfile(profileId);
  }

  function openRoute(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Drawer title="Profiles" onClose={onClose}>
      {diaries.map(({ profile }) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          isSelected={profile.id === activeProfileId}
          onSelect={() => selectProfile(profile.id)}
          onEdit={() => openRoute(`/profile/${profile.id}`)}
        />
      ))}
      <Button
        label="Add profile"
        icon="add"
        variant="surface"
        onPress={() => openRoute('/profile/new')}
      />
    </Drawer>
  );
}
