import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getProgressAccessibilityProps, type Progress } from './progressAccessibility';

export function ProgressBar({ label, completedFraction }: Progress): ReactNode {
  const percent = Math.round(completedFraction * 100);
  return (
    <View
      {...getProgressAccessibilityProps({ label, completedFraction })}
      className="h-3 overflow-hidden rounded-full bg-accentTint"
    >
      <View className="h-3 min-w-3 rounded-full bg-accentStrong" style={{ width: `${percent}%` }} />
    </View>
  );
}
