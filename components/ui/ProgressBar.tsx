import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** In [0, 1]. */
  completedFraction: number;
}

export function ProgressBar({ label, completedFraction }: ProgressBarProps): ReactNode {
  const percent = Math.round(completedFraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-3 overflow-hidden rounded-full bg-accentTint"
    >
      <View className="h-3 min-w-3 rounded-full bg-accentStrong" style={{ width: `${percent}%` }} />
    </View>
  );
}
