import { use, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/context/ThemeProvider';

import { FormScrollContext } from './FormScrollView';
import { getMaxFontScale, TEXT_STYLES } from './textStyles';

const { fontFamily, fontSize } = TEXT_STYLES.label;

export function TextField({
  label,
  ...inputProps
}: { label: string } & Omit<TextInputProps, 'onFocus'>): ReactNode {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const formScroller = use(FormScrollContext);
  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      returnKeyType="done"
      placeholderTextColor={palette.muted}
      selectionColor={palette.accent}
      maxFontSizeMultiplier={getMaxFontScale('label')}
      onFocus={() => formScroller?.trackFocus(inputRef.current)}
      className="min-h-12 rounded-2xl bg-surfaceVariant px-3.5 py-2"
      style={{ fontFamily, fontSize, color: palette.primary }}
      {...inputProps}
    />
  );
}
