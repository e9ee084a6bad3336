import type { ComponentType } from 'react';

import type { Range } from '@/lib/math/range';
import type { ColorScheme } from '@/lib/theme/colors';

export interface DateTimeRequest {
  /** `date` suits recent days; `distantDate` uses wheels, which reach a far year quickly. */
  mode: 'date' | 'distantDate' | 'time';
  value: Date;
  /** Both ends are required together: on Android a maximum alone blocks dates before 1970. */
  range?: Range<Date>;
}

export interface InlinePickerProps extends DateTimeRequest {
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
}

export type DialogResult = { status: 'selected'; value: Date } | { status: 'cancelled' };

/** iOS supplies a view that the app presents in a sheet; Android presents its own dialog. */
export type DateTimePicker =
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> }
  | { presentation: 'dialog'; openDialog: (request: DateTimeRequest) => Promise<DialogResult> };
