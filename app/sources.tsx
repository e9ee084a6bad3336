import type { ReactNode } from 'react';

import { SourceCard } from '@/components/sources/SourceCard';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { FULL_DISCLAIMER, SOURCES } from '@/lib/sources/sources';

export default function SourcesScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Sources" />}>
      <AppText color="secondary" className="px-2 text-center">
        {FULL_DISCLAIMER}
      </AppText>
      {SOURCES.map((source) => (
        <SourceCard key={source.id} source={source} />
      ))}
    </Screen>
  );
}
