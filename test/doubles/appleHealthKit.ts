import { format } from 'date-fns/format';

const KG_PER_POUND = 0.45359237;

function getKgPerUnit(unit) {
  return unit === 'kg' ? 1 : KG_PER_POUND;
}

/** Behaves as the native module of react-native-health 1.19.0 does. Its methods are on the prototype. */
export class AppleHealthKitDouble {
  isAvailable = true;
  canRead = true;
  canWrite = true;
  samples = [];

  constructor(bundleId) {
    this.bundleId = bundleId;
  }

  /** Succeeds after a denial too. */
  initHealthKit(_options, callback) {
    callback(this.isAvailable ? null : { message: 'HealthKit data is not available' }, true);
  }

  /** Both arrays hold the write status. */
  getAuthStatus({ permissions }, callback) {
    const getStatuses = (names) =>
      names.filter((name) => name === 'Weight').map(() => (this.canWrite ? 2 : 1));
    callback(null, {
      permissions: { read: getStatuses(permissions.read), write: getStatuses(permissions.write) },
    });
  }

  getWeightSamples({ unit, startDate, ascending }, callback) {
    const samples = this.samples
      .filter(
        ({ time, sourceId }) =>
          time >= new Date(startDate) &&
          time <= new Date() &&
          (this.canRead || sourceId === this.bundleId),
      )
      .sort((first, second) => (first.time - second.time) * (ascending ? 1 : -1))
      .map(({ id, sourceId, weightKg, time }) => ({
        id,
        sourceId,
        value: weightKg / getKgPerUnit(unit),
        startDate: format(time, "yyyy-MM-dd'T'HH:mm:ss.SSSxx"),
      }));
    callback(null, samples);
  }

  /** Returns the weight, not an id. */
  saveWeight({ unit, value, startDate = Date.now() }, callback) {
    if (!this.canWrite) return callback({ message: 'Not authorized' });
    this.samples.push({
      id: `uuid-${this.samples.length}`,
      sourceId: this.bundleId,
      weightKg: value * getKgPerUnit(unit),
      time: new Date(startDate),
    });
    return callback(null, value);
  }
}
