import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { FieldError } from './FieldError';
import type { Message } from './InfoRow';
import { MessageBlock } from './MessageBlock';
import { Overlay } from './Overlay';
import { usePendingAction } from './usePendingAction';

interface ConfirmDialogProps extends Message, PropsWithChildren {
  confirmLabel: string;
  /** Returns an error message to keep the dialog open, or undefined to close it. */
  onConfirm: () => Promise<string | undefined> | undefined;
  onClose: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  onClose,
  children,
  ...message
}: ConfirmDialogProps): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string>();
  const { isPending, runAction } = usePendingAction();

  async function confirmAction(): Promise<void> {
    const failureMessage = await onConfirm();
    setErrorMessage(failureMessage);
    if (!failureMessage) onClose();
  }

  function closeUnlessPending(): void {
    if (!isPending) onClose();
  }

  return (
    <Overlay label={message.title} className="justify-center px-5" onClose={closeUnlessPending}>
      <Card className="max-h-[88%]">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
          <MessageBlock iconSize="medium" {...message} />
          {children}
        </ScrollView>
        <FieldError message={errorMessage} />
        <Button
          label={confirmLabel}
          variant={message.tone === 'danger' ? 'danger' : 'primary'}
          onPress={() => runAction(confirmAction)}
        />
        <Button label="Cancel" variant="neutral" isDisabled={isPending} onPress={onClose} />
      </Card>
    </Overlay>
  );
}
