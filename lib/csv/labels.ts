import { COLUMN_NAMES, type ColumnRole } from './columnNames';
import { CSV_UNITS, findCsvUnit, getDimension, type CsvUnit, type Dimension } from './csvUnits';

/** A header or metric name. "Weight (lbs)", "weight_lb" and "WeightPounds" give the same label. */
export interface Label {
  name: string;
  units: CsvUnit[];
}

const CAMEL_CASE_PATTERN = /([a-z]{2})([A-Z])/g;
const SEPARATOR_PATTERN = /[\s_\-()[\]{}（）#:;,./\\*+&="']+/;

export function parseLabel(text: string): Label {
  const words = text
    .replace('+/-', ' change ')
    .replace(CAMEL_CASE_PATTERN, '$1 $2')
    .toLowerCase()
    .split(SEPARATOR_PATTERN)
    .filter(Boolean)
    // Before another word, "in" is the preposition of "Weight in kg".
    .filter((word, index, allWords) => word !== 'in' || index === allWords.length - 1);
  return {
    name: words.filter((word) => !findCsvUnit(word)).join(' '),
    units: words.flatMap((word) => findCsvUnit(word) ?? []),
  };
}

export function hasRole(label: Label, role: ColumnRole): boolean {
  return COLUMN_NAMES[role].includes(label.name);
}

/** Returns the one unit that `label` states. "st/lb" is stones, whereas "kg/lb" states nothing. */
export function getLabelUnit(label: Label, dimension: Dimension): CsvUnit | undefined {
  const [unit, ...otherUnits] = label.units.filter(
    (candidate) => getDimension(candidate) === dimension,
  );
  return unit && otherUnits.every((other) => other === unit || other === CSV_UNITS[unit].minorUnit)
    ? unit
    : undefined;
}

/** Returns true for "Weight", "Weight (kg)" and a bare unit such as "lbs"; likewise for heights. */
export function isMeasurementLabel(label: Label, dimension: Dimension): boolean {
  return (
    hasRole(label, dimension) || (label.name === '' && getLabelUnit(label, dimension) !== undefined)
  );
}
