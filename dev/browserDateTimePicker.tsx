import { PALETTES } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/fonts';
import type { DateTimePicker, InlinePickerProps } from '@/services/dateTimePicker/dateTimePicker';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

function BrowserPicker({
  mode,
  value,
  range,
  colorScheme,
  onChange,
}: InlinePickerProps): ReactNode {
  const pattern = mode === 'time' ? 'HH:mm' : 'yyyy-MM-dd';
  const { primary, surfaceVariant } = PALETTES[colorScheme];
  return (
    <input
      aria-label="Picker"
      type={mode === 'time' ? 'time' : 'date'}
      defaultValue={format(value, pattern)}
      min={range && format(range.min, pattern)}
      max={range && format(range.max, pattern)}
      onChange={({ target }) => {
        const selectedValue = parse(target.value, pattern, value);
        if (target.validity.valid && isValid(selectedValue)) onChange(selectedValue);
      }}
      style={{
        colorScheme,
        color: primary,
        background: surfaceVariant,
        font: `24px ${FONT_FAMILIES.bold}`,
        borderRadius: 16,
        padding: 16,
        margin: 24,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  InlinePicker: BrowserPicker,
};
