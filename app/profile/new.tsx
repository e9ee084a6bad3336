import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCsvPicker } from '@/components/csv/useCsvPicker';
import { openTab } from '@/components/navigation/routing';
import { ProfileForm } from '@/components/profiles/ProfileForm';
import { TextLink } from '@/components/ui/TextLink';
import { useDiaries } from '@/context/storesContext';

export default function NewProfileScreen(): ReactNode {
  // Identifies a child who has turned 20, whose details prefill the adult profile.
  const { childProfileId } = useLocalSearchParams<{ childProfileId?: string }>();
  const diaries = useDiaries();
  const pickCsvFile = useCsvPicker(() => router.replace('/import'));
  const childProfile = diaries.find((diary) => diary.profile.id === childProfileId)?.profile;
  return (
    <ProfileForm
      initialDetails={childProfile && { ...childProfile, kind: 'adult' }}
      secondaryAction={
        diaries.length === 0 && (
          <TextLink role="button" label="Restore from a file" onPress={() => void pickCsvFile()} />
        )
      }
      onDone={() => openTab('/')}
    />
  );
}
