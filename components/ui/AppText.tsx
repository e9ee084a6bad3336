import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/context/ThemeProvider';
import type { ColorToken } from '@/lib/theme/colors';

import { getMaxFontScale, TABULAR_FIGURES, TEXT_STYLES, type TextVariant } from './textStyles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Gives all digits the same width, for a number that changes. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primary',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], { color: palette[color] }, isTabular && TABULAR_FIGURES, style]}
      {...textProps}
    />
  );
}
