import type { CalendarDate } from '@/lib/dates/calendarDate';

export interface HealthSample {
  id: string;
  measuredAt: CalendarDate;
  weightKg: number;
  /** True if this app wrote the sample, in this or an earlier installation. */
  isOwn: boolean;
}

/** The device's health store, limited to Body Weight. No method rejects. */
export interface HealthStore {
  requestAuthorization: () => Promise<{ status: 'authorized' | 'denied' | 'unavailable' }>;
  /** Resolves to the samples from the start of `since`, oldest first. A denied read looks like no samples. */
  readWeights: (
    since: CalendarDate,
  ) => Promise<{ status: 'read'; samples: HealthSample[] } | { status: 'failed' }>;
  /** Each call adds a sample, which the app cannot delete. */
  writeWeight: (weightKg: number, date: CalendarDate) => Promise<{ status: 'written' | 'failed' }>;
}
