import type { ImportPlan } from '@/lib/csv/planImport';
import { formatDateRange } from '@/lib/format/dateFormat';
import { formatCount, formatEntryCount } from '@/lib/format/numberFormat';
import type { DeviceLocale } from '@/lib/locale/locale';

/** Returns "212 entries", or "1 profile" if the import adds only profiles. */
export function describeAdditions(
  { newEntryCount, newProfileCount }: ImportPlan,
  locale: DeviceLocale,
): string {
  return newEntryCount > 0
    ? formatEntryCount(newEntryCount, locale)
    : formatCount(newProfileCount, 'profile', 'profiles', locale);
}

/** Returns, for example, "3 Feb 2025 – 7 Jan 2027 · into Sam". */
export function describeScope(
  { dateRange, profileImports }: ImportPlan,
  locale: DeviceLocale,
): string {
  const [firstImport, secondImport] = profileImports;
  const destinationText =
    firstImport && !secondImport ? firstImport.profile.name : `${profileImports.length} profiles`;
  return dateRange
    ? `${formatDateRange(dateRange, locale)} · into ${destinationText}`
    : `Into ${destinationText}`;
}
