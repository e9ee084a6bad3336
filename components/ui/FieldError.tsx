import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-dangerTint px-3 py-2">
      <Icon name="alert-circle" size={18} color="dangerText" />
      <AppText role="alert" color="dangerText" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
