import { calculateWeightAtBmi } from '@/lib/bmi/bmi';
import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Measurement } from '@/lib/diary/types';
import { roundHalfUp } from '@/lib/math/rounding';
import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

export interface WeightSeriesShape {
  /** Days before the current date, in descending order. */
  dayOffsets: number[];
  getWeightKg: (dayOffset: number) => number;
  noiseKg?: number;
  heightCm?: number;
}

/** Returns the same noise on every call, so that screenshots and benchmarks are repeatable. */
export function createWeightSeries(
  currentDate: CalendarDate,
  { dayOffsets, getWeightKg, noiseKg = 0.35, heightCm = 175.26 }: WeightSeriesShape,
): Measurement[] {
  const getNoiseKg = randomNormal.source(randomLcg(0.42))(0, noiseKg);
  return dayOffsets.map((dayOffset) => ({
    measuredAt: addCalendarDays(currentDate, -dayOffset),
    weightKg: roundHalfUp(getWeightKg(dayOffset) + getNoiseKg(), 1),
    heightCm,
  }));
}

export function createGrowthSeries(
  birthDate: CalendarDate,
  checkups: [ageMonths: number, heightCm: number, bmi: number][],
): Measurement[] {
  return checkups.map(([ageMonths, heightCm, bmi]) => ({
    measuredAt: addCalendarMonths(birthDate, ageMonths),
    weightKg: roundHalfUp(calculateWeightAtBmi(bmi, heightCm), 1),
    heightCm,
  }));
}

/** Returns one entry a day for up to ten years, and several a day beyond that. None is a duplicate. */
export function createLongSeries(currentDate: CalendarDate, entryCount: number): Measurement[] {
  const entriesPerDay = Math.min(Math.ceil(entryCount / 3650), 10);
  return createWeightSeries(currentDate, {
    dayOffsets: range(entryCount, 0, -1).map((ordinal) => Math.ceil(ordinal / entriesPerDay)),
    getWeightKg: (dayOffset) =>
      72 + dayOffset / 500 + 3 * Math.sin(dayOffset / 260) + Math.sin(dayOffset / 58),
  }).map((measurement, index) => ({
    ...measurement,
    weightKg: roundHalfUp(measurement.weightKg + (index % entriesPerDay) / 100, 2),
  }));
}
