import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { usePalette } from '@/context/ThemeProvider';

import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  value,
  isDisabled = false,
  onChange,
}: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        <AppText variant="small" color="muted">
          {description}
        </AppText>
      </View>
      <View>
        <Switch
          accessibilityLabel={label}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={10}
          thumbColor={palette.onDeep}
          trackColor={{ false: palette.outline, true: palette.accentStrong }}
          ios_backgroundColor={palette.outline}
        />
      </View>
    </View>
  );
}
