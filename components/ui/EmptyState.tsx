import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import type { Message } from './InfoRow';
import { MessageBlock } from './MessageBlock';

interface EmptyStateProps extends Message, PropsWithChildren {
  illustration?: ReactNode;
}

/** Fills a screen that has no content to show. `children` holds the next actions. */
export function EmptyState({ children, ...message }: EmptyStateProps): ReactNode {
  return (
    <View className="grow justify-center pb-6">
      <Card>
        <View className="gap-3 p-2">
          <MessageBlock iconSize={message.illustration ? 'medium' : 'large'} {...message} />
          {children}
        </View>
      </Card>
    </View>
  );
}
