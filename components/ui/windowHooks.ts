import { useWindowDimensions } from 'react-native';

import { clampToRange } from '@/lib/math/range';

import { getMaxFontScale } from './textStyles';

const SHORT_WINDOW_HEIGHT = 640;

/** Returns the factor by which body text is enlarged. */
export function useFontScale(): number {
  return clampToRange(useWindowDimensions().fontScale, { min: 1, max: getMaxFontScale('body') });
}

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
