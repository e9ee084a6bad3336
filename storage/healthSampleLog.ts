import { group } from 'd3-array';

import { getCalendarMonth } from '@/lib/dates/calendarDate';
import type { HealthSample } from '@/services/health/healthStore';

import type { Writer } from './database';
import { getHealthSamplesKey, parseProfileKey } from './keys';
import { isStringList } from './schemas';
import type { Snapshot } from './snapshot';

/** The ids of the samples that were imported or written. They outlive edited and deleted entries. */
export interface HealthSampleLog {
  hydrate: (snapshot: Snapshot) => void;
  hasSample: (profileId: string, sample: HealthSample) => boolean;
  addSamples: (
    writer: Writer,
    profileId: string,
    samples: readonly HealthSample[],
  ) => Promise<void>;
}

function getSampleKey(profileId: string, sample: HealthSample): string {
  return getHealthSamplesKey(profileId, getCalendarMonth(sample.measuredAt));
}

export function createHealthSampleLog(): HealthSampleLog {
  const idsByKey = new Map<string, Set<string>>();
  return {
    hydrate(snapshot) {
      idsByKey.clear();
      for (const key of snapshot.keys) {
        if (parseProfileKey(key)?.recordName === 'healthSamples') {
          idsByKey.set(key, new Set(snapshot.readValue(key, isStringList)));
        }
      }
    },
    hasSample: (profileId, sample) =>
      idsByKey.get(getSampleKey(profileId, sample))?.has(sample.id) ?? false,
    async addSamples(writer, profileId, samples) {
      for (const [key, monthSamples] of group(samples, (sample) =>
        getSampleKey(profileId, sample),
      )) {
        const ids = new Set([
          ...(idsByKey.get(key) ?? []),
          ...monthSamples.map((sample) => sample.id),
        ]);
        await writer.writeValue(key, [...ids]);
        idsByKey.set(key, ids);
      }
    },
  };
}
