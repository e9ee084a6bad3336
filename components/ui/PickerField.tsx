import { Picker } from '@react-native-picker/picker';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/ThemeProvider';
import { FONT_FAMILIES } from '@/lib/theme/fonts';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface PickerFieldProps<Value> {
  label: string;
  icon: IconName;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The native picker is a wheel on iOS, shown in a sheet, and elsewhere a control that opens its own list. */
export function PickerField<Value extends string>({
  label,
  icon,
  options,
  value,
  onChange,
}: PickerFieldProps<Value>): ReactNode {
  const palette = usePalette();
  const pickerRef = useRef<Picker<Value>>(null);
  const [draftValue, setDraftValue] = useState<Value | null>(null);
  const selectedOption = options.find((option) => option.value === value);
  const accessibilityLabel = [label, selectedOption?.label].join(', ');
  const items = options.map((option) => (
    <Picker.Item key={option.value} value={option.value} label={option.label} />
  ));

  function openPicker(): void {
    if (Platform.OS === 'ios') setDraftValue(value);
    else pickerRef.current?.focus();
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        className="min-h-12 flex-row items-center gap-3 rounded-2xl bg-surfaceVariant px-3.5 py-2.5 active:opacity-60"
        onPress={openPicker}
      >
        <Icon name={icon} color="accentText" />
        <View className="flex-1">
          <AppText variant="label">{selectedOption?.label}</AppText>
          {selectedOption?.description && (
            <AppText variant="small" color="muted">
              {selectedOption.description}
            </AppText>
          )}
        </View>
        <Icon name="chevron-down" size={18} />
      </Pressable>
      {/* The invisible control takes touches. TalkBack skips it and uses the button instead. */}
      {Platform.OS !== 'ios' && (
        <Picker
          ref={pickerRef}
          accessibilityLabel={accessibilityLabel}
          prompt={label}
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          style={[StyleSheet.absoluteFill, { opacity: 0 }]}
        >
          {items}
        </Picker>
      )}
      {draftValue !== null && (
        <BottomSheet
          title={label}
          onConfirm={() => onChange(draftValue)}
          onClose={() => setDraftValue(null)}
        >
          <Picker
            accessibilityLabel={`${label} options`}
            selectedValue={draftValue}
            onValueChange={(selectedValue) => setDraftValue(selectedValue)}
            itemStyle={{ color: palette.primary, fontFamily: FONT_FAMILIES.medium }}
          >
            {items}
          </Picker>
        </BottomSheet>
      )}
    </View>
  );
}
