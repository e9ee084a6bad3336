import { MAX_ENTRIES_PER_DAY, MAX_TOTAL_ENTRIES } from '@/lib/diary/entryRules';
import { MAX_NAME_LENGTH } from '@/lib/diary/profileRules';

/** The user text for each way in which a store action can fail. */
export const FAILURE_MESSAGES = {
  writeFailed: 'That couldn’t be saved. Check that your phone has free space, then try again.',
  unreadableData:
    'That would overwrite saved data that can’t be read. Open More, then Unreadable data, to fix it.',
  newerFormat: 'Your diary was saved by a newer version of Stonecrop. Update the app to change it.',
  notFound: 'That has been deleted, so it can’t be changed.',
  duplicate: 'That weight is already saved for this day.',
  invalidDate: 'That isn’t a real date.',
  futureDate: 'The date can’t be in the future.',
  outsideAgeRange:
    'That date is outside this profile’s ages: 2 to 19 for a child, 20 and over for an adult.',
  weightOutOfRange: 'That weight is too low or too high to save.',
  heightOutOfRange: 'That height is too low or too high to save.',
  dayLimitReached: `A day can hold ${MAX_ENTRIES_PER_DAY} entries. Delete one from that day first.`,
  totalLimitReached: `Stonecrop holds up to ${MAX_TOTAL_ENTRIES.toLocaleString()} entries. Export your diary, then delete some to make room.`,
  nameEmpty: 'Enter a name.',
  nameTooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  birthDateInvalid: 'Choose a birth date that isn’t in the future.',
  tooYoungForChild: 'A child must be at least 2 years old. BMI isn’t used before age 2.',
  tooOldForChild: 'A child must be under 20. Choose Adult for this age.',
  tooYoungForAdult: 'An adult must be 20 or older. Choose Child for ages 2 to 19.',
  duplicateProfile: 'A profile with this name and birth date already exists.',
  kindLocked: 'A profile with entries can’t change between adult and child.',
  entriesOutsideAgeRange: 'Some entries don’t fit that birth date.',
  scheduleFailed: 'Your phone couldn’t schedule the reminder. Try again.',
  healthReadFailed: 'Apple Health couldn’t be read. Keep your phone unlocked and try again.',
  noHealthAccess: 'Health Sync needs Plus and the device owner’s profile.',
};

export type FailureStatus = keyof typeof FAILURE_MESSAGES;

/** Returns undefined for a successful result. */
export function getFailureMessage({
  status,
}: {
  status: FailureStatus | 'saved';
}): string | undefined {
  return status === 'saved' ? undefined : FAILURE_MESSAGES[status];
}
