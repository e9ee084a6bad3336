import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useDiaries, useStores } from '@/context/storesContext';
import { isSameProfile } from '@/lib/diary/profileRules';
import type { Profile } from '@/lib/diary/types';

/** Offers an adult profile to a child who has turned 20. */
export function AdultProfilePrompt({ profile }: { profile: Profile }): ReactNode {
  const { diaryStore } = useStores();
  const adultDiary = useDiaries().find((diary) =>
    isSameProfile(diary.profile, { ...profile, kind: 'adult' }),
  );
  return (
    <Card>
      <InfoRow
        icon="gift-outline"
        title={`${profile.name} has turned 20`}
        description="New entries belong in an adult profile. This one keeps everything from before."
      />
      {adultDiary ? (
        <Button
          label="Switch to adult profile"
          variant="secondary"
          onPress={() => diaryStore.selectProfile(adultDiary.profile.id)}
        />
      ) : (
        <Button
          label="Create adult profile"
          variant="secondary"
          onPress={() =>
            router.navigate({ pathname: '/profile/new', params: { childProfileId: profile.id } })
          }
        />
      )}
    </Card>
  );
}
