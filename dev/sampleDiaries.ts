import {
  addCalendarDays,
  addCalendarMonths,
  getCalendarDate,
  type CalendarDate,
} from '@/lib/dates/calendarDate';
import type { ProfileDetails } from '@/lib/diary/types';
import type { UnitPreferences } from '@/lib/units/units';
import { range } from 'd3-array';

import { createEdgeCaseDiaries } from './edgeCaseDiaries';
import { createGrowthSeries, createLongSeries, createWeightSeries } from './sampleMeasurements';
import type { DiarySeed } from './seedStorage';

export const SAMPLE_NAMES = [
  'family',
  'turned-20',
  'one-year',
  'ten-years',
  'ten-a-day',
  'edge-cases',
] as const;

const METRIC_UNITS: UnitPreferences = { weightUnit: 'kg', heightUnit: 'cm' };
const OWNER: ProfileDetails = {
  name: 'Sam',
  kind: 'adult',
  sex: 'female',
  birthDate: '1989-03-14',
  isDeviceOwner: true,
};

function createFamily(currentDate: CalendarDate): DiarySeed[] {
  const olderBirthDate = addCalendarDays(addCalendarMonths(currentDate, -96), -2);
  const youngerBirthDate = addCalendarMonths(currentDate, -40);
  return [
    {
      details: OWNER,
      units: METRIC_UNITS,
      measurements: createWeightSeries(currentDate, {
        dayOffsets: range(150, 0, -1).filter(
          (dayOffset) => dayOffset % 7 < 3 || dayOffset % 5 === 0,
        ),
        getWeightKg: (dayOffset) =>
          69.9 + 0.04 * Math.min(dayOffset, 100) + 0.25 * Math.sin(dayOffset / 9),
        noiseKg: 0.25,
      }),
      goal: {
        targetWeightKg: 68,
        targetDate: addCalendarDays(currentDate, 82),
        startWeightKg: 73.6,
        startDate: addCalendarDays(currentDate, -90),
      },
    },
    {
      details: {
        name: 'Maya',
        kind: 'child',
        sex: 'female',
        birthDate: olderBirthDate,
        isDeviceOwner: false,
      },
      units: METRIC_UNITS,
      measurements: createGrowthSeries(olderBirthDate, [
        [44, 99, 15.7],
        [52, 104, 15.5],
        [61, 109, 15.1],
        [73, 116, 15.4],
        [84, 122, 15.5],
        [90, 125, 15.9],
        [96, 128, 16],
      ]),
    },
    {
      details: {
        name: 'Theo',
        kind: 'child',
        sex: 'male',
        birthDate: youngerBirthDate,
        isDeviceOwner: false,
      },
      units: { weightUnit: 'lb', heightUnit: 'ftin' },
      measurements: createGrowthSeries(youngerBirthDate, [
        [24, 87, 18],
        [30, 92, 18.3],
        [37, 97, 18.9],
      ]),
    },
  ];
}

function createFormerChild(currentDate: CalendarDate): DiarySeed[] {
  const birthDate = addCalendarDays(addCalendarMonths(currentDate, -240), -10);
  return [
    {
      details: { name: 'Alex', kind: 'child', sex: 'male', birthDate, isDeviceOwner: false },
      measurements: createGrowthSeries(birthDate, [
        [180, 169, 19.9],
        [204, 175, 21],
        [228, 177, 22.1],
        [239, 177, 22.6],
      ]),
    },
  ];
}

function createLongDiaries(currentDate: CalendarDate, entryCount: number): DiarySeed[] {
  const [, ...children] = createFamily(currentDate);
  return [{ details: OWNER, measurements: createLongSeries(currentDate, entryCount) }, ...children];
}

const SAMPLE_FACTORIES = {
  family: createFamily,
  'turned-20': createFormerChild,
  'one-year': (currentDate: CalendarDate) => createLongDiaries(currentDate, 365),
  'ten-years': (currentDate: CalendarDate) => createLongDiaries(currentDate, 3650),
  'ten-a-day': (currentDate: CalendarDate) => createLongDiaries(currentDate, 36_500),
  'edge-cases': createEdgeCaseDiaries,
};

export function createSampleDiaries(
  name: (typeof SAMPLE_NAMES)[number],
  currentTime: Date,
): DiarySeed[] {
  return SAMPLE_FACTORIES[name](getCalendarDate(currentTime));
}
