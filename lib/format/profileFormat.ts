import type { ProfileKind, Sex } from '@/lib/diary/types';

export const KIND_LABELS: Record<ProfileKind, string> = { adult: 'Adult', child: 'Child' };
export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male' };
