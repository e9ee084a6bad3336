import type { ReactNode } from 'react';

import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { useUnreadableKeys } from '@/context/storesContext';

export function UnreadableDataBanner(): ReactNode {
  if (useUnreadableKeys().length === 0) return null;
  return (
    <MenuGroup>
      <MenuRow
        icon="warning-outline"
        tone="warning"
        label="Unreadable data"
        description="Some saved data isn’t shown. See what you can do."
        href="/unreadable-data"
      />
    </MenuGroup>
  );
}
