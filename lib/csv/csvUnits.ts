import { INCHES_PER_FOOT, POUNDS_PER_STONE, UNIT_DEFINITIONS, type Unit } from '@/lib/units/units';

export type Dimension = 'weight' | 'height';
export type CsvUnit = 'kg' | 'g' | 'oz' | 'lb' | 'st' | 'cm' | 'm' | 'in' | 'ft';

interface CsvUnitDefinition {
  appUnit: Unit;
  /** The number of base units of `appUnit` in one of this unit. */
  baseCount: number;
  /** The unit of the second number in "12 st 11" or "5 ft 9". */
  minorUnit?: CsvUnit;
  spellings: string[];
}

export const CSV_UNITS: Record<CsvUnit, CsvUnitDefinition> = {
  kg: {
    appUnit: 'kg',
    baseCount: 1,
    spellings: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms', 'кг'],
  },
  g: { appUnit: 'kg', baseCount: 0.001, spellings: ['g', 'gram', 'grams'] },
  oz: { appUnit: 'lb', baseCount: 1 / 16, spellings: ['oz', 'ounce', 'ounces'] },
  lb: { appUnit: 'lb', baseCount: 1, minorUnit: 'oz', spellings: ['lb', 'lbs', 'pound', 'pounds'] },
  st: {
    appUnit: 'st',
    baseCount: POUNDS_PER_STONE,
    minorUnit: 'lb',
    spellings: ['st', 'stone', 'stones'],
  },
  cm: { appUnit: 'cm', baseCount: 1, spellings: ['cm', 'cms', 'centimeters', 'centimetres'] },
  m: { appUnit: 'cm', baseCount: 100, spellings: ['m', 'meters', 'metres'] },
  in: {
    appUnit: 'ftin',
    baseCount: 1,
    spellings: ['in', 'ins', 'inch', 'inches', '"', "''", '”', '′′'],
  },
  ft: {
    appUnit: 'ftin',
    baseCount: INCHES_PER_FOOT,
    minorUnit: 'in',
    spellings: ['ft', 'foot', 'feet', "'", '’', '′'],
  },
};

const UNITS_BY_SPELLING = new Map(
  Object.entries(CSV_UNITS).flatMap(([unit, { spellings }]) =>
    spellings.map((spelling) => [spelling, unit as CsvUnit] as const),
  ),
);

export function findCsvUnit(spelling: string): CsvUnit | undefined {
  return UNITS_BY_SPELLING.get(spelling.toLowerCase());
}

export function getDimension(unit: CsvUnit): Dimension {
  return UNIT_DEFINITIONS[CSV_UNITS[unit].appUnit].dimension;
}
