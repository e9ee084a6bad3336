import { addCalendarDays } from '@/lib/dates/calendarDate';

import { createMeasurement, CURRENT_DATE } from './testData';

/** Returns one measurement per weight, `intervalDays` apart and ending on `endDate`. */
export function createSeries(weightsKg, intervalDays = 1, endDate = CURRENT_DATE) {
  return weightsKg.map((weightKg, index) =>
    createMeasurement(
      addCalendarDays(endDate, (index + 1 - weightsKg.length) * intervalDays),
      weightKg,
    ),
  );
}

/** Returns a series that changes by `weeklyRateKg` a week and ends at 80 kg today. */
export function createLinearSeries(entryCount, intervalDays, weeklyRateKg) {
  const weightsKg = Array.from(
    { length: entryCount },
    (_value, index) => 80 + ((index + 1 - entryCount) * intervalDays * weeklyRateKg) / 7,
  );
  return createSeries(weightsKg, intervalDays);
}
