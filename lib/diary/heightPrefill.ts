import { least } from 'd3-array';

import { addCalendarDays, countDaysBetween, type CalendarDate } from '@/lib/dates/calendarDate';

import { getEntriesBetween } from './entryList';
import type { Entry, Profile } from './types';

const CHILD_HEIGHT_MAX_AGE_DAYS = 30;

/** A child grows, so only the nearest height within 30 days of `measuredAt` is reused. */
export function getHeightPrefill(
  profile: Pick<Profile, 'kind' | 'heightCm'>,
  entries: readonly Entry[],
  measuredAt: CalendarDate,
): number | null {
  if (profile.kind === 'adult') return profile.heightCm;
  const nearbyEntries = getEntriesBetween(
    entries,
    addCalendarDays(measuredAt, -CHILD_HEIGHT_MAX_AGE_DAYS),
    addCalendarDays(measuredAt, CHILD_HEIGHT_MAX_AGE_DAYS),
  );
  const nearestEntry = least(nearbyEntries.reverse(), (entry) =>
    Math.abs(countDaysBetween(entry.measuredAt, measuredAt)),
  );
  return nearestEntry?.heightCm ?? null;
}
