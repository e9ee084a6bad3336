import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { useServices } from '@/context/servicesContext';
import { useActiveColorScheme } from '@/context/ThemeProvider';
import type { DateTimeRequest } from '@/services/dateTimePicker/dateTimePicker';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';

export interface DateTimeFieldProps {
  label: string;
  /** The current value in words. */
  valueText: string;
  /** Shown at the end of the field. */
  actionText?: string;
  icon?: IconName;
  request: DateTimeRequest;
  onChange: (value: Date) => void;
}

/** A field that opens the device's date or time picker. */
export function DateTimeField({
  label,
  valueText,
  actionText = 'Change',
  icon,
  request,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const { dateTimePicker } = useServices();
  const colorScheme = useActiveColorScheme();
  const [draftValue, setDraftValue] = useState<Date | null>(null);

  async function openPicker(): Promise<void> {
    Keyboard.dismiss();
    if (dateTimePicker.presentation === 'inline') {
      setDraftValue(request.value);
      return;
    }
    const result = await dateTimePicker.openDialog(request);
    if (result.status === 'selected') onChange(result.value);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${valueText}`}
        onPress={() => void openPicker()}
        className="min-h-12 flex-row items-center gap-3 rounded-2xl bg-surfaceVariant px-3.5 py-2 active:opacity-60"
      >
        {icon && <Icon name={icon} color="accentText" />}
        <AppText variant="label" className="flex-1">
          {valueText}
        </AppText>
        <AppText variant="bodyBold" color="accentText" className="max-w-[45%] text-right">
          {actionText}
        </AppText>
      </Pressable>
      {draftValue && dateTimePicker.presentation === 'inline' && (
        <BottomSheet
          title={label}
          onConfirm={() => onChange(draftValue)}
          onClose={() => setDraftValue(null)}
        >
          <View className="items-center">
            <dateTimePicker.InlinePicker
              {...request}
              value={draftValue}
              colorScheme={colorScheme}
              onChange={setDraftValue}
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}
