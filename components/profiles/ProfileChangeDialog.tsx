import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DetailList } from '@/components/ui/DetailList';
import { useLocale } from '@/context/servicesContext';
import type { Entry, Profile } from '@/lib/diary/types';
import { formatDate } from '@/lib/format/dateFormat';
import { formatMeasurement } from '@/lib/format/measurementFormat';
import { formatEntryCount } from '@/lib/format/numberFormat';
import type { WeightUnit } from '@/lib/units/units';

const MAX_LISTED_ENTRIES = 50;

/** The side effects of saving a profile, which the user confirms first. */
export interface ProfileChangeEffects {
  previousOwner: Profile | undefined;
  deletedEntries: readonly Entry[];
}

interface ProfileChangeDialogProps extends ProfileChangeEffects {
  weightUnit: WeightUnit;
  onConfirm: () => Promise<string | undefined>;
  onClose: () => void;
}

function describeOwnerChange({ name, healthLinked }: Profile): string {
  return `${name} will no longer be the device owner${healthLinked ? ', and will be unlinked from Apple Health' : ''}.`;
}

export function ProfileChangeDialog({
  previousOwner,
  deletedEntries,
  weightUnit,
  ...handlers
}: ProfileChangeDialogProps): ReactNode {
  const locale = useLocale();
  const ownerText = previousOwner ? describeOwnerChange(previousOwner) : '';
  const lastDeletedEntry = deletedEntries.at(-1);
  if (!lastDeletedEntry) {
    return (
      <ConfirmDialog
        icon="person-outline"
        title="Change the device owner?"
        description={ownerText}
        confirmLabel="Change owner"
        {...handlers}
      />
    );
  }

  const rows = deletedEntries.slice(0, MAX_LISTED_ENTRIES).map((entry) => ({
    label: formatDate(entry.measuredAt, 'medium', locale),
    value: formatMeasurement(entry.weightKg, weightUnit, locale),
  }));
  if (deletedEntries.length > rows.length) {
    const lastDateText = formatDate(lastDeletedEntry.measuredAt, 'medium', locale);
    rows.push({
      label: `Up to ${lastDateText}`,
      value: `${deletedEntries.length - rows.length} more`,
    });
  }
  return (
    <ConfirmDialog
      icon="calendar-outline"
      tone="danger"
      title={`Delete ${formatEntryCount(deletedEntries.length, locale)}?`}
      description={`With that birth date, these fall outside the profile’s ages. ${ownerText}`.trim()}
      confirmLabel="Delete and save"
      {...handlers}
    >
      <DetailList rows={rows} />
    </ConfirmDialog>
  );
}
