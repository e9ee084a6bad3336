import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import { FORMAT_VERSION } from '@/storage/database';
import { FORMAT_VERSION_KEY, parseProfileKey } from '@/storage/keys';

export const STORAGE_FAULTS = ['full', 'corrupt', 'unreadable', 'newer'] as const;

export type StorageFault = (typeof STORAGE_FAULTS)[number];

/** Truncates the latest month of the first profile. */
async function corruptLatestMonth(storage: KeyValueStorage): Promise<void> {
  const monthKeys = (await storage.getAllKeys()).filter((key) => parseProfileKey(key)?.month);
  const profileId = parseProfileKey(monthKeys[0] ?? '')?.profileId;
  const monthKey = monthKeys.findLast((key) => parseProfileKey(key)?.profileId === profileId);
  if (monthKey) await storage.setItem(monthKey, '[{"id":');
}

export async function injectStorageFault(
  storage: KeyValueStorage,
  fault: StorageFault,
): Promise<void> {
  switch (fault) {
    case 'full':
      storage.setItem = () => Promise.reject(new Error('database or disk is full'));
      return;
    case 'unreadable':
      storage.getAllKeys = () => Promise.reject(new Error('unable to open database file'));
      return;
    case 'newer':
      return storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1));
    case 'corrupt':
      return corruptLatestMonth(storage);
  }
}
