import type { Entry, HealthLink } from './types';

/** Returns true for an entry that should be in the health store and is not. Imported entries never are. */
export function isEntryUnsynced(entry: Entry, { healthWriteSince }: HealthLink): boolean {
  return (
    healthWriteSince !== null &&
    entry.source === 'manual' &&
    entry.healthSampleId === null &&
    entry.createdAt >= healthWriteSince
  );
}
