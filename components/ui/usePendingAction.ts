import { useRef, useState } from 'react';

export type Action = () => Promise<void> | void;

interface PendingAction {
  isPending: boolean;
  /** Ignores a call while an earlier action is pending, so that a double tap acts once. */
  runAction: (action: Action) => Promise<void>;
}

export function usePendingAction(): PendingAction {
  const [isPending, setIsPending] = useState(false);
  // State updates after the next render, which is too late for two taps within one frame.
  const isPendingRef = useRef(false);

  async function runAction(action: Action): Promise<void> {
    if (isPendingRef.current) return;
    const completion = action();
    if (!completion) return;
    isPendingRef.current = true;
    setIsPending(true);
    await completion.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, runAction };
}
