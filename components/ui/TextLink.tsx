import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  role?: 'link' | 'button';
  isDisabled?: boolean;
}

export function TextLink({
  label,
  onPress,
  role = 'link',
  isDisabled = false,
}: TextLinkProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-11 items-center justify-center px-2.5 active:opacity-60"
    >
      <AppText
        variant="bodyBold"
        color={isDisabled ? 'muted' : 'accentText'}
        className="text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
