export const CURRENT_DATE = '2027-01-08';

export const METRIC_LOCALE = {
  regionCode: 'IE',
  measurementSystem: 'metric',
  decimalSeparator: '.',
  groupSeparator: ',',
  dateOrder: 'dmy',
  uses24HourClock: true,
};

export const US_LOCALE = {
  ...METRIC_LOCALE,
  regionCode: 'US',
  measurementSystem: 'us',
  dateOrder: 'mdy',
  uses24HourClock: false,
};

export const GERMAN_LOCALE = {
  ...METRIC_LOCALE,
  regionCode: 'DE',
  decimalSeparator: ',',
  groupSeparator: '.',
};

/** Aged 37 on CURRENT_DATE. */
export const ADULT = {
  name: 'Sam',
  kind: 'adult',
  sex: 'female',
  birthDate: '1989-03-14',
  isDeviceOwner: true,
};

/** Aged exactly 8 years (2,922 days) on CURRENT_DATE. */
export const CHILD = {
  name: 'Maya',
  kind: 'child',
  sex: 'female',
  birthDate: '2019-01-08',
  isDeviceOwner: false,
};

/** Turned 20 on 2026-12-01. */
export const FORMER_CHILD = { ...CHILD, name: 'Alex', birthDate: '2006-12-01' };

/** fast-check parameters that make a property test repeatable. */
export const SEEDED_RUNS = { seed: 20270108, numRuns: 200 };

export function createMeasurement(measuredAt, weightKg, heightCm = 170) {
  return { measuredAt, weightKg, heightCm };
}
