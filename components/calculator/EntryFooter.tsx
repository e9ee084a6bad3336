import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryChip } from '@/components/result/CategoryChip';
import { DisclaimerLink } from '@/components/result/DisclaimerLink';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Quantity } from '@/components/ui/Quantity';
import { useLocale } from '@/context/servicesContext';
import { getAssessmentPart } from '@/lib/format/bmiFormat';

import type { EntryForm } from './useEntryForm';

interface EntryFooterProps {
  form: EntryForm;
  saveLabel: string;
  onSave: () => Promise<void>;
}

/** Repeats the result beside the button during typing, when the result card can be out of view. */
export function EntryFooter({ form, saveLabel, onSave }: EntryFooterProps): ReactNode {
  const locale = useLocale();
  const { assessment, weightField, heightField } = form;
  const isTyping = weightField.isFocused || heightField.isFocused;
  return (
    <>
      <FieldError message={form.saveErrorMessage} />
      <View className="flex-row items-center gap-3">
        {isTyping && assessment && (
          <View accessible className="max-w-[55%] items-start pl-1">
            <Quantity parts={[getAssessmentPart(assessment, locale)]} isTabular />
            <CategoryChip category={assessment.category} />
          </View>
        )}
        <View className="flex-1">
          <Button label={saveLabel} onPress={onSave} />
        </View>
      </View>
      <DisclaimerLink />
    </>
  );
}
