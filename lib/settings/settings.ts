import type { Timestamp } from '@/lib/diary/types';
import { getDefaultUnits, type DeviceLocale } from '@/lib/locale/locale';
import type { UnitPreferences } from '@/lib/units/units';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'active', 'very_active'] as const;

export type Appearance = (typeof APPEARANCES)[number];
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

/** The units are the defaults for new profiles. */
export interface Settings extends UnitPreferences {
  appearance: Appearance;
  disclaimerAcceptedAt: Timestamp | null;
  analyticsEnabled: boolean;
  activityLevel: ActivityLevel;
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    ...getDefaultUnits(locale),
    appearance: 'system',
    disclaimerAcceptedAt: null,
    analyticsEnabled: true,
    activityLevel: 'sedentary',
  };
}
