import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '@/context/ThemeProvider';
import type { ColorToken } from '@/lib/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
