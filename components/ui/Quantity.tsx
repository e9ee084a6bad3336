import { Fragment, type ReactNode } from 'react';

import type { QuantityPart } from '@/lib/format/measurementFormat';

import { AppText } from './AppText';
import { getMaxFontScale, TEXT_STYLES } from './textStyles';

interface QuantityProps {
  parts: readonly QuantityPart[];
  variant?: 'display' | 'figure' | 'heading';
  /** For a number that changes while it is on screen. */
  isTabular?: boolean;
}

/** Extra-bold numbers, each followed by its unit in small type. */
export function Quantity({
  parts,
  variant = 'heading',
  isTabular = false,
}: QuantityProps): ReactNode {
  return (
    <AppText variant={variant} isTabular={isTabular}>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={index}>
          {value}
          {unit && (
            // On Android a nested line height applies to the whole line, so it equals the number's.
            <AppText
              color="muted"
              maxFontSizeMultiplier={getMaxFontScale(variant)}
              style={{ letterSpacing: 0, lineHeight: TEXT_STYLES[variant].lineHeight }}
            >
              {index < parts.length - 1 ? ` ${unit}\u2002` : ` ${unit}`}
            </AppText>
          )}
        </Fragment>
      ))}
    </AppText>
  );
}
