import { isCalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/format/dateFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import { ENTITLEMENT_KEY, parseProfileKey } from '@/storage/keys';
import type { Diary } from '@/stores/diary/diaryState';

const APP_KEY_LABELS: Partial<Record<string, string>> = {
  [ENTITLEMENT_KEY]: 'Subscription status',
};

/** Names, in the user's words, the data stored under `key`. */
export function describeUnreadableKey(
  key: string,
  diaries: readonly Diary[],
  locale: DeviceLocale,
): string {
  const keyParts = parseProfileKey(key);
  if (!keyParts) return APP_KEY_LABELS[key] ?? 'App settings';

  const name = diaries.find((diary) => diary.profile.id === keyParts.profileId)?.profile.name;
  if (name === undefined) return 'A profile';
  const monthStartDate = `${keyParts.month ?? ''}-01`;
  if (isCalendarDate(monthStartDate))
    return `${name}’s entries for ${formatDate(monthStartDate, 'monthYear', locale)}`;
  return keyParts.recordName === 'goal'
    ? `${name}’s goal`
    : `One of two copies of ${name}’s profile`;
}
