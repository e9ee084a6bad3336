import { getDateOrder, getDefaultUnits } from './locale';

it.each([
  ['US', 'us', 'lb', 'ftin'],
  ['US', null, 'lb', 'ftin'],
  ['GB', 'uk', 'st', 'ftin'],
  ['GB', 'metric', 'st', 'ftin'],
  ['DE', 'metric', 'kg', 'cm'],
  [null, null, 'kg', 'cm'],
])(
  'defaults region %s with system %s to %s and %s',
  (regionCode, measurementSystem, weightUnit, heightUnit) => {
    expect(getDefaultUnits({ regionCode, measurementSystem })).toEqual({ weightUnit, heightUnit });
  },
);

it.each([
  ['en-US', 'mdy'],
  ['en-GB', 'dmy'],
  ['ja-JP', 'ymd'],
  ['ar-EG', 'dmy'],
])('reads the date order of %s as %s', (languageTag, expected) => {
  expect(getDateOrder(languageTag)).toBe(expected);
});
