import { useState, type ReactNode } from 'react';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteButtonProps {
  label: string;
  dialogTitle: string;
  dialogDescription: string;
  /** Resolves to an error message, or to undefined after a success. */
  onDelete: () => Promise<string | undefined>;
}

/** A button for a deletion that cannot be undone, with its confirmation dialog. */
export function DeleteButton({
  label,
  dialogTitle,
  dialogDescription,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          tone="danger"
          title={dialogTitle}
          description={dialogDescription}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
