import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { useFontScale } from '@/components/ui/windowHooks';
import { useStores } from '@/context/storesContext';
import type { Profile } from '@/lib/diary/types';

import { getFieldBorderClass, MeasurementInputs } from './MeasurementInputs';
import { HEIGHT_UNIT_OPTIONS } from './unitOptions';
import { UnitToggle } from './UnitToggle';
import type { MeasurementField } from './useMeasurementField';

const TILE_HEIGHT = 58;
const MIN_TILE_WIDTH = 112;

interface HeightFieldProps {
  /** Remembers the unit toggle. */
  profile: Profile;
  field: MeasurementField;
  hint?: string;
}

export function HeightField({ profile, field, hint }: HeightFieldProps): ReactNode {
  const { diaryStore } = useStores();
  const fontScale = useFontScale();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View
          style={{ minHeight: TILE_HEIGHT * fontScale, flexBasis: MIN_TILE_WIDTH * fontScale }}
          className={`grow flex-row rounded-2xl border-2 bg-surfaceVariant ${getFieldBorderClass(field)}`}
        >
          <AppText variant="caption" color="muted" className="absolute left-3 top-1.5">
            Height
          </AppText>
          <MeasurementInputs label="Height" field={field} />
        </View>

        <UnitToggle
          label="Height unit"
          options={HEIGHT_UNIT_OPTIONS}
          value={profile.heightUnit}
          onChange={(heightUnit) => void diaryStore.setProfileUnits(profile.id, { heightUnit })}
        />
      </View>
      {hint && (
        <AppText variant="small" color="muted" className="px-1.5">
          {hint}
        </AppText>
      )}
      <FieldError message={field.errorMessage} />
    </View>
  );
}
