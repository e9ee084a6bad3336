import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { openTab } from '@/components/navigation/routing';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { useLastDefinedValue } from '@/components/navigation/useLastDefinedValue';
import { ProfileForm } from '@/components/profiles/ProfileForm';
import { useDiaries } from '@/context/storesContext';

export default function EditProfileScreen(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const diary = useLastDefinedValue(useDiaries().find(({ profile }) => profile.id === profileId));
  if (diary?.profile.id !== profileId) {
    return (
      <UnavailableScreen
        screenTitle="Edit profile"
        icon="search-outline"
        title="Profile not found"
        description="It may have been deleted."
      />
    );
  }
  return <ProfileForm key={profileId} diary={diary} onDone={() => openTab('/')} />;
}
