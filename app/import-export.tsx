import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ExportCard } from '@/components/csv/ExportCard';
import { useCsvPicker } from '@/components/csv/useCsvPicker';
import { UnreadableDataBanner } from '@/components/recovery/UnreadableDataBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function ImportExportScreen(): ReactNode {
  const pickCsvFile = useCsvPicker(() => router.navigate('/import'));
  return (
    <Screen header={<ScreenHeader title="Import and export" />}>
      <UnreadableDataBanner />
      <Card>
        <InfoRow
          icon="download-outline"
          title="Bring your weights in"
          description="From Stonecrop, another app or a spreadsheet. You review everything before it’s saved."
        />
        <Button label="Choose a CSV file" onPress={pickCsvFile} />
      </Card>
      <ExportCard />
    </Screen>
  );
}
