import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryChip } from '@/components/result/CategoryChip';
import { AppText } from '@/components/ui/AppText';
import { Quantity } from '@/components/ui/Quantity';

import type { EntryText } from './entryText';

interface EntrySummaryProps {
  text: EntryText;
  warningText: string | undefined;
}

export function EntrySummary({ text, warningText }: EntrySummaryProps): ReactNode {
  return (
    <>
      <View className="min-w-[46px] items-center rounded-2xl bg-surfaceVariant px-1.5 py-1.5">
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          {text.weekday}
        </AppText>
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {text.dayOfMonth}
        </AppText>
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Quantity parts={text.weightParts} />
          <CategoryChip category={text.category} />
        </View>
        <AppText variant="small" color="muted">
          {text.detailLines.join('\n')}
        </AppText>
        {warningText && (
          <AppText variant="smallBold" color="warningText">
            {warningText}
          </AppText>
        )}
      </View>
    </>
  );
}
