import { NativeModules, Platform } from 'react-native';

import { AppleHealthKitDouble } from '@/test/doubles/appleHealthKit';

import { createNativeHealthStore } from './nativeHealthStore';

const BUNDLE_ID = 'app.stonecrop.diary';
const SCALE_SAMPLE = {
  id: 'scale-1',
  sourceId: 'com.example.scale',
  weightKg: 80.59999847,
  time: new Date('2026-03-16T23:40:00'),
};

function setUpHealthStore(overrides) {
  jest.useFakeTimers({ now: new Date('2027-01-08T07:15:00') });
  jest.replaceProperty(Platform, 'OS', 'ios');
  NativeModules.AppleHealthKit = Object.assign(new AppleHealthKitDouble(BUNDLE_ID), overrides);
  return createNativeHealthStore(BUNDLE_ID);
}

it('is null on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createNativeHealthStore(BUNDLE_ID)).toBeNull();
});

it.each([
  ['authorized', { canRead: false }],
  ['authorized', { canWrite: false, samples: [SCALE_SAMPLE] }],
  [
    'denied',
    {
      canWrite: false,
      canRead: false,
      samples: [SCALE_SAMPLE, { ...SCALE_SAMPLE, sourceId: BUNDLE_ID }],
    },
  ],
  ['unavailable', { isAvailable: false }],
])('reports %s for %j', async (status, overrides) => {
  expect(await setUpHealthStore(overrides).requestAuthorization()).toEqual({ status });
});

it('reads kilograms on the local day', async () => {
  const { samples } = await setUpHealthStore({ samples: [SCALE_SAMPLE] }).readWeights('2026-03-16');

  expect(samples).toEqual([
    { id: 'scale-1', measuredAt: '2026-03-16', weightKg: 80.6, isOwn: false },
  ]);
});

it.each([
  ['2027-01-08', '07:15:00'],
  ['2027-01-02', '12:00:00'],
])('writes kilograms for %s at %s', async (date, time) => {
  await setUpHealthStore().writeWeight(70, date);

  expect(NativeModules.AppleHealthKit.samples).toMatchObject([
    { weightKg: 70, time: new Date(`${date}T${time}`) },
  ]);
});

it('recognizes its own sample', async () => {
  const healthStore = setUpHealthStore();
  await healthStore.writeWeight(70, '2027-01-08');

  expect((await healthStore.readWeights('2027-01-08')).samples).toMatchObject([{ isOwn: true }]);
});

it('reports a refused write', async () => {
  expect(await setUpHealthStore({ canWrite: false }).writeWeight(70, '2027-01-08')).toEqual({
    status: 'failed',
  });
});
