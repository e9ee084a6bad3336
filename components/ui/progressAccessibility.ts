import type { AccessibilityProps } from 'react-native';

export interface Progress {
  label: string;
  /** In [0, 1]. */
  completedFraction: number;
}

export function getProgressAccessibilityProps({
  label,
  completedFraction,
}: Progress): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * completedFraction),
  };
}
