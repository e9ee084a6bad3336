import Joi from 'joi';

import type { Range } from '@/lib/math/range';

import { UNIT_DEFINITIONS, type Unit } from './units';

export const WEIGHT_LIMITS_KG: Range = { min: 2, max: 400 };
export const HEIGHT_LIMITS_CM: Range = { min: 50, max: 250 };

export const weightKgSchema = Joi.number().min(WEIGHT_LIMITS_KG.min).max(WEIGHT_LIMITS_KG.max);
export const heightCmSchema = Joi.number().min(HEIGHT_LIMITS_CM.min).max(HEIGHT_LIMITS_CM.max);

export function getMetricLimits(unit: Unit): Range {
  return UNIT_DEFINITIONS[unit].dimension === 'weight' ? WEIGHT_LIMITS_KG : HEIGHT_LIMITS_CM;
}

export function getMetricSchema(unit: Unit): Joi.NumberSchema {
  return UNIT_DEFINITIONS[unit].dimension === 'weight' ? weightKgSchema : heightCmSchema;
}
