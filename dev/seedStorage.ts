import type { Goal, Measurement, ProfileDetails } from '@/lib/diary/types';
import type { UnitPreferences } from '@/lib/units/units';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';

export interface DiarySeed {
  details: ProfileDetails;
  units?: UnitPreferences;
  measurements?: Measurement[];
  goal?: Omit<Goal, 'profileId'>;
}

/** Writes `seeds` through the app's own store actions, so that they obey every rule. */
export async function seedStorage(
  services: Services,
  seeds: readonly DiarySeed[],
  selectedName?: string | null,
): Promise<void> {
  const { persistenceStore, settingsStore, diaryStore } = createStores(services);
  await persistenceStore.loadData();
  await settingsStore.saveChanges({
    disclaimerAcceptedAt: services.getCurrentTime().toISOString(),
  });

  for (const { details, units, measurements = [], goal } of seeds) {
    const created = await diaryStore.createProfile(details, { allowsFormerChild: true });
    if (created.status !== 'saved') {
      throw new Error(`Seed "${details.name}" was refused with status ${created.status}`);
    }
    const profileId = created.profile.id;

    const added = await diaryStore.addEntries(profileId, measurements, { source: 'manual' });
    if (added.status !== 'saved' || added.rejectedCount > 0) {
      throw new Error(`Seed "${details.name}" has invalid measurements`);
    }
    if (units) await diaryStore.setProfileUnits(profileId, units);
    if (goal) await diaryStore.saveGoal({ ...goal, profileId });
    if (details.name === selectedName) await diaryStore.selectProfile(profileId);
  }
}
