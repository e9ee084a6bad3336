import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Pick<PressableProps, 'onPress' | 'onLongPress' | 'onPressOut'> {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  isDisabled = false,
  ...handlers
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className="h-12 w-12 items-center justify-center rounded-full bg-surface active:opacity-60"
      {...handlers}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'outline' : 'primary'} />
    </Pressable>
  );
}
