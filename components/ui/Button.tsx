import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { usePalette } from '@/context/ThemeProvider';
import type { ColorToken } from '@/lib/theme/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { usePendingAction, type Action } from './usePendingAction';

const VARIANTS = {
  primary: { containerClass: 'bg-accent', color: 'onAccent' },
  secondary: { containerClass: 'bg-accentTint', color: 'accentText' },
  surface: { containerClass: 'border border-border bg-surface', color: 'accentText' },
  neutral: { containerClass: 'bg-surfaceVariant', color: 'primary' },
  danger: { containerClass: 'bg-dangerTint', color: 'dangerText' },
  disabled: { containerClass: 'border border-border bg-surfaceVariant', color: 'muted' },
} satisfies Record<string, { containerClass: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: Action;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { isPending, runAction } = usePendingAction();
  // A disabled label says what is missing, so it keeps its contrast instead of fading.
  const appearance = isDisabled && !isPending ? 'disabled' : variant;
  const { containerClass, color } = VARIANTS[appearance];
  const heightClass = variant === 'primary' ? 'min-h-[54px]' : 'min-h-12';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => void runAction(onPress)}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-full px-5 py-2 active:opacity-70 ${containerClass} ${heightClass}`}
    >
      {appearance === 'primary' && (
        <LinearGradient
          colors={[palette.accent, palette.accentStrong]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isPending && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isPending && <Icon name={icon} color={color} />}
      <AppText variant="label" color={color} className="shrink text-center">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Pressable>
  );
}
