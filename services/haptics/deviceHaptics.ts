import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from './haptics';

export const deviceHaptics: Haptics = {
  playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};
