import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { SegmentedControl, type ChoiceControlProps } from '@/components/ui/SegmentedControl';
import { useFontScale } from '@/components/ui/windowHooks';
import type { Unit } from '@/lib/units/units';

const TOGGLE_WIDTH = 142;

/** The width is explicit because Yoga, unlike CSS, gives a row of growing children the whole line. */
export function UnitToggle<Value extends Unit>(props: ChoiceControlProps<Value>): ReactNode {
  function changeUnit(unit: Value): void {
    Keyboard.dismiss();
    props.onChange(unit);
  }

  return (
    <View style={{ width: TOGGLE_WIDTH * useFontScale() }}>
      <SegmentedControl {...props} onChange={changeUnit} />
    </View>
  );
}
