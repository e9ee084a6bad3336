import type { ReactNode } from 'react';

import { useShareFailureToast } from '@/components/feedback/useShareFailureToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { InfoRow } from '@/components/ui/InfoRow';
import { useServices } from '@/context/servicesContext';
import { useActiveDiary, useCurrentDate, useDiaries, useStores } from '@/context/storesContext';
import { createAllProfilesCsv, createProfileCsv } from '@/lib/csv/exportCsv';
import { createFileName } from '@/lib/format/fileName';
import { formatEntryCount } from '@/lib/format/numberFormat';

export function ExportCard(): ReactNode {
  const { files, locale } = useServices();
  const { analytics } = useStores();
  const diaries = useDiaries();
  const { profile, entries } = useActiveDiary();
  const currentDate = useCurrentDate();
  const showShareFailure = useShareFailureToast();

  function shareCsv(subject: string, csvText: string): Promise<void> {
    analytics.track('feature_used', { feature: 'csv_export' });
    return files
      .shareCsv(createFileName(subject, currentDate, 'csv'), csvText)
      .then(showShareFailure);
  }

  return (
    <Card>
      <InfoRow
        icon="share-outline"
        title="Keep your own copy"
        description="A CSV file with every entry, however old. It opens in any spreadsheet."
      />
      <DetailList
        rows={diaries.map((diary) => ({
          label: diary.profile.name,
          value: formatEntryCount(diary.entries.length, locale),
        }))}
      />
      <Button
        label={`Export ${profile.name}`}
        variant="secondary"
        isDisabled={entries.length === 0}
        onPress={() => shareCsv(profile.name, createProfileCsv(entries))}
      />
      <Button
        label="Export all profiles"
        variant="secondary"
        onPress={() => shareCsv('all profiles', createAllProfilesCsv(diaries))}
      />
    </Card>
  );
}
