import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TileRow, ValueTile } from '@/components/ui/ValueTile';
import { useLocale } from '@/context/servicesContext';
import { useCurrentDate } from '@/context/storesContext';
import type { Entry, Goal } from '@/lib/diary/types';
import { formatShortDate } from '@/lib/format/dateFormat';
import { getMeasurementParts } from '@/lib/format/measurementFormat';
import { formatNumber } from '@/lib/format/numberFormat';
import type { GoalProgress } from '@/lib/goals/goalProgress';
import { UNIT_DEFINITIONS, type WeightUnit } from '@/lib/units/units';

import { ProgressRing } from './ProgressRing';
import { TargetBmiTile } from './TargetBmiTile';

interface GoalCardProps {
  goal: Goal;
  progress: GoalProgress;
  latestEntry: Entry;
  unit: WeightUnit;
}

export function GoalCard({ goal, progress, latestEntry, unit }: GoalCardProps): ReactNode {
  const locale = useLocale();
  const currentDate = useCurrentDate();
  const isReached = progress.status === 'reached';
  const remainingText = formatNumber(progress.remainingDisplayValue, 1, locale);
  const captionText = `${UNIT_DEFINITIONS[unit].baseSymbol} ${progress.status === 'inProgress' ? 'to go' : 'from target'}`;
  return (
    <Card>
      <ProgressRing
        label={isReached ? 'Reached' : `${remainingText} ${captionText}`}
        completedFraction={progress.completedFraction}
      >
        {isReached ? (
          <Icon name="checkmark" size={56} color="accentText" />
        ) : (
          <AppText variant="display" allowFontScaling={false}>
            {remainingText}
          </AppText>
        )}
        <AppText color="secondary" maxFontSizeMultiplier={1.3}>
          {isReached ? 'Reached' : captionText}
        </AppText>
      </ProgressRing>
      <View className="gap-2">
        <TileRow>
          <ValueTile
            label="Latest"
            parts={getMeasurementParts(latestEntry.weightKg, unit, locale)}
          />
          <ValueTile
            label="Target"
            parts={getMeasurementParts(goal.targetWeightKg, unit, locale)}
          />
        </TileRow>
        <TileRow>
          <TargetBmiTile targetWeightKg={goal.targetWeightKg} heightCm={latestEntry.heightCm} />
          <ValueTile
            label="Target date"
            parts={[
              {
                value: goal.targetDate
                  ? formatShortDate(goal.targetDate, currentDate, locale)
                  : 'None',
              },
            ]}
          />
        </TileRow>
      </View>
      <Button label="Edit goal" variant="secondary" onPress={() => router.navigate('/goal')} />
    </Card>
  );
}
