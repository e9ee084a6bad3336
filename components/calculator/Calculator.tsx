import type { ReactNode } from 'react';

import { TabHeader } from '@/components/navigation/TabHeader';
import { AdultProfilePrompt } from '@/components/profiles/AdultProfilePrompt';
import { UnreadableDataBanner } from '@/components/recovery/UnreadableDataBanner';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/context/servicesContext';
import { useCurrentDate } from '@/context/storesContext';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { isFormerChild } from '@/lib/diary/profileRules';
import { formatShortDate, getRelativeDayName } from '@/lib/format/dateFormat';
import { formatMeasurement } from '@/lib/format/measurementFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import type { Diary } from '@/stores/diary/diaryState';

import { EntryFields } from './EntryFields';
import { EntryFooter } from './EntryFooter';
import { useEntryCommands } from './useEntryCommands';
import { useEntryForm } from './useEntryForm';

function describeLatestEntry(
  diary: Diary,
  currentDate: CalendarDate,
  locale: DeviceLocale,
): string {
  const latestEntry = diary.entries.at(-1);
  if (!latestEntry) {
    return diary.unreadableMonths.length > 0 ? 'Entries can’t be read' : 'No entries yet';
  }
  const { measuredAt, weightKg } = latestEntry;
  const dayText =
    getRelativeDayName(measuredAt, currentDate)?.toLowerCase() ??
    formatShortDate(measuredAt, currentDate, locale);
  return `Last entry ${dayText} · ${formatMeasurement(weightKg, diary.profile.weightUnit, locale)}`;
}

export function Calculator({ diary }: { diary: Diary }): ReactNode {
  const { profile } = diary;
  const locale = useLocale();
  const currentDate = useCurrentDate();
  const form = useEntryForm(diary);
  const { saveEntry } = useEntryCommands();
  const title = profile.kind === 'adult' ? `Hello, ${profile.name}` : profile.name;
  return (
    <Screen
      header={
        <TabHeader title={title} subtitle={describeLatestEntry(diary, currentDate, locale)} />
      }
      footer={
        <EntryFooter
          form={form}
          saveLabel="Save entry"
          onSave={() => form.submitForm((measurement) => saveEntry(profile.id, measurement))}
        />
      }
    >
      <UnreadableDataBanner />
      {isFormerChild(profile, currentDate) && <AdultProfilePrompt profile={profile} />}
      <EntryFields diary={diary} form={form} />
    </Screen>
  );
}
