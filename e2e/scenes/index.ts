import { CALCULATOR_SCENES } from './calculator';
import { PROFILE_SCENES } from './profiles';
import { RECOVERY_SCENES } from './recovery';

export const SCENES = [...PROFILE_SCENES, ...CALCULATOR_SCENES, ...RECOVERY_SCENES];
