import type { UnitPreferences } from '@/lib/units/units';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface DeviceLocale {
  regionCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  decimalSeparator: string;
  groupSeparator: string;
  dateOrder: DateOrder;
  uses24HourClock: boolean;
}

export function getDefaultUnits({
  regionCode,
  measurementSystem,
}: Pick<DeviceLocale, 'regionCode' | 'measurementSystem'>): UnitPreferences {
  // Older systems never report `uk`, so the region decides as well.
  if (measurementSystem === 'uk' || regionCode === 'GB') {
    return { weightUnit: 'st', heightUnit: 'ftin' };
  }
  if (measurementSystem === 'us' || (measurementSystem === null && regionCode === 'US')) {
    return { weightUnit: 'lb', heightUnit: 'ftin' };
  }
  return { weightUnit: 'kg', heightUnit: 'cm' };
}

export function getDateOrder(languageTag: string): DateOrder {
  const sampleText = new Date(2033, 10, 22).toLocaleDateString(languageTag);
  if (sampleText.startsWith('2033')) return 'ymd';
  return sampleText.indexOf('11') < sampleText.indexOf('22') ? 'mdy' : 'dmy';
}
