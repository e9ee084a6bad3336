const sharedColors = {
  accent: '#76c893',
  accentStrong: '#52b69a',
  accentDeep: '#1b7350',
  dangerDeep: '#b91c1c',
  /** Text on `accent` and `accentStrong`. */
  onAccent: '#0b2318',
  /** Text on `accentDeep` and `dangerDeep`. */
  onDeep: '#ffffff',
  bandLow: '#7dd3fc',
  bandHealthy: '#34d399',
  bandRaised: '#fbbf24',
  bandHigh: '#f87171',
};

const lightColors = {
  ...sharedColors,
  background: '#e8f3ec',
  surface: '#ffffff',
  surfaceVariant: '#f4f6f5',
  border: '#e1e8e4',
  outline: '#8b95a1',
  scrim: '#0b122080',
  primary: '#111827',
  secondary: '#4b5563',
  muted: '#5b6472',
  accentText: '#1b7350',
  accentTint: '#e3f4ea',
  infoText: '#0369a1',
  infoTint: '#e6f4fd',
  warningText: '#b45309',
  warningTint: '#fff7e0',
  dangerText: '#b91c1c',
  dangerTint: '#fef2f2',
  inverseSurface: '#111827',
  inverseText: '#f8fafc',
  inverseAccent: '#86efac',
  chartLow: '#e0f2fe',
  chartHealthy: '#d6f5e8',
  chartRaised: '#fef1d0',
  chartHigh: '#fde9e9',
  chartDot: '#5b647273',
};

export type ColorToken = keyof typeof lightColors;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Palette = {
  ...sharedColors,
  background: '#0b1220',
  surface: '#182234',
  surfaceVariant: '#1e293b',
  border: '#2b394f',
  outline: '#64748b',
  scrim: '#000000b3',
  primary: '#f8fafc',
  secondary: '#cbd5e1',
  muted: '#94a3b8',
  accentText: '#86efac',
  accentTint: '#163328',
  infoText: '#38bdf8',
  infoTint: '#0c2a3d',
  warningText: '#fbbf24',
  warningTint: '#2e2208',
  dangerText: '#f87171',
  dangerTint: '#3f1d1d',
  inverseSurface: '#f8fafc',
  inverseText: '#111827',
  inverseAccent: '#1b7350',
  chartLow: '#17364f',
  chartHealthy: '#17403b',
  chartRaised: '#453d25',
  chartHigh: '#402a36',
  chartDot: '#94a3b873',
};

/** Each token is also a Tailwind colour: `bg-surface`, `text-muted`, `border-accent`. */
export const PALETTES: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors };
