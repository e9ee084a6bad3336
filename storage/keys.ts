import type { CalendarMonth } from '@/lib/dates/calendarDate';

export const KEY_PREFIX = 'stonecrop/';

export const FORMAT_VERSION_KEY = `${KEY_PREFIX}formatVersion`;
export const REMOVAL_JOURNAL_KEY = `${KEY_PREFIX}removalJournal`;
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const ACTIVE_PROFILE_KEY = `${KEY_PREFIX}activeProfileId`;
export const REMINDER_KEY = `${KEY_PREFIX}reminder`;
export const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;

const PROFILES_PREFIX = `${KEY_PREFIX}profiles/`;

/** Deleting a profile removes every key with this prefix. */
export function getProfilePrefix(profileId: string): string {
  return `${PROFILES_PREFIX}${profileId}/`;
}

export function getProfileKey(profileId: string): string {
  return `${getProfilePrefix(profileId)}details`;
}

export function getProfileBackupKey(profileId: string): string {
  return `${getProfilePrefix(profileId)}detailsBackup`;
}

export function getGoalKey(profileId: string): string {
  return `${getProfilePrefix(profileId)}goal`;
}

export function getHealthSamplesKey(profileId: string, month: CalendarMonth): string {
  return `${getProfilePrefix(profileId)}healthSamples/${month}`;
}

export function getMonthKey(profileId: string, month: CalendarMonth): string {
  return `${getProfilePrefix(profileId)}entries/${month}`;
}

export interface ProfileKeyParts {
  profileId: string;
  /** The segment after the profile id, such as `details`, `goal` or `entries`. */
  recordName: string;
  month: CalendarMonth | undefined;
}

/** Returns null for a key that belongs to no profile. */
export function parseProfileKey(key: string): ProfileKeyParts | null {
  if (!key.startsWith(PROFILES_PREFIX)) return null;
  const [profileId = '', recordName = '', month] = key.slice(PROFILES_PREFIX.length).split('/');
  return { profileId, recordName, month };
}
