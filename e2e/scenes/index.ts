import { CALCULATOR_SCENES } from './calculator';
import { CSV_SCENES } from './csv';
import { DEVICE_SCENES } from './device';
import { PLUS_SCENES } from './plus';
import { PROFILE_SCENES } from './profiles';
import { RECOVERY_SCENES } from './recovery';
import { TREND_SCENES } from './trends';

export const SCENES = [
  ...PROFILE_SCENES,
  ...CALCULATOR_SCENES,
  ...CSV_SCENES,
  ...PLUS_SCENES,
  ...TREND_SCENES,
  ...DEVICE_SCENES,
  ...RECOVERY_SCENES,
];
