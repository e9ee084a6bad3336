import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from './Card';
import { InfoRow, type Message } from './InfoRow';
import { useAnnouncement } from './useAnnouncement';

/** A card that reports an outcome and announces it. `children` holds the next action. */
export function Notice({ children, ...message }: PropsWithChildren<Message>): ReactNode {
  useAnnouncement(`${message.title}. ${message.description}`);
  return (
    <Card>
      <InfoRow {...message} />
      {children}
    </Card>
  );
}
