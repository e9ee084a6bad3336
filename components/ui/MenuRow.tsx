import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { Tone } from './tones';

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  description?: string;
  value?: string;
  href: Href;
}

export function MenuRow({ icon, tone, label, description, value, href }: MenuRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      onPress={() => router.navigate(href)}
      className="min-h-16 flex-row items-center gap-3 px-4 py-3 active:bg-surfaceVariant"
    >
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="label" className="shrink">
            {label}
          </AppText>
          {value && (
            <AppText variant="bodyBold" color="accentText">
              {value}
            </AppText>
          )}
        </View>
        {description && (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}
