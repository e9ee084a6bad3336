import { isEntitlementActive, type Entitlement } from '@/lib/entitlement/entitlement';
import type { HealthSample, HealthStore } from '@/services/health/healthStore';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import type { HealthSampleLog } from '@/storage/healthSampleLog';
import {
  findOwnerDiary,
  runOnDiary,
  type Diary,
  type DiaryWriteResult,
} from '@/stores/diary/diaryState';
import type { DiaryStore } from '@/stores/diary/diaryStore';
import type { ReadonlyStore } from '@/stores/recordStore';

export interface HealthDependencies {
  services: Services;
  database: Database;
  diaryStore: DiaryStore;
  entitlementStore: ReadonlyStore<Entitlement>;
  sampleLog: HealthSampleLog;
}

export interface HealthAccess {
  healthStore: HealthStore;
  ownerDiary: Diary;
}

/** The only way to the health store. Returns null without iOS, Plus and a device owner. */
export function getOwnerAccess({
  services,
  diaryStore,
  entitlementStore,
}: HealthDependencies): HealthAccess | null {
  const { healthStore, getCurrentTime } = services;
  const ownerDiary = findOwnerDiary(diaryStore.getState().diaries);
  const hasPlus = isEntitlementActive(entitlementStore.getState(), getCurrentTime());
  return healthStore && ownerDiary && hasPlus ? { healthStore, ownerDiary } : null;
}

/** Also requires that `profileId` is the owner and is linked. */
export function getLinkedAccess(
  dependencies: HealthDependencies,
  profileId: string,
): HealthAccess | null {
  const access = getOwnerAccess(dependencies);
  return access?.ownerDiary.profile.id === profileId && access.ownerDiary.profile.healthLinked
    ? access
    : null;
}

export function logSamples(
  { database, diaryStore, sampleLog }: HealthDependencies,
  profileId: string,
  samples: readonly HealthSample[],
): Promise<DiaryWriteResult> {
  return runOnDiary<DiaryWriteResult>(
    { database, store: diaryStore },
    profileId,
    async (_diary, writer) => {
      await sampleLog.addSamples(writer, profileId, samples);
      return { status: 'saved' };
    },
  );
}
