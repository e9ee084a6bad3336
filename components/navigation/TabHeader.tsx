import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { Avatar } from '@/components/profiles/Avatar';
import { ProfileDrawer } from '@/components/profiles/ProfileDrawer';
import { AppText } from '@/components/ui/AppText';
import { useActiveDiary } from '@/context/storesContext';

interface TabHeaderProps {
  title: string;
  subtitle: string;
}

export function TabHeader({ title, subtitle }: TabHeaderProps): ReactNode {
  const { profile } = useActiveDiary();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  function openDrawer(): void {
    Keyboard.dismiss();
    setIsDrawerOpen(true);
  }

  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-1">
      <View className="flex-1">
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="small" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {subtitle}
        </AppText>
      </View>
      <Pressable
        role="button"
        aria-label={`Switch profile, ${profile.name} selected`}
        className="active:opacity-60"
        onPress={openDrawer}
      >
        <Avatar name={profile.name} />
      </Pressable>
      {isDrawerOpen && <ProfileDrawer onClose={() => setIsDrawerOpen(false)} />}
    </View>
  );
}
