import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { seedStorage } from '@/dev/seedStorage';
import { createDeviceServices } from '@/services/deviceServices';
import { resetAppStore } from '@/test/doubles/expoIap';
import { resetNotificationSystem } from '@/test/doubles/notifee';
import { launchApp } from '@/test/support/renderApp';
import { ADULT } from '@/test/support/testData';

jest.mock('@notifee/react-native', () => jest.requireActual('@/test/doubles/notifee'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-iap', () => jest.requireActual('@/test/doubles/expoIap'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', measurementSystem: 'us' }],
  getCalendars: () => [{}],
}));

it('launches on the real adapters, with Health Sync on iOS only', async () => {
  resetAppStore();
  resetNotificationSystem();
  const services = createDeviceServices();
  await seedStorage(services, [{ details: ADULT }]);

  await launchApp(services, '/more');

  expect(screen.getByText('Sam · adult')).toBeVisible();
  expect(screen.queryAllByText('Health Sync')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
