import { calculateHealthyRangeKg } from '@/lib/bmi/adultBmi';
import { WEIGHT_LIMITS_KG } from '@/lib/units/limits';
import { GERMAN_LOCALE, METRIC_LOCALE } from '@/test/support/testData';

import {
  formatMeasurement,
  formatMeasurementChange,
  formatMeasurementRange,
} from './measurementFormat';

it.each([
  [63.49, 'st', '10 st 0 lb'],
  [182.8, 'ftin', '6 ft 0 in'],
  [70, 'st', '11 st 0.3 lb'],
  [105.687, 'lb', '233.0 lb'],
  [70, 'kg', '70.0 kg'],
  [170, 'cm', '170 cm'],
])('formats %f in %s as %s', (metricValue, unit, expected) => {
  expect(formatMeasurement(metricValue, unit, METRIC_LOCALE)).toBe(expected);
});

it('uses the decimal separator of the device', () => {
  expect(formatMeasurement(93.5, 'kg', GERMAN_LOCALE)).toBe('93,5 kg');
});

it.each([
  [calculateHealthyRangeKg(175.26), 'st', '8 st 13.3 lb – 12 st 0.6 lb'],
  [WEIGHT_LIMITS_KG, 'lb', '4.5 lb – 881.8 lb'],
])('rounds the range %j inwards in %s', (range, unit, expected) => {
  expect(formatMeasurementRange(range, unit, METRIC_LOCALE)).toBe(expected);
});

it.each([
  [70.06, 70.04, 'kg', '+0.1 kg'],
  [70.05, 70.14, 'kg', '0.0 kg'],
  [63.503, 70.307, 'st', '−15.0 lb'],
])('subtracts the displayed values of %f and %f in %s', (weightKg, previousKg, unit, expected) => {
  expect(formatMeasurementChange(weightKg, previousKg, unit, METRIC_LOCALE)).toBe(expected);
});
