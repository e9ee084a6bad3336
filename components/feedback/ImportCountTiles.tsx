import type { ReactNode } from 'react';

import { TileRow, ValueTile } from '@/components/ui/ValueTile';
import { useLocale } from '@/context/servicesContext';
import { formatNumber } from '@/lib/format/numberFormat';

interface ImportCountTilesProps {
  newCount: number;
  duplicateCount: number;
  skippedCount: number;
}

export function ImportCountTiles({
  newCount,
  duplicateCount,
  skippedCount,
}: ImportCountTilesProps): ReactNode {
  const locale = useLocale();
  return (
    <TileRow>
      <ValueTile label="New" parts={[{ value: formatNumber(newCount, 0, locale) }]} />
      <ValueTile label="Duplicate" parts={[{ value: formatNumber(duplicateCount, 0, locale) }]} />
      <ValueTile label="Skipped" parts={[{ value: formatNumber(skippedCount, 0, locale) }]} />
    </TileRow>
  );
}
