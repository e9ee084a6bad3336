/** A closed interval: both ends are included. */
export interface Range<Value = number> {
  min: Value;
  max: Value;
}

export function isInRange<Value extends number | string>(
  value: Value,
  range: Range<Value>,
): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange<Value extends number | string>(
  value: Value,
  range: Range<Value>,
): Value {
  if (value < range.min) return range.min;
  return value > range.max ? range.max : value;
}
