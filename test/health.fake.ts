import { ascending } from 'd3-array';

import { waitForDelay } from '@/lib/async/timers';
import type { WeightEntry } from '@/lib/diary/types';
import type { HealthSample, HealthStore } from '@/services/health/healthStore';

export const HEALTH_BEHAVIORS = [
  'authorized',
  'denied',
  'unavailable',
  'read-denied',
  'read-fails',
  'write-fails',
  'slow',
] as const;
export const SLOW_READ_DELAY_MS = 6000;

type HealthBehavior = (typeof HEALTH_BEHAVIORS)[number];

export interface FakeHealthStore extends HealthStore {
  samples: HealthSample[];
  setBehavior: (behavior: HealthBehavior) => void;
}

/** `otherAppWeights` are the samples that the store holds at the start. */
export function createFakeHealthStore(
  otherAppWeights: readonly WeightEntry[] = [],
  initialBehavior: HealthBehavior = 'authorized',
): FakeHealthStore {
  const samples = otherAppWeights.map(({ measuredAt, weightKg }, index) => ({
    id: `sample-${index}`,
    measuredAt,
    weightKg,
    isOwn: false,
  }));
  let behavior = initialBehavior;
  return {
    samples,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    requestAuthorization: async () => ({
      status: behavior === 'denied' || behavior === 'unavailable' ? behavior : 'authorized',
    }),
    async readWeights(since) {
      if (behavior === 'slow') await waitForDelay(SLOW_READ_DELAY_MS);
      if (behavior === 'read-fails') return { status: 'failed' };
      const readableSamples = samples.filter(
        (sample) => sample.measuredAt >= since && (sample.isOwn || behavior !== 'read-denied'),
      );
      return {
        status: 'read',
        samples: readableSamples.sort((first, second) =>
          ascending(first.measuredAt, second.measuredAt),
        ),
      };
    },
    async writeWeight(weightKg, measuredAt) {
      if (behavior === 'write-fails') return { status: 'failed' };
      samples.push({ id: `sample-${samples.length}`, measuredAt, weightKg, isOwn: true });
      return { status: 'written' };
    },
  };
}
