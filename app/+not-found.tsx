import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';

export default function NotFoundScreen(): ReactNode {
  return (
    <UnavailableScreen
      screenTitle="Stonecrop"
      icon="compass-outline"
      title="Screen not found"
      description="That link doesn’t lead anywhere in Stonecrop."
    />
  );
}
