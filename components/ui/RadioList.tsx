import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { OptionCard } from './OptionCard';
import { PagedList } from './PagedList';
import { RadioIndicator } from './RadioIndicator';
import type { ChoiceControlProps } from './SegmentedControl';

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1">
      <PagedList
        items={options}
        renderItem={(option) => (
          <OptionCard
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            className="min-h-12 flex-row items-center gap-3 px-3 py-1"
            onPress={() => onChange(option.value)}
          >
            <RadioIndicator isSelected={option.value === value} />
            <AppText variant="bodyBold" numberOfLines={3} className="flex-1">
              {option.label}
            </AppText>
          </OptionCard>
        )}
      />
    </View>
  );
}
