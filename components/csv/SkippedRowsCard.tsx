import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { PagedList } from '@/components/ui/PagedList';
import { useLocale } from '@/context/servicesContext';
import type { SkippedRow } from '@/lib/csv/types';

import { describeRowProblem } from './csvMessages';

export function SkippedRowsCard({
  skippedRows,
}: {
  skippedRows: readonly SkippedRow[];
}): ReactNode {
  const locale = useLocale();
  return (
    <Card>
      <AppText role="heading" variant="caption" color="muted">
        Skipped rows
      </AppText>
      <PagedList
        items={skippedRows}
        renderItem={(row) => (
          <InfoRow
            key={row.lineNumber}
            icon="alert"
            tone="warning"
            title={`Line ${row.lineNumber}`}
            description={describeRowProblem(row, locale)}
          />
        )}
      />
    </Card>
  );
}
