import type { ReactNode } from 'react';

import { HeightField } from '@/components/measurement/HeightField';
import { WeightField } from '@/components/measurement/WeightField';
import { ResultCard } from '@/components/result/ResultCard';
import { ResultDetails } from '@/components/result/ResultDetails';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { useIsShortWindow } from '@/components/ui/windowHooks';
import { useLocale } from '@/context/servicesContext';
import { useCurrentDate } from '@/context/storesContext';
import { formatShortDate, formatWeekday, getRelativeDayName } from '@/lib/format/dateFormat';
import { formatMeasurement } from '@/lib/format/measurementFormat';
import type { Diary } from '@/stores/diary/diaryState';

import type { EntryForm } from './useEntryForm';

interface EntryFieldsProps {
  diary: Diary;
  form: EntryForm;
}

/** The live result above the weight, height and date fields. */
export function EntryFields({ diary: { profile, entries }, form }: EntryFieldsProps): ReactNode {
  const locale = useLocale();
  const currentDate = useCurrentDate();
  // In a short window the details follow the fields, so that the weight is reachable without scrolling.
  const isShortWindow = useIsShortWindow();
  const { measuredAt, heightField } = form;
  const dayName = getRelativeDayName(measuredAt, currentDate) ?? formatWeekday(measuredAt);

  function describeLastHeight(): string | undefined {
    const latestEntry = entries.at(-1);
    if (!latestEntry || profile.kind === 'adult' || heightField.input.exactMetricValue !== null) {
      return undefined;
    }
    const heightText = formatMeasurement(latestEntry.heightCm, profile.heightUnit, locale);
    return `Last height: ${heightText} on ${formatShortDate(latestEntry.measuredAt, currentDate, locale)}`;
  }

  const details = (
    <ResultDetails
      profile={profile}
      measuredAt={measuredAt}
      heightCm={heightField.metricValue}
      assessment={form.assessment}
    />
  );
  return (
    <>
      <ResultCard profile={profile} assessment={form.assessment}>
        {!isShortWindow && details}
      </ResultCard>
      <Card padding="compact">
        <WeightField label="Weight" profile={profile} field={form.weightField} />
        <HeightField profile={profile} field={heightField} hint={describeLastHeight()} />
        <DateField
          label="Date"
          icon="calendar-outline"
          value={measuredAt}
          valueText={`${dayName}, ${formatShortDate(measuredAt, currentDate, locale)}`}
          range={form.dateRange}
          onChange={form.setMeasuredAt}
        />
        <FieldError message={form.dateErrorMessage} />
      </Card>
      {isShortWindow && <Card padding="compact">{details}</Card>}
    </>
  );
}
