import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';
import { useLocale } from '@/context/servicesContext';
import { useCurrentDate } from '@/context/storesContext';
import type { Profile } from '@/lib/diary/types';
import { formatAge } from '@/lib/format/dateFormat';
import { KIND_LABELS } from '@/lib/format/profileFormat';

import { Avatar } from './Avatar';

interface ProfileRowProps {
  profile: Profile;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function ProfileRow({ profile, isSelected, onSelect, onEdit }: ProfileRowProps): ReactNode {
  const locale = useLocale();
  const currentDate = useCurrentDate();
  const detail = profile.isDeviceOwner
    ? 'device owner'
    : formatAge(profile.birthDate, currentDate, locale);
  const description = `${KIND_LABELS[profile.kind]} · ${detail}`;
  return (
    <View>
      <OptionCard
        label={`${profile.name}, ${description}`}
        isSelected={isSelected}
        className="flex-row items-center gap-3 p-3 pr-12"
        onPress={onSelect}
      >
        <Avatar name={profile.name} />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={2}>
            {profile.name}
          </AppText>
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        </View>
      </OptionCard>
      <Pressable
        role="button"
        aria-label={`Edit ${profile.name}`}
        className="absolute inset-y-0 right-0 w-12 items-center justify-center active:opacity-50"
        onPress={onEdit}
      >
        <Icon name="pencil" size={18} color="secondary" />
      </Pressable>
    </View>
  );
}
