import Joi from 'joi';

import { isCalendarDate, type CalendarMonth } from '@/lib/dates/calendarDate';
import { PROFILE_KINDS, SEXES, type Entry, type Goal, type Profile } from '@/lib/diary/types';
import type { Entitlement } from '@/lib/entitlement/entitlement';
import type { Reminder } from '@/lib/reminder/reminder';
import { ACTIVITY_LEVELS, APPEARANCES, type Settings } from '@/lib/settings/settings';
import { weightKgSchema } from '@/lib/units/limits';
import { HEIGHT_UNITS, WEIGHT_UNITS } from '@/lib/units/units';

import type { TypeGuard } from './snapshot';

/** Every key of `schema` is required, and no value is coerced. */
function createTypeGuard<Value>(schema: Joi.Schema<Value>): TypeGuard<Value> {
  return (value): value is Value =>
    !schema.validate(value, { convert: false, presence: 'required' }).error;
}

const calendarDateSchema = Joi.string().custom((text: string, helpers) =>
  isCalendarDate(text) ? text : helpers.error('any.invalid'),
);

const unitSchemas = {
  weightUnit: Joi.valid(...WEIGHT_UNITS),
  heightUnit: Joi.valid(...HEIGHT_UNITS),
};

export const isFormatVersion = createTypeGuard<number>(Joi.number().integer().min(1));
export const isProfileId = createTypeGuard<string>(Joi.string());

export function isStringList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

export const isSettings = createTypeGuard(
  Joi.object<Settings>({
    ...unitSchemas,
    appearance: Joi.valid(...APPEARANCES),
    disclaimerAcceptedAt: Joi.string().allow(null),
    analyticsEnabled: Joi.boolean(),
    activityLevel: Joi.valid(...ACTIVITY_LEVELS),
  }),
);

export const isProfile = createTypeGuard(
  Joi.object<Profile>({
    ...unitSchemas,
    id: Joi.string(),
    name: Joi.string(),
    kind: Joi.valid(...PROFILE_KINDS),
    sex: Joi.valid(...SEXES),
    birthDate: calendarDateSchema,
    isDeviceOwner: Joi.boolean(),
    healthLinked: Joi.boolean(),
    healthWriteSince: Joi.string().allow(null),
    heightCm: Joi.number().allow(null),
    createdAt: Joi.string(),
  }),
);

export const isGoal = createTypeGuard(
  Joi.object<Goal>({
    profileId: Joi.string(),
    targetWeightKg: weightKgSchema,
    targetDate: calendarDateSchema.allow(null),
    startWeightKg: weightKgSchema,
    startDate: calendarDateSchema,
  }),
);

export const isReminder = createTypeGuard(
  Joi.object<Reminder>({
    enabled: Joi.boolean(),
    weekday: Joi.number().integer().min(1).max(7),
    hour: Joi.number().integer().min(0).max(23),
    minute: Joi.number().integer().min(0).max(59),
    notificationId: Joi.string().allow(null),
  }),
);

export const isEntitlement = createTypeGuard(
  Joi.object<Entitlement>({
    active: Joi.boolean(),
    productId: Joi.string().allow(null),
    expiresAt: Joi.string().allow(null),
    checkedAt: Joi.string(),
  }),
);

/** Runs on every entry at launch, so it uses `typeof` checks: joi would cost ten times the parsing. */
export function createMonthGuard(month: CalendarMonth): TypeGuard<Entry[]> {
  const isEntry = (entry: Partial<Record<keyof Entry, unknown>> | null): boolean =>
    typeof entry?.id === 'string' &&
    typeof entry.profileId === 'string' &&
    typeof entry.measuredAt === 'string' &&
    entry.measuredAt.startsWith(month) &&
    typeof entry.weightKg === 'number' &&
    typeof entry.heightCm === 'number' &&
    typeof entry.bmi === 'number' &&
    typeof entry.createdAt === 'string' &&
    typeof entry.updatedAt === 'string';
  return (value): value is Entry[] => Array.isArray(value) && value.every(isEntry);
}
