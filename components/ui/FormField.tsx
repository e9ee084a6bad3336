import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FormFieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function FormField({ label, hint, errorMessage, children }: FormFieldProps): ReactNode {
  return (
    <View className="gap-2">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      {children}
      {hint && !errorMessage && (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      )}
      <FieldError message={errorMessage} />
    </View>
  );
}
