import { use, useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormScrollContext } from '@/components/ui/FormScrollView';
import { getMaxFontScale, TABULAR_FIGURES, TEXT_STYLES } from '@/components/ui/textStyles';
import { usePalette } from '@/context/ThemeProvider';
import { UNIT_NAMES, type UnitSymbol } from '@/lib/units/units';

const PLACEHOLDER = '0';
const MAX_TEXT_LENGTH = 7;
/** On Android `selectTextOnFocus` selects again when the input resizes, which would drop the first digit. */
const SELECTS_TEXT_MANUALLY = Platform.OS === 'android';

interface NumberInputProps {
  label: string;
  unitSymbol: UnitSymbol;
  text: string;
  variant: 'figure' | 'heading';
  isInteger?: boolean;
  /** Aligns the number within the area that focuses it. */
  className: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** A number followed by its unit. A transparent copy of the text sets the width. */
export function NumberInput({
  label,
  unitSymbol,
  text,
  variant,
  isInteger = false,
  className,
  onChangeText,
  onFocusChange,
}: NumberInputProps): ReactNode {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const formScroller = use(FormScrollContext);
  // A line height would displace the text of an iOS input.
  const { fontFamily, fontSize, letterSpacing } = TEXT_STYLES[variant];

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  function handleFocus(): void {
    changeFocus(true);
    if (SELECTS_TEXT_MANUALLY) inputRef.current?.setSelection(0, text.length);
    formScroller?.trackFocus(inputRef.current);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className={className}
      onPress={() => inputRef.current?.focus()}
    >
      <View>
        <View aria-hidden className="flex-row items-baseline gap-1 pr-1">
          <AppText variant={variant} isTabular className="opacity-0">
            {text || PLACEHOLDER}
          </AppText>
          <AppText color="muted">{unitSymbol}</AppText>
        </View>
        {/* The first tap goes through `focus()`, because a direct tap would place the caret instead of selecting. */}
        <View className="absolute inset-0" pointerEvents={isFocused ? 'auto' : 'none'}>
          <TextInput
            ref={inputRef}
            aria-label={`${label} in ${UNIT_NAMES[unitSymbol]}`}
            value={text}
            placeholder={PLACEHOLDER}
            placeholderTextColor={palette.outline}
            selectionColor={palette.accent}
            inputMode={isInteger ? 'numeric' : 'decimal'}
            returnKeyType="done"
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            selectTextOnFocus={!SELECTS_TEXT_MANUALLY}
            onChangeText={onChangeText}
            onFocus={handleFocus}
            onBlur={() => changeFocus(false)}
            className="flex-1 p-0"
            style={{
              fontFamily,
              fontSize,
              letterSpacing,
              color: palette.primary,
              includeFontPadding: false,
              ...TABULAR_FIGURES,
            }}
          />
        </View>
      </View>
    </Pressable>
  );
}
