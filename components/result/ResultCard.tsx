import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Headline } from '@/components/ui/Headline';
import { useLocale } from '@/context/servicesContext';
import type { Assessment } from '@/lib/bmi/assessment';
import { getScalePosition } from '@/lib/bmi/scalePosition';
import type { Profile } from '@/lib/diary/types';
import { getAssessmentPart } from '@/lib/format/bmiFormat';

import { BmiScale } from './BmiScale';
import { CategoryChip } from './CategoryChip';

interface ResultCardProps extends PropsWithChildren {
  profile: Profile;
  /** Null while the weight or the height is missing. */
  assessment: Assessment | null;
}

export function ResultCard({ profile, assessment, children }: ResultCardProps): ReactNode {
  const locale = useLocale();
  return (
    <Card>
      <View>
        <Headline
          label={profile.kind === 'adult' ? 'BMI' : 'BMI-for-age'}
          parts={[assessment ? getAssessmentPart(assessment, locale) : { value: '–' }]}
        >
          {assessment && <CategoryChip category={assessment.category} />}
        </Headline>
        <BmiScale kind={profile.kind} position={assessment && getScalePosition(assessment)} />
      </View>
      {children}
    </Card>
  );
}
