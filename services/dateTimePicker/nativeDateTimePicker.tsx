import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { PALETTES } from '@/lib/theme/colors';

import type {
  DateTimePicker,
  DateTimeRequest,
  DialogResult,
  InlinePickerProps,
} from './dateTimePicker';

function IosPicker({ mode, value, range, colorScheme, onChange }: InlinePickerProps): ReactNode {
  return (
    <NativePicker
      mode={mode === 'time' ? 'time' : 'date'}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={range?.min}
      maximumDate={range?.max}
      themeVariant={colorScheme}
      accentColor={PALETTES[colorScheme].accentText}
      onChange={(event, selectedValue) => {
        if (event.type === 'set' && selectedValue) onChange(selectedValue);
      }}
    />
  );
}

function openAndroidDialog(
  { mode, value, range }: DateTimeRequest,
  is24Hour: boolean,
): Promise<DialogResult> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: mode === 'time' ? 'time' : 'date',
      display: mode === 'distantDate' ? 'spinner' : 'default',
      value,
      is24Hour,
      minimumDate: range?.min,
      maximumDate: range?.max,
      // `onChange` also fires on dismissal, with the initial value.
      onChange: (event, selectedValue) => {
        const isSelected = event.type === 'set' && selectedValue !== undefined;
        resolve(
          isSelected ? { status: 'selected', value: selectedValue } : { status: 'cancelled' },
        );
      },
    });
  });
}

export function createNativeDateTimePicker(uses24HourClock: boolean): DateTimePicker {
  return Platform.OS === 'android'
    ? {
        presentation: 'dialog',
        openDialog: (request) => openAndroidDialog(request, uses24HourClock),
      }
    : { presentation: 'inline', InlinePicker: IosPicker };
}
