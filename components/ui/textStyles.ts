import type { TextStyle } from 'react-native';

import { FONT_FAMILIES } from '@/lib/theme/fonts';

const { medium, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: extraBold, fontSize: 48, lineHeight: 56, letterSpacing: -1.4 },
  figure: { fontFamily: extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -1.2 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  label: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: medium, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  bodyBold: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: medium, fontSize: 12, lineHeight: 17 },
  smallBold: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  axis: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
  caption: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

/** Body sizes follow the system's text size to 200%. Sizes that are already large grow less. */
export function getMaxFontScale(variant: TextVariant): number {
  return TEXT_STYLES[variant].fontSize >= TEXT_STYLES.title.fontSize ? 1.3 : 2;
}
