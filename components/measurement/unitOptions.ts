import type { Option } from '@/components/ui/SegmentedControl';
import type { HeightUnit, WeightUnit } from '@/lib/units/units';

export const WEIGHT_UNIT_OPTIONS: Option<WeightUnit>[] = [
  { value: 'kg', label: 'kg', accessibilityLabel: 'Kilograms' },
  { value: 'lb', label: 'lb', accessibilityLabel: 'Pounds' },
  { value: 'st', label: 'st', accessibilityLabel: 'Stones and pounds' },
];

export const HEIGHT_UNIT_OPTIONS: Option<HeightUnit>[] = [
  { value: 'cm', label: 'cm', accessibilityLabel: 'Centimeters' },
  { value: 'ftin', label: 'ft + in', accessibilityLabel: 'Feet and inches' },
];
