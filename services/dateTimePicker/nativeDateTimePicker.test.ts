import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { createNativeDateTimePicker } from './nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

it.each([
  ['set', 'selected'],
  ['dismissed', 'cancelled'],
])('reports the Android event %s as %s', async (type, status) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  DateTimePickerAndroid.open.mockImplementation(({ value, onChange }) => onChange({ type }, value));

  const result = await createNativeDateTimePicker(true).openDialog({
    mode: 'date',
    value: new Date(),
  });

  expect(result).toMatchObject({ status });
});
