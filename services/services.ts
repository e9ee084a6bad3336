import type { DeviceLocale } from '@/lib/locale/locale';

import type { Billing } from './billing/billing';
import type { DateTimePicker } from './dateTimePicker/dateTimePicker';
import type { Files } from './files/files';
import type { Haptics } from './haptics/haptics';
import type { KeyValueStorage } from './keyValueStorage/keyValueStorage';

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
}
