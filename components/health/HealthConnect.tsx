import { useState, type ReactNode } from 'react';

import { getFailureMessage } from '@/components/feedback/failureMessages';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InfoRow, type Message } from '@/components/ui/InfoRow';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useStores } from '@/context/storesContext';
import type { Profile } from '@/lib/diary/types';

const STATUS_MESSAGES = {
  disconnected: {
    icon: 'heart-outline',
    title: 'Connect Apple Health',
    description: 'Bring in weights from your scale or other apps, and send new entries back.',
  },
  denied: {
    icon: 'heart-dislike-outline',
    tone: 'warning',
    title: 'Access wasn’t allowed',
    description:
      'In the Health app, tap your picture, then Apps, then Stonecrop, and turn on Weight. Then connect again.',
  },
  unavailable: {
    icon: 'heart-dislike-outline',
    tone: 'warning',
    title: 'Apple Health isn’t available',
    description: 'This device doesn’t offer it, or restricts it. You can still import a CSV file.',
  },
} satisfies Record<string, Message>;

export function HealthConnect({ profile }: { profile: Profile }): ReactNode {
  const { healthSyncStore } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const [refusal, setRefusal] = useState<'denied' | 'unavailable'>();
  const message = STATUS_MESSAGES[refusal ?? 'disconnected'];
  useAnnouncement(refusal && message.title);

  async function connectOwner(): Promise<string | undefined> {
    const result = await healthSyncStore.connectOwner();
    if (result.status !== 'denied' && result.status !== 'unavailable') {
      return getFailureMessage(result);
    }
    setRefusal(result.status);
    return undefined;
  }

  return (
    <>
      <Card>
        <MessageBlock iconSize="large" {...message} />
        <Button label="Connect" onPress={() => setIsConfirming(true)} />
      </Card>
      <Card>
        <InfoRow
          icon="scale-outline"
          title="Body Weight only"
          description="Nothing else is read or written."
        />
        <InfoRow
          icon="phone-portrait-outline"
          title="Only while the app is open"
          description="Never in the background."
        />
        <InfoRow
          icon="lock-closed-outline"
          title="Never sent to us"
          description="Stonecrop has no server."
        />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          icon="person-outline"
          title={`Are you ${profile.name}?`}
          description="Apple Health on this phone holds its owner’s data, so only their profile can be linked."
          confirmLabel="Yes, this is my phone"
          onConfirm={connectOwner}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
