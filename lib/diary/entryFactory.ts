import { calculateBmi } from '@/lib/bmi/bmi';
import type { CalendarDate } from '@/lib/dates/calendarDate';

import { getDayEntries } from './entryList';
import type { Entry, EntrySource, Measurement, Timestamp } from './types';

/** A measurement to store, with kg and cm already rounded by `convertToMetric`. */
export interface EntryDraft extends Measurement {
  healthSampleId?: string;
}

interface EntryOrigin {
  profileId: string;
  /** The profile's existing entries, oldest first. */
  entries: readonly Entry[];
  source: EntrySource;
  currentTime: Date;
  createId: () => string;
}

/** Returns a timestamp after `previous`, even if the clock has not advanced or was set back. */
export function getNextTimestamp(current: Timestamp, previous: Timestamp | undefined): Timestamp {
  return previous === undefined || current > previous
    ? current
    : new Date(Date.parse(previous) + 1).toISOString();
}

/** Assigns ascending `createdAt` values within each day, so that a day keeps the order of `drafts`. */
export function createEntries(drafts: readonly EntryDraft[], origin: EntryOrigin): Entry[] {
  const currentTimestamp = origin.currentTime.toISOString();
  const lastTimestampsByDate = new Map<CalendarDate, Timestamp>();
  return drafts.map(({ measuredAt, weightKg, heightCm, healthSampleId }) => {
    const lastTimestamp =
      lastTimestampsByDate.get(measuredAt) ??
      getDayEntries(origin.entries, measuredAt).at(-1)?.createdAt;
    const createdAt = getNextTimestamp(currentTimestamp, lastTimestamp);
    lastTimestampsByDate.set(measuredAt, createdAt);
    return {
      id: origin.createId(),
      profileId: origin.profileId,
      measuredAt,
      weightKg,
      heightCm,
      bmi: calculateBmi(weightKg, heightCm),
      source: origin.source,
      healthSampleId: healthSampleId ?? null,
      createdAt,
      updatedAt: createdAt,
    };
  });
}

export function reviseEntry(
  entry: Entry,
  { measuredAt, weightKg, heightCm }: Measurement,
  currentTime: Date,
): Entry {
  return {
    ...entry,
    measuredAt,
    weightKg,
    heightCm,
    bmi: calculateBmi(weightKg, heightCm),
    updatedAt: getNextTimestamp(currentTime.toISOString(), entry.updatedAt),
  };
}
