import type { ColorToken } from '@/lib/theme/colors';

export type Tone = 'accent' | 'info' | 'warning' | 'danger' | 'neutral';

/** Each pair of text colour and background meets WCAG AA. */
export const TONES: Record<Tone, { color: ColorToken; backgroundClass: string }> = {
  accent: { color: 'accentText', backgroundClass: 'bg-accentTint' },
  info: { color: 'infoText', backgroundClass: 'bg-infoTint' },
  warning: { color: 'warningText', backgroundClass: 'bg-warningTint' },
  danger: { color: 'dangerText', backgroundClass: 'bg-dangerTint' },
  neutral: { color: 'secondary', backgroundClass: 'bg-surfaceVariant' },
};
