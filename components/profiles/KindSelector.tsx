import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';
import type { ProfileKind } from '@/lib/diary/types';
import { KIND_LABELS } from '@/lib/format/profileFormat';

const KIND_OPTIONS: { kind: ProfileKind; icon: IconName; ageText: string }[] = [
  { kind: 'adult', icon: 'person', ageText: '20 and over' },
  { kind: 'child', icon: 'happy', ageText: '2 to 19 years' },
];

interface KindSelectorProps {
  value: ProfileKind;
  isLocked: boolean;
  onChange: (kind: ProfileKind) => void;
}

export function KindSelector({ value, isLocked, onChange }: KindSelectorProps): ReactNode {
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Profile type" className="flex-row gap-3">
        {KIND_OPTIONS.map(({ kind, icon, ageText }) => (
          <OptionCard
            key={kind}
            label={`${KIND_LABELS[kind]}, ${ageText}`}
            isSelected={kind === value}
            isDisabled={isLocked}
            className="flex-1 p-4"
            onPress={() => onChange(kind)}
          >
            <View className="mb-2 flex-row justify-between">
              <View
                className={`h-12 w-12 items-center justify-center rounded-full ${kind === value ? 'bg-surface' : 'bg-surfaceVariant'}`}
              >
                <Icon name={icon} size={22} color={kind === value ? 'accentText' : 'muted'} />
              </View>
              {kind === value && <Icon name="checkmark-circle" size={22} color="accentText" />}
            </View>
            <AppText variant="heading">{KIND_LABELS[kind]}</AppText>
            <AppText variant="small" color="muted">
              {ageText}
            </AppText>
          </OptionCard>
        ))}
      </View>
      {isLocked && (
        <AppText variant="small" color="muted" className="px-2">
          This can’t change once a profile has entries.
        </AppText>
      )}
    </View>
  );
}
