import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export interface DetailRow {
  label: string;
  value: string;
}

export function DetailList({ rows }: { rows: readonly DetailRow[] }): ReactNode {
  return (
    <View className="gap-1.5 rounded-2xl bg-surfaceVariant px-3.5 py-3">
      {rows.map(({ label, value }, index) => (
        <View key={index} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <AppText color="secondary" className="shrink">
            {label}
          </AppText>
          <AppText variant="bodyBold" className="shrink">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
