import type { ReactNode } from 'react';

import { FAILURE_MESSAGES } from '@/components/feedback/failureMessages';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useLocale } from '@/context/servicesContext';
import type { ImportPlan } from '@/lib/csv/planImport';

import { describeAdditions } from './planText';

interface ImportButtonProps {
  /** Null while a question is open. */
  plan: ImportPlan | null;
  isStale: boolean;
  onConfirm: (plan: ImportPlan) => Promise<void>;
}

export function ImportButton({ plan, isStale, onConfirm }: ImportButtonProps): ReactNode {
  const locale = useLocale();
  if (plan?.exceedsTotalLimit) return <FieldError message={FAILURE_MESSAGES.totalLimitReached} />;
  if (!plan || plan.newEntryCount + plan.newProfileCount === 0) {
    return (
      <Button
        label={plan ? 'Nothing new to import' : 'Answer to continue'}
        isDisabled
        onPress={() => undefined}
      />
    );
  }
  return (
    <Button
      label={`Import ${describeAdditions(plan, locale)}`}
      isDisabled={isStale}
      onPress={() => onConfirm(plan)}
    />
  );
}
