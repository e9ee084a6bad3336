import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { NO_OP_ANALYTICS } from './analytics/analytics';
import { createStoreBilling } from './billing/storeBilling';
import { createNativeDateTimePicker } from './dateTimePicker/nativeDateTimePicker';
import { deviceFiles } from './files/deviceFiles';
import { deviceHaptics } from './haptics/deviceHaptics';
import { createNativeHealthStore } from './health/nativeHealthStore';
import { readDeviceLocale } from './locale/deviceLocale';
import { createDeviceNotifications } from './notifications/deviceNotifications';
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
    notifications: createDeviceNotifications(),
    healthStore: createNativeHealthStore(Constants.expoConfig?.ios?.bundleIdentifier),
    analytics: NO_OP_ANALYTICS,
  };
}
