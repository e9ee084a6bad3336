/** On a phone each loaded weight is its own font family, so `fontWeight` is never set. */
export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;
