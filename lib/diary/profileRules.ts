import Joi from 'joi';

import { getAgeYears, getBirthday } from '@/lib/dates/age';
import { addCalendarDays, isCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Range } from '@/lib/math/range';

import type { ProfileDetails } from './types';

export const MAX_NAME_LENGTH = 40;
export const MIN_CHILD_AGE_YEARS = 2;
export const MIN_ADULT_AGE_YEARS = 20;
export const MIN_BIRTH_DATE: CalendarDate = '1900-01-01';

export type AgeDetails = Pick<ProfileDetails, 'kind' | 'birthDate'>;

export type NameError = 'nameEmpty' | 'nameTooLong';
export type BirthDateError =
  'birthDateInvalid' | 'tooYoungForChild' | 'tooOldForChild' | 'tooYoungForAdult';

export interface AgeValidationOptions {
  currentDate: CalendarDate;
  /** Accepts a child who has turned 20, as when editing or importing an existing child profile. */
  allowsFormerChild: boolean;
}

const nameSchema = Joi.string().trim().max(MAX_NAME_LENGTH);

export function findNameError(name: string): NameError | null {
  const { error } = nameSchema.validate(name);
  if (!error) return null;
  return error.details[0]?.type === 'string.max' ? 'nameTooLong' : 'nameEmpty';
}

export function findBirthDateError(
  { kind, birthDate }: AgeDetails,
  { currentDate, allowsFormerChild }: AgeValidationOptions,
): BirthDateError | null {
  if (!isCalendarDate(birthDate) || birthDate < MIN_BIRTH_DATE || birthDate > currentDate) {
    return 'birthDateInvalid';
  }
  const ageYears = getAgeYears(birthDate, currentDate);
  if (kind === 'adult') return ageYears < MIN_ADULT_AGE_YEARS ? 'tooYoungForAdult' : null;
  if (ageYears < MIN_CHILD_AGE_YEARS) return 'tooYoungForChild';
  return ageYears >= MIN_ADULT_AGE_YEARS && !allowsFormerChild ? 'tooOldForChild' : null;
}

/** Returns true for a child profile whose person has turned 20. */
export function isFormerChild({ kind, birthDate }: AgeDetails, currentDate: CalendarDate): boolean {
  return kind === 'child' && getAgeYears(birthDate, currentDate) >= MIN_ADULT_AGE_YEARS;
}

/** Returns the days, up to `currentDate`, on which the person's age fits the profile's kind. */
export function getEntryDateRange(
  { kind, birthDate }: AgeDetails,
  currentDate: CalendarDate,
): Range<CalendarDate> {
  const firstAdultDate = getBirthday(birthDate, MIN_ADULT_AGE_YEARS);
  if (kind === 'adult') return { min: firstAdultDate, max: currentDate };
  return {
    min: getBirthday(birthDate, MIN_CHILD_AGE_YEARS),
    max: currentDate < firstAdultDate ? currentDate : addCalendarDays(firstAdultDate, -1),
  };
}

type ProfileIdentity = Pick<ProfileDetails, 'name' | 'kind' | 'birthDate'>;

export function isSameProfile(first: ProfileIdentity, second: ProfileIdentity): boolean {
  return (
    first.name === second.name && first.kind === second.kind && first.birthDate === second.birthDate
  );
}
