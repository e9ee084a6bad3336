import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createStoreBilling } from './billing/storeBilling';
import { createNativeDateTimePicker } from './dateTimePicker/nativeDateTimePicker';
import { deviceFiles } from './files/deviceFiles';
import { deviceHaptics } from './haptics/deviceHaptics';
import { readDeviceLocale } from './locale/deviceLocale';
import type { Services } from './services';

export function createDeviceServices(): Services {
  const locale = readDeviceLocale();
  return {
    keyValueStorage: AsyncStorage,
    locale,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    dateTimePicker: createNativeDateTimePicker(locale.uses24HourClock),
    haptics: deviceHaptics,
    files: deviceFiles,
    billing: createStoreBilling(),
  };
}
