import type { PropsWithChildren, ReactNode } from 'react';

import { ImportCountTiles } from '@/components/feedback/ImportCountTiles';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { InfoRow } from '@/components/ui/InfoRow';
import { PickerField } from '@/components/ui/PickerField';
import { useLocale } from '@/context/servicesContext';
import { useDiaries } from '@/context/storesContext';
import type { ImportPlan } from '@/lib/csv/planImport';
import type { Profile } from '@/lib/diary/types';
import { formatEntryCount } from '@/lib/format/numberFormat';

import { describeScope } from './planText';

interface ImportSummaryCardProps extends PropsWithChildren {
  fileName: string;
  /** Null while a question is open. */
  plan: ImportPlan | null;
  /** Undefined if the file names its own profiles. */
  destination: Profile | undefined;
  onDestinationChange: (profileId: string) => void;
}

export function ImportSummaryCard({
  fileName,
  plan,
  destination,
  onDestinationChange,
  children,
}: ImportSummaryCardProps): ReactNode {
  const locale = useLocale();
  const destinationOptions = useDiaries().map(({ profile }) => ({
    value: profile.id,
    label: `${profile.name} (${profile.kind})`,
  }));
  return (
    <Card>
      <InfoRow
        icon="document-text-outline"
        title={fileName}
        description={plan ? describeScope(plan, locale) : 'Stonecrop needs to know a little more.'}
      />
      {destination && destinationOptions.length > 1 && (
        <PickerField
          label="Import into"
          icon="person-outline"
          options={destinationOptions}
          value={destination.id}
          onChange={onDestinationChange}
        />
      )}
      {plan && (
        <ImportCountTiles
          newCount={plan.newEntryCount}
          duplicateCount={plan.duplicateCount}
          skippedCount={plan.skippedRows.length}
        />
      )}
      {plan && (!destination || plan.profileImports.length > 1) && (
        <DetailList
          rows={plan.profileImports.map(({ profile, isNewProfile, measurements }) => ({
            label: `${profile.name} · ${isNewProfile ? `new ${profile.kind} profile` : profile.kind}`,
            value: formatEntryCount(measurements.length, locale),
          }))}
        />
      )}
      {children}
    </Card>
  );
}
