import type { UnitPreferences } from '@/lib/units/units';
import { writeProfile } from '@/storage/diaryStorage';
import { ACTIVE_PROFILE_KEY } from '@/storage/keys';

import { runOnDiary, updateDiaryState, type DiaryDependencies } from './diaryState';

/**
 * View preferences take effect before they are written, so that the diary stays usable when storage
 * is full. A failed write only means that the preference is not remembered at the next launch.
 */
export interface PreferenceActions {
  selectProfile: (profileId: string) => Promise<void>;
  setProfileUnits: (profileId: string, units: Partial<UnitPreferences>) => Promise<void>;
}

export function createPreferenceActions(dependencies: DiaryDependencies): PreferenceActions {
  const { store } = dependencies;
  return {
    async selectProfile(profileId) {
      store.setState({ activeProfileId: profileId });
      await runOnDiary(dependencies, profileId, (_diary, writer) =>
        writer.writeValue(ACTIVE_PROFILE_KEY, profileId),
      );
    },

    async setProfileUnits(profileId, units) {
      await runOnDiary(dependencies, profileId, (diary, writer) => {
        const profile = { ...diary.profile, ...units };
        updateDiaryState(store, profileId, { profile });
        return writeProfile(writer, profile);
      });
    },
  };
}
