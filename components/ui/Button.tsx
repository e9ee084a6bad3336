import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { usePalette } from '@/context/ThemeProvider';
import type { ColorToken } from '@/lib/theme/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { usePendingAction, type Action } from './usePendingAction';

const VARIANTS = {
  primary: { containerClass: 'min-h-[54px]', color: 'onAccent' },
  secondary: { containerClass: 'min-h-12 bg-accentTint', color: 'accentText' },
  surface: { containerClass: 'min-h-12 border border-border bg-surface', color: 'accentText' },
  neutral: { containerClass: 'min-h-12 bg-surfaceVariant', color: 'primary' },
  danger: { containerClass: 'min-h-12 bg-dangerTint', color: 'dangerText' },
} satisfies Record<string, { containerClass: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: Action;
  variant?: keyof typeof VARIANTS;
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
  const { containerClass, color } = VARIANTS[variant];
  const opacityClass = isDisabled && !isPending ? 'opacity-50' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => void runAction(onPress)}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-full px-5 py-2 active:opacity-70 ${containerClass} ${opacityClass}`}
    >
      {variant === 'primary' && (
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
