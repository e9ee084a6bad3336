import type { ReactNode } from 'react';

import { useShareFailureToast } from '@/components/feedback/useShareFailureToast';
import { NoEntriesState } from '@/components/history/NoEntriesState';
import { DisclaimerLink } from '@/components/result/DisclaimerLink';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { InfoRow } from '@/components/ui/InfoRow';
import { useServices } from '@/context/servicesContext';
import { useActiveDiary, useCurrentDate, useStores } from '@/context/storesContext';
import { createFileName } from '@/lib/format/fileName';
import { getLatestResultFields, isMonthlyTable, REPORT_METHODS } from '@/lib/report/reportContent';
import { createReportHtml } from '@/lib/report/reportHtml';
import { getPdfPage } from '@/lib/report/reportLayout';

export function ReportPreview(): ReactNode {
  const { files, locale } = useServices();
  const { analytics } = useStores();
  const diary = useActiveDiary();
  const currentDate = useCurrentDate();
  const showShareFailure = useShareFailureToast();
  const { profile, entries } = diary;
  const latestEntry = entries.at(-1);
  if (!latestEntry) {
    return <NoEntriesState description="A report needs at least one saved entry." />;
  }

  function shareReport(): Promise<void> {
    analytics.track('feature_used', { feature: 'report' });
    const html = createReportHtml(diary, currentDate, locale);
    return files
      .sharePdf(
        createFileName(profile.name, currentDate, 'pdf'),
        html,
        getPdfPage(locale.regionCode),
      )
      .then(showShareFailure);
  }

  return (
    <>
      <Card>
        <InfoRow
          icon="document-text-outline"
          title={`A PDF for ${profile.name}`}
          description="It starts with the latest result."
        />
        <DetailList rows={getLatestResultFields(profile, latestEntry, locale)} />
        <Button label="Share PDF" icon="share-outline" onPress={shareReport} />
      </Card>
      <Card>
        <InfoRow
          icon="stats-chart-outline"
          title="Chart"
          description={REPORT_METHODS[profile.kind].chartTitle}
        />
        <InfoRow
          icon="list-outline"
          title="Table of entries"
          description={isMonthlyTable(entries) ? 'The last entry of each month' : 'Every entry'}
        />
        <InfoRow
          icon="library-outline"
          title="Method and sources"
          description="How each figure is calculated"
        />
      </Card>
      <DisclaimerLink />
    </>
  );
}
