import type { ReactNode } from 'react';

import { NoEntriesState } from '@/components/history/NoEntriesState';
import { DisclaimerLink } from '@/components/result/DisclaimerLink';
import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/context/servicesContext';
import { useActiveDiary, useCurrentDate, useSettings } from '@/context/storesContext';
import { estimateBodyFat, estimateEnergy } from '@/lib/estimates/estimates';
import { formatShortDate } from '@/lib/format/dateFormat';
import { formatMeasurement } from '@/lib/format/measurementFormat';

import { BodyFatCard } from './BodyFatCard';
import { EnergyCard } from './EnergyCard';

export function Estimates(): ReactNode {
  const { profile, entries } = useActiveDiary();
  const { activityLevel } = useSettings();
  const locale = useLocale();
  const currentDate = useCurrentDate();
  const latestEntry = entries.at(-1);
  if (!latestEntry) {
    return <NoEntriesState description="Estimates use your latest weight and height." />;
  }

  const basisText = [
    `From ${profile.name}’s entry on ${formatShortDate(latestEntry.measuredAt, currentDate, locale)}`,
    formatMeasurement(latestEntry.weightKg, profile.weightUnit, locale),
    formatMeasurement(latestEntry.heightCm, profile.heightUnit, locale),
  ].join(' · ');
  return (
    <>
      <AppText variant="small" color="muted" className="text-center">
        {basisText}
      </AppText>
      <BodyFatCard estimate={estimateBodyFat(profile, latestEntry)} />
      <EnergyCard estimate={estimateEnergy(profile, latestEntry, activityLevel)} />
      <DisclaimerLink text="These are estimates, not measurements. Talk to a qualified professional before changing your diet." />
    </>
  );
}
