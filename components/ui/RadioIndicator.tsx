import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="radio-button-on" size={24} color="accentText" />
  ) : (
    <Icon name="radio-button-off" size={24} color="muted" />
  );
}
