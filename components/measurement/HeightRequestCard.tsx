import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import type { Profile } from '@/lib/diary/types';
import type { HeightUnit } from '@/lib/units/units';

import { HeightField } from './HeightField';
import {
  useMeasurementField,
  type MeasurementField,
  type MeasurementFieldValue,
} from './useMeasurementField';

export function useHeightRequest(unit: HeightUnit): MeasurementField {
  const { control } = useForm<{ height: MeasurementFieldValue }>({
    defaultValues: { height: null },
  });
  return useMeasurementField({ control, name: 'height', unit, prefillMetricValue: null });
}

interface HeightRequestCardProps {
  profile: Profile;
  field: MeasurementField;
  reason: string;
}

/** Asks for the height of a profile that has none, before weights are imported into it. */
export function HeightRequestCard({ profile, field, reason }: HeightRequestCardProps): ReactNode {
  return (
    <Card>
      <InfoRow icon="resize-outline" title={`How tall is ${profile.name}?`} description={reason} />
      <HeightField profile={profile} field={field} />
    </Card>
  );
}
