import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface DiscardGuard {
  /** The element to render; null while the user is not leaving. */
  discardDialog: ReactNode;
  /** Lets the next navigation pass, after the changes are saved. */
  releaseGuard: () => void;
}

/** Asks before the back button or gesture discards a form's unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isReleasedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    releaseGuard: () => {
      isReleasedRef.current = true;
    },
    discardDialog: blockedAction && (
      <ConfirmDialog
        icon="create-outline"
        tone="danger"
        title="Discard changes?"
        description="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        onConfirm={() => {
          navigation.dispatch(blockedAction);
          return undefined;
        }}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
