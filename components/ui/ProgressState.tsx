import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import type { Message } from './InfoRow';

interface ProgressStateProps extends Message {
  /** In [0, 1]. */
  completedFraction: number;
}

/** Fills a screen while a long operation runs. */
export function ProgressState({ completedFraction, ...message }: ProgressStateProps): ReactNode {
  const percent = Math.round(completedFraction * 100);
  return (
    <EmptyState {...message}>
      <View
        accessible
        role="progressbar"
        aria-label={message.title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-3 overflow-hidden rounded-full bg-accentTint"
      >
        <View
          className="h-3 min-w-3 rounded-full bg-accentStrong"
          style={{ width: `${percent}%` }}
        />
      </View>
    </EmptyState>
  );
}
