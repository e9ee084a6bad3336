import { formatDate } from '@/lib/format/dateFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import { ENTITLEMENT_KEY, parseProfileKey, REMINDER_KEY } from '@/storage/keys';
import type { Diary } from '@/stores/diary/diaryState';

const APP_KEY_LABELS: Partial<Record<string, string>> = {
  [ENTITLEMENT_KEY]: 'Subscription status',
  [REMINDER_KEY]: 'The reminder',
};

/** Names, in the user's words, the data stored under `key`. */
export function describeUnreadableKey(
  key: string,
  diaries: readonly Diary[],
  locale: DeviceLocale,
): string {
  const keyParts = parseProfileKey(key);
  if (!keyParts) return APP_KEY_LABELS[key] ?? 'App settings';

  const { profileId, recordName, month } = keyParts;
  const name = diaries.find((diary) => diary.profile.id === profileId)?.profile.name;
  if (name === undefined) return 'A profile';
  if (recordName === 'healthSamples') return 'The list of weights synced with Apple Health';
  if (month) return `${name}’s entries for ${formatDate(`${month}-01`, 'monthYear', locale)}`;
  return recordName === 'goal' ? `${name}’s goal` : `One of two copies of ${name}’s profile`;
}
