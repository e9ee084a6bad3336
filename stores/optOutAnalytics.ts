import type { Settings } from '@/lib/settings/settings';
import type { Analytics } from '@/services/analytics/analytics';

import type { ReadonlyStore } from './recordStore';

/** Drops every event after an opt-out. */
export function applyOptOut(
  analytics: Analytics,
  settingsStore: ReadonlyStore<Settings>,
): Analytics {
  return {
    track(name, props) {
      // Default settings, as before loading or after a failed read, have no acceptance and may hide an opt-out.
      const { analyticsEnabled, disclaimerAcceptedAt } = settingsStore.getState();
      if (analyticsEnabled && disclaimerAcceptedAt !== null) analytics.track(name, props);
    },
  };
}
