import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextTile } from '@/components/ui/TextTile';
import { TileRow, ValueTile } from '@/components/ui/ValueTile';
import { useLocale } from '@/context/servicesContext';
import type { ChildAssessment } from '@/lib/bmi/assessment';
import { BMI_UNIT, formatBmi, formatPercentile } from '@/lib/format/bmiFormat';
import { formatNumber } from '@/lib/format/numberFormat';

interface ChildResultDetailsProps {
  assessment: ChildAssessment;
  ageYears: number;
}

export function ChildResultDetails({ assessment, ageYears }: ChildResultDetailsProps): ReactNode {
  const locale = useLocale();
  const { bmi, ageMonths, category, percentOfP95, extendedPercentile } = assessment;
  return (
    <View className="gap-2">
      <TileRow>
        <ValueTile label="BMI" parts={[{ value: formatBmi(bmi, locale), unit: BMI_UNIT }]} />
        <ValueTile
          label={`Age · ${ageYears} years`}
          parts={[{ value: formatNumber(ageMonths, 1, locale), unit: 'months' }]}
        />
      </TileRow>
      {category === 'obesity' && (
        <TextTile
          label="A clinic may quote"
          text={`${formatNumber(percentOfP95, 0, locale)}% of the 95th percentile`}
          note={`CDC 2022 extended percentile: ${formatPercentile(extendedPercentile, locale)}`}
        />
      )}
    </View>
  );
}
