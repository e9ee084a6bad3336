import type { DeviceLocale } from '@/lib/locale/locale';

import type { Analytics } from './analytics/analytics';
import type { Billing } from './billing/billing';
import type { DateTimePicker } from './dateTimePicker/dateTimePicker';
import type { Files } from './files/files';
import type { Haptics } from './haptics/haptics';
import type { HealthStore } from './health/healthStore';
import type { KeyValueStorage } from './keyValueStorage/keyValueStorage';
import type { Notifications } from './notifications/notifications';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Services {
  keyValueStorage: KeyValueStorage;
  locale: DeviceLocale;
  getCurrentTime: () => Date;
  createId: () => string;
  dateTimePicker: DateTimePicker;
  haptics: Haptics;
  files: Files;
  billing: Billing;
  notifications: Notifications;
  /** Null on Android, which then shows no trace of the feature. */
  healthStore: HealthStore | null;
  analytics: Analytics;
}
