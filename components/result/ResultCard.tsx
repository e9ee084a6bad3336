import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Headline } from '@/components/ui/Headline';
import { TextTile } from '@/components/ui/TextTile';
import { useLocale } from '@/context/servicesContext';
import type { Assessment } from '@/lib/bmi/assessment';
import { getScalePosition } from '@/lib/bmi/scalePosition';
import { getAgeYears } from '@/lib/dates/age';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { isFormerChild } from '@/lib/diary/profileRules';
import type { Profile } from '@/lib/diary/types';
import { getAssessmentPart } from '@/lib/format/bmiFormat';

import { BmiScale } from './BmiScale';
import { CategoryChip } from './CategoryChip';
import { ChildResultDetails } from './ChildResultDetails';
import { HealthyRangeTile } from './HealthyRangeTile';

interface ResultCardProps {
  profile: Profile;
  measuredAt: CalendarDate;
  heightCm: number | null;
  /** Null while the weight or the height is missing. */
  assessment: Assessment | null;
}

function ResultDetails({ profile, measuredAt, heightCm, assessment }: ResultCardProps): ReactNode {
  if (assessment?.kind === 'child') {
    return (
      <ChildResultDetails
        assessment={assessment}
        ageYears={getAgeYears(profile.birthDate, measuredAt)}
      />
    );
  }
  if (profile.kind === 'adult' && heightCm !== null)
    return <HealthyRangeTile heightCm={heightCm} units={profile} />;
  const instruction = isFormerChild(profile, measuredAt)
    ? 'Choose a date before age 20'
    : 'Enter weight and height';
  return <TextTile label="To see the result" text={instruction} />;
}

export function ResultCard(props: ResultCardProps): ReactNode {
  const { profile, assessment } = props;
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
      <ResultDetails {...props} />
    </Card>
  );
}
