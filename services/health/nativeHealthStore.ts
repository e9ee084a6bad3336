import { startOfDay } from 'date-fns/startOfDay';
import { NativeModules, Platform } from 'react-native';

import { getCalendarDate, getLocalNoon, type CalendarDate } from '@/lib/dates/calendarDate';
import { MIN_BIRTH_DATE } from '@/lib/diary/profileRules';
import { convertToMetric } from '@/lib/units/units';

import type { HealthSample, HealthStore } from './healthStore';

const WEIGHT_PERMISSIONS = { permissions: { read: ['Weight'], write: ['Weight'] } };
const SHARING_AUTHORIZED = 2;

type Callback<Result> = (error: { message: string } | null, result: Result) => void;
type NativeMethod<Options, Result> = (options: Options, callback: Callback<Result>) => void;

interface NativeSample {
  id: string;
  sourceId: string;
  value: number;
  /** In the device's time zone, so the first ten characters are the local day. */
  startDate: string;
}

/** The unit must be given, because the module's default is pounds. */
interface AppleHealthKitModule {
  initHealthKit: NativeMethod<typeof WEIGHT_PERMISSIONS, unknown>;
  getAuthStatus: NativeMethod<typeof WEIGHT_PERMISSIONS, { permissions: { write: number[] } }>;
  getWeightSamples: NativeMethod<
    { unit: 'kg'; startDate: string; ascending: true },
    NativeSample[]
  >;
  saveWeight: NativeMethod<{ unit: 'kg'; startDate: string; value: number }, unknown>;
}

/** Under the New Architecture the export of react-native-health has no methods, so its module is called. */
function callHealthKit<Result>(
  invokeMethod: (healthKit: AppleHealthKitModule, callback: Callback<Result>) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    invokeMethod(NativeModules.AppleHealthKit as AppleHealthKitModule, (error, result) => {
      if (error) reject(new Error(error.message));
      else resolve(result);
    });
  });
}

/** Returns null on Android. `bundleId` identifies the samples that this app wrote. */
export function createNativeHealthStore(bundleId: string | undefined): HealthStore | null {
  if (Platform.OS !== 'ios') return null;

  async function querySamples(since: CalendarDate): Promise<HealthSample[]> {
    const startDate = startOfDay(getLocalNoon(since)).toISOString();
    const samples = await callHealthKit<NativeSample[]>((healthKit, callback) =>
      healthKit.getWeightSamples({ unit: 'kg', startDate, ascending: true }, callback),
    );
    return samples.map((sample) => ({
      id: sample.id,
      measuredAt: sample.startDate.slice(0, 10),
      weightKg: convertToMetric(sample.value, 'kg'),
      isOwn: sample.sourceId === bundleId,
    }));
  }

  /** `initHealthKit` also succeeds after a denial, and only another app's sample proves read access. */
  async function requestAccess(): Promise<boolean> {
    await callHealthKit((healthKit, callback) =>
      healthKit.initHealthKit(WEIGHT_PERMISSIONS, callback),
    );
    const { permissions } = await callHealthKit<{ permissions: { write: number[] } }>(
      (healthKit, callback) => healthKit.getAuthStatus(WEIGHT_PERMISSIONS, callback),
    );
    return (
      permissions.write[0] === SHARING_AUTHORIZED ||
      (await querySamples(MIN_BIRTH_DATE)).some((sample) => !sample.isOwn)
    );
  }

  function saveSample(weightKg: number, date: CalendarDate): Promise<unknown> {
    const currentTime = new Date();
    const startDate = (
      date === getCalendarDate(currentTime) ? currentTime : getLocalNoon(date)
    ).toISOString();
    return callHealthKit((healthKit, callback) =>
      healthKit.saveWeight({ unit: 'kg', startDate, value: weightKg }, callback),
    );
  }

  return {
    requestAuthorization: () =>
      requestAccess().then(
        (hasAccess) => ({ status: hasAccess ? 'authorized' : 'denied' }),
        () => ({ status: 'unavailable' }),
      ),
    readWeights: (since) =>
      querySamples(since).then(
        (samples) => ({ status: 'read', samples }),
        () => ({ status: 'failed' }),
      ),
    writeWeight: (weightKg, date) =>
      saveSample(weightKg, date).then(
        () => ({ status: 'written' }),
        () => ({ status: 'failed' }),
      ),
  };
}
