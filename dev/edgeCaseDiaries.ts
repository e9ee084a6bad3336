import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/lib/dates/calendarDate';
import { range } from 'd3-array';

import {
  createGrowthSeries,
  createWeightSeries,
  type WeightSeriesShape,
} from './sampleMeasurements';
import type { DiarySeed } from './seedStorage';

const LONGEST_NAME = 'Wilhelmina Maximiliana Wolfeschlegelmann';

/** Returns one profile per unusual state, each named after its state. */
export function createEdgeCaseDiaries(currentDate: CalendarDate): DiarySeed[] {
  const childBirthDate = addCalendarMonths(currentDate, -170);

  function createAdult(name: string, shape: WeightSeriesShape, ageYears = 45): DiarySeed {
    const birthDate = addCalendarMonths(currentDate, -12 * ageYears - 6);
    return {
      details: { name, kind: 'adult', sex: 'male', birthDate, isDeviceOwner: false },
      units: { weightUnit: 'lb', heightUnit: 'ftin' },
      measurements: createWeightSeries(currentDate, shape),
    };
  }

  function createGoal(
    startWeightKg: number,
    targetWeightKg: number,
    targetDayOffset?: number,
  ): DiarySeed['goal'] {
    const targetDate =
      targetDayOffset === undefined ? null : addCalendarDays(currentDate, targetDayOffset);
    return {
      startWeightKg,
      targetWeightKg,
      targetDate,
      startDate: addCalendarDays(currentDate, -60),
    };
  }

  const dayOffsets = range(60, 0, -2);
  const childDetails = {
    kind: 'child',
    sex: 'male',
    birthDate: childBirthDate,
    isDeviceOwner: false,
  } as const;
  return [
    {
      ...createAdult(LONGEST_NAME, {
        dayOffsets,
        getWeightKg: (offset) => 386.8 + offset / 6,
        heightCm: 243.6,
      }),
      units: { weightUnit: 'st', heightUnit: 'ftin' },
      goal: createGoal(397, 145.9, 700),
    },
    {
      details: {
        name: 'Empty',
        kind: 'adult',
        sex: 'female',
        birthDate: '1980-05-05',
        isDeviceOwner: true,
      },
    },
    {
      ...createAdult('Single', { dayOffsets: [3], getWeightKg: () => 84 }),
      goal: createGoal(84, 78),
    },
    createAdult('Lapsed', { dayOffsets: range(400, 120, -7), getWeightKg: () => 80 }),
    {
      ...createAdult('Flat', { dayOffsets, getWeightKg: () => 75, noiseKg: 0 }),
      goal: createGoal(75, 72, -10),
    },
    createAdult('Frequent', {
      dayOffsets: dayOffsets.flatMap((offset) => [offset, offset, offset]),
      getWeightKg: () => 55,
      noiseKg: 0.7,
    }),
    createAdult('Gaps', {
      dayOffsets: [...range(330, 260, -2), ...range(40, 0, -2)],
      getWeightKg: (offset) => (offset > 100 ? 96 : 84),
    }),
    {
      ...createAdult('Reached', { dayOffsets, getWeightKg: (offset) => 73 + offset / 15 }),
      goal: createGoal(77, 74, 30),
    },
    {
      ...createAdult('Senior', { dayOffsets, getWeightKg: () => 68 }, 85),
      goal: createGoal(68, 68),
    },
    {
      details: { ...childDetails, name: 'Extremes' },
      measurements: createGrowthSeries(childBirthDate, [
        [36, 95, 11.5],
        [72, 115, 15],
        [120, 140, 24],
        [168, 165, 41],
      ]),
    },
    {
      details: { ...childDetails, name: 'Newcomer' },
      measurements: createGrowthSeries(childBirthDate, [[170, 163, 19]]),
    },
  ];
}
