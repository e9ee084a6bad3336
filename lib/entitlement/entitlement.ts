import { millisecondsInDay } from 'date-fns/constants';

import { addCalendarDays, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Timestamp } from '@/lib/diary/types';

const ENTITLEMENT_CACHE_MAX_AGE_DAYS = 7;
const MAX_CLOCK_SKEW_DAYS = 1;
export const FREE_HISTORY_DAYS = 30;

/** The subscription state that the app store reports. */
export interface StoreEntitlement {
  active: boolean;
  productId: string | null;
  expiresAt: Timestamp | null;
}

export const NO_SUBSCRIPTION: StoreEntitlement = {
  active: false,
  productId: null,
  expiresAt: null,
};

export interface Entitlement extends StoreEntitlement {
  checkedAt: Timestamp;
}

/**
 * The one rule that gates every paid feature. `expiresAt` is not compared, because a renewal
 * cannot be observed offline.
 */
export function isEntitlementActive(
  { active, checkedAt }: Entitlement,
  currentTime: Date,
): boolean {
  const cacheAgeDays = (currentTime.getTime() - Date.parse(checkedAt)) / millisecondsInDay;
  return (
    active && cacheAgeDays >= -MAX_CLOCK_SKEW_DAYS && cacheAgeDays <= ENTITLEMENT_CACHE_MAX_AGE_DAYS
  );
}

/** The free window is `currentDate` and the 29 days before it. */
export function getFreeHistoryStartDate(currentDate: CalendarDate): CalendarDate {
  return addCalendarDays(currentDate, 1 - FREE_HISTORY_DAYS);
}
