import fc from 'fast-check';

import { SEEDED_RUNS } from '@/test/support/testData';

import {
  convertMeasurementInput,
  createMeasurementInput,
  parseMeasurementInput,
  stepMeasurementInput,
} from './measurementInput';
import { WEIGHT_UNITS } from './units';

function createTypedInput(unit, majorText, baseText) {
  return { unit, majorText, baseText, exactMetricValue: null };
}

it.each([
  ['kg', '', '93,5', 93.5],
  ['kg', '', ' 93. ', 93],
  ['kg', '', '2', 2],
  ['kg', '', '400', 400],
  ['lb', '', '233', 105.687],
  ['st', '11', '', 69.853],
  ['st', '11', '13.9', 76.158],
  ['ftin', '5', '9', 175.26],
  ['ftin', '6', '', 182.88],
])('reads %s "%s" "%s" as %f', (unit, majorText, baseText, metricValue) => {
  expect(parseMeasurementInput(createTypedInput(unit, majorText, baseText))).toEqual({
    status: 'valid',
    metricValue,
  });
});

it.each([
  ['kg', '', '', 'empty'],
  ['kg', '', '1e2', 'notANumber'],
  ['kg', '', '-70', 'notANumber'],
  ['kg', '', '7.0.1', 'notANumber'],
  ['kg', '', '400.1', 'outOfRange'],
  ['lb', '', '4.4', 'outOfRange'],
  ['cm', '', '49.9', 'outOfRange'],
  ['ftin', '8', '3', 'outOfRange'],
  ['ftin', '5.9', '', 'fractionalMajor'],
  ['ftin', '5', '12', 'baseOverflow'],
  ['st', '9', '14', 'baseOverflow'],
])('refuses %s "%s" "%s" as %s', (unit, majorText, baseText, status) => {
  expect(parseMeasurementInput(createTypedInput(unit, majorText, baseText))).toEqual({ status });
});

it('reads any weight typed in pounds back as the same text', () => {
  const property = fc.property(fc.integer({ min: 45, max: 8818 }), (tenthCount) => {
    const text = (tenthCount / 10).toFixed(1);

    const { metricValue } = parseMeasurementInput(createTypedInput('lb', '', text));

    expect(createMeasurementInput(metricValue, 'lb', '.').baseText).toBe(text);
  });
  fc.assert(property, SEEDED_RUNS);
});

it('keeps the value through any sequence of unit changes', () => {
  const property = fc.property(
    fc.integer({ min: 2000, max: 400_000 }),
    fc.array(fc.constantFrom(...WEIGHT_UNITS)),
    (gramCount, units) => {
      const typedInput = createTypedInput('kg', '', String(gramCount / 1000));

      const converted = units.reduce(
        (input, unit) => convertMeasurementInput(input, unit, ','),
        typedInput,
      );

      expect(parseMeasurementInput(converted).metricValue).toBe(gramCount / 1000);
    },
  );
  fc.assert(property, SEEDED_RUNS);
});

it('keeps invalid text as typed when the unit changes', () => {
  expect(convertMeasurementInput(createTypedInput('kg', '', '7x'), 'lb', '.').baseText).toBe('7x');
});

it('carries a step of 0.1 lb into the next stone', () => {
  const stepped = stepMeasurementInput(createTypedInput('st', '10', '13.9'), 1, '.');

  expect(stepped).toMatchObject({ majorText: '11', baseText: '0' });
});

it('does not step across a limit', () => {
  expect(stepMeasurementInput(createTypedInput('kg', '', '2'), -1, '.').baseText).toBe('2');
});

it('keeps an invalid compound value invalid in a simple unit', () => {
  const converted = convertMeasurementInput(createTypedInput('st', '11', '14'), 'kg', '.');

  expect(parseMeasurementInput(converted)).toEqual({ status: 'notANumber' });
});
