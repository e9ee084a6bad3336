import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Spoken instead of an abbreviated `label`. */
  accessibilityLabel?: string;
}

export interface ChoiceControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full border border-border bg-surface px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow py-1 active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-full px-2.5 ${isSelected ? 'bg-accentTint' : 'bg-surface'}`}
            >
              <AppText
                variant="bodyBold"
                color={isSelected ? 'accentText' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
