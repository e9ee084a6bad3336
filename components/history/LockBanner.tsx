import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useLocale } from '@/context/servicesContext';
import { formatCount } from '@/lib/format/numberFormat';

export function LockBanner({ hiddenCount }: { hiddenCount: number }): ReactNode {
  const locale = useLocale();
  return (
    <Card className="mx-3 mb-3">
      <InfoRow
        icon="lock-closed-outline"
        title={formatCount(hiddenCount, 'older entry', 'older entries', locale)}
        description="Safe on this phone, and always part of your export."
      />
      <Button
        label="See full history with Plus"
        variant="secondary"
        onPress={() => router.navigate('/paywall')}
      />
    </Card>
  );
}
