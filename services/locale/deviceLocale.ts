import { getCalendars, getLocales } from 'expo-localization';

import { getDateOrder, type DeviceLocale } from '@/lib/locale/locale';

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    regionCode: locale.regionCode,
    measurementSystem: locale.measurementSystem,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupSeparator: locale.digitGroupingSeparator ?? '',
    dateOrder: getDateOrder(locale.languageTag),
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
