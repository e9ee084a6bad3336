import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import type { Message } from './InfoRow';
import { MessageBlock } from './MessageBlock';

/** Fills a screen that has no content to show. `children` holds the next actions. */
export function EmptyState({ children, ...message }: PropsWithChildren<Message>): ReactNode {
  return (
    <View className="grow justify-center pb-6">
      <Card>
        <View className="gap-3 p-2">
          <MessageBlock iconSize="large" {...message} />
          {children}
        </View>
      </Card>
    </View>
  );
}
