import { useEffect, useState, type ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';

const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onStep: () => void;
}

/** Steps once when pressed and repeatedly while held. */
export function StepButton({ onStep, ...buttonProps }: StepButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(onStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, onStep]);

  return (
    <IconButton
      {...buttonProps}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
