import { use, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FormScrollContext } from './FormScrollView';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

export interface StatusLineProps {
  icon: IconName;
  tone: Tone;
  text: string;
}

/** A short tinted message. When it appears it is announced and scrolled into view. */
export function StatusLine({ icon, tone, text }: StatusLineProps): ReactNode {
  const viewRef = useRef<View>(null);
  const formScroller = use(FormScrollContext);
  const { color, backgroundClass } = TONES[tone];
  useAnnouncement(text);
  return (
    <View
      ref={viewRef}
      className={`flex-row items-center gap-2 rounded-2xl px-3 py-2 ${backgroundClass}`}
      onLayout={() => formScroller?.revealView(viewRef.current)}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText role="alert" color={color} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
