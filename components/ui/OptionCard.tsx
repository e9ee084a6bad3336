import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable } from 'react-native';

interface OptionCardProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  /** Sets the padding and the layout of `children`. */
  className: string;
  onPress: () => void;
}

/** One choice of a radio group, drawn as a card. */
export function OptionCard({
  label,
  isSelected,
  isDisabled = false,
  className,
  onPress,
  children,
}: OptionCardProps): ReactNode {
  const selectionClass = isSelected ? 'border-accent bg-accentTint' : 'border-surface bg-surface';
  const opacityClass = isDisabled && !isSelected ? 'opacity-50' : 'opacity-100';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`rounded-3xl border-2 active:opacity-70 ${selectionClass} ${opacityClass} ${className}`}
    >
      {children}
    </Pressable>
  );
}
