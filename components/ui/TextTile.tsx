import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface TextTileProps {
  label: string;
  text: string;
  note?: string;
}

/** A full-width tile for a value that is a phrase. */
export function TextTile({ label, text, note }: TextTileProps): ReactNode {
  return (
    <View accessible className="gap-0.5 rounded-2xl bg-surfaceVariant px-3 py-2.5">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="label">{text}</AppText>
      {note && (
        <AppText variant="small" color="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}
