import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { UnitPreferences } from '@/lib/units/units';

export const PROFILE_KINDS = ['adult', 'child'] as const;
export const SEXES = ['female', 'male'] as const;

export type ProfileKind = (typeof PROFILE_KINDS)[number];
export type Sex = (typeof SEXES)[number];
export type EntrySource = 'manual' | 'csv' | 'health';

/** An instant in the form of `Date.prototype.toISOString`. */
export type Timestamp = string;

/** The fields of a profile that the user enters. */
export interface ProfileDetails {
  name: string;
  kind: ProfileKind;
  sex: Sex;
  birthDate: CalendarDate;
  isDeviceOwner: boolean;
}

export interface HealthLink {
  healthLinked: boolean;
  /** Manual entries created from this instant are written to the health store; null if writing is off. */
  healthWriteSince: Timestamp | null;
}

export const NO_HEALTH_LINK: HealthLink = { healthLinked: false, healthWriteSince: null };

export interface Profile extends ProfileDetails, UnitPreferences, HealthLink {
  id: string;
  /** The height of the latest entry; null before the first entry. */
  heightCm: number | null;
  createdAt: Timestamp;
}

export interface WeightEntry {
  measuredAt: CalendarDate;
  weightKg: number;
}

export interface Measurement extends WeightEntry {
  heightCm: number;
}

export interface Entry extends Measurement {
  id: string;
  profileId: string;
  /** Unrounded. */
  bmi: number;
  source: EntrySource;
  healthSampleId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Goal {
  profileId: string;
  targetWeightKg: number;
  targetDate: CalendarDate | null;
  startWeightKg: number;
  startDate: CalendarDate;
}

export interface ProfileWithEntries {
  profile: Profile;
  /** Oldest first. */
  entries: readonly Entry[];
}
