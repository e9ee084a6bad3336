import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RadioList } from '@/components/ui/RadioList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { OptionName, Question } from '@/lib/csv/questions';

const QUESTION_TITLES: Record<OptionName, string> = {
  dateColumn: 'Which column is the date of each weight?',
  weightColumn: 'Which column is the body weight?',
  heightColumn: 'Which column is the height?',
  person: 'Whose weights do you want?',
  dateOrder: 'How are these dates written?',
  weightUnit: 'Which unit are these weights in?',
  heightUnit: 'Which unit are these heights in?',
  weightNotation: 'How are these stones written?',
  heightNotation: 'How are these feet written?',
};

interface QuestionCardProps extends PropsWithChildren {
  question: Question;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

/** No choice is preselected, so that an import never rests on a guess. */
export function QuestionCard({
  question: { option, choices, sampleText },
  answer,
  onAnswer,
  children,
}: QuestionCardProps): ReactNode {
  const title = QUESTION_TITLES[option];
  // A question about a sample value has short choices; the others list text from the file.
  const ChoiceControl = sampleText ? SegmentedControl : RadioList;
  return (
    <Card>
      <View className="gap-1">
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        {sampleText && (
          <AppText variant="small" color="muted">
            The file doesn’t say. It has values like {sampleText}.
          </AppText>
        )}
      </View>
      <ChoiceControl label={title} options={choices} value={answer} onChange={onAnswer} />
      {children}
    </Card>
  );
}
