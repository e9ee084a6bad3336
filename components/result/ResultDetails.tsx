import type { ReactNode } from 'react';

import { TextTile } from '@/components/ui/TextTile';
import type { Assessment } from '@/lib/bmi/assessment';
import { getAgeYears } from '@/lib/dates/age';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { isFormerChild } from '@/lib/diary/profileRules';
import type { Profile } from '@/lib/diary/types';

import { ChildResultDetails } from './ChildResultDetails';
import { HealthyRangeTile } from './HealthyRangeTile';

interface ResultDetailsProps {
  profile: Profile;
  measuredAt: CalendarDate;
  heightCm: number | null;
  /** Null while the weight or the height is missing. */
  assessment: Assessment | null;
}

export function ResultDetails({
  profile,
  measuredAt,
  heightCm,
  assessment,
}: ResultDetailsProps): ReactNode {
  if (assessment?.kind === 'child') {
    return (
      <ChildResultDetails
        assessment={assessment}
        ageYears={getAgeYears(profile.birthDate, measuredAt)}
      />
    );
  }
  if (profile.kind === 'adult' && heightCm !== null) {
    return <HealthyRangeTile heightCm={heightCm} units={profile} />;
  }
  const instruction = isFormerChild(profile, measuredAt)
    ? 'Choose a date before age 20'
    : 'Enter weight and height';
  return <TextTile label="To see the result" text={instruction} />;
}
