import { getDateOrder, type DeviceLocale } from '@/lib/locale/locale';

export function readBrowserLocale(): DeviceLocale {
  const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(12345.6);
  return {
    regionCode: new Intl.Locale(languageTag).region ?? null,
    measurementSystem: null,
    decimalSeparator: numberParts.find((part) => part.type === 'decimal')?.value ?? '.',
    groupSeparator: numberParts.find((part) => part.type === 'group')?.value ?? '',
    dateOrder: getDateOrder(languageTag),
    uses24HourClock: !hour12,
  };
}
