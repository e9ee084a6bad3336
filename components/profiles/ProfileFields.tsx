import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { FAILURE_MESSAGES } from '@/components/feedback/failureMessages';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/servicesContext';
import { useCurrentDate } from '@/context/storesContext';
import { addCalendarMonths, type CalendarDate } from '@/lib/dates/calendarDate';
import { findBirthDateError, findNameError, MIN_BIRTH_DATE } from '@/lib/diary/profileRules';
import { SEXES, type ProfileDetails, type ProfileKind, type Sex } from '@/lib/diary/types';
import { formatAge, formatDate } from '@/lib/format/dateFormat';
import { SEX_LABELS } from '@/lib/format/profileFormat';
import type { Diary } from '@/stores/diary/diaryState';

import { KindSelector } from './KindSelector';

/** Sex and birth date have no default, because a wrong one would give a wrong result unnoticed. */
export interface ProfileFormValues extends Omit<ProfileDetails, 'sex' | 'birthDate'> {
  sex: Sex | null;
  birthDate: CalendarDate | null;
}

const SEX_OPTIONS = SEXES.map((sex) => ({ value: sex, label: SEX_LABELS[sex] }));
const INITIAL_PICKER_AGE_YEARS: Record<ProfileKind, number> = { adult: 35, child: 8 };

interface ProfileFieldsProps {
  control: Control<ProfileFormValues>;
  /** The diary whose profile is edited; undefined for a new profile. */
  diary: Diary | undefined;
}

function validateName(name: string): string | undefined {
  const error = findNameError(name);
  return error ? FAILURE_MESSAGES[error] : undefined;
}

export function ProfileFields({ control, diary }: ProfileFieldsProps): ReactNode {
  const { locale, healthStore } = useServices();
  const currentDate = useCurrentDate();

  function validateBirthDate(
    date: CalendarDate | null,
    values: ProfileFormValues,
  ): string | undefined {
    if (date === null) return 'Choose a birth date.';
    const allowsFormerChild = diary?.profile.kind === 'child';
    const error = findBirthDateError(
      { kind: values.kind, birthDate: date },
      { currentDate, allowsFormerChild },
    );
    return error ? FAILURE_MESSAGES[error] : undefined;
  }

  const name = useController({ control, name: 'name', rules: { validate: validateName } });
  const kind = useController({
    control,
    name: 'kind',
    rules: { deps: name.formState.isSubmitted ? 'birthDate' : undefined },
  });
  const sex = useController({
    control,
    name: 'sex',
    rules: { required: 'Choose female or male.' },
  });
  const birthDate = useController({
    control,
    name: 'birthDate',
    rules: { validate: validateBirthDate },
  });
  const isDeviceOwner = useController({ control, name: 'isDeviceOwner' });
  const selectedDate = birthDate.field.value;

  return (
    <>
      <KindSelector
        value={kind.field.value}
        isLocked={Boolean(diary?.entries.length)}
        onChange={kind.field.onChange}
      />
      <Card>
        <FormField label="Name" errorMessage={name.fieldState.error?.message}>
          <TextField
            label="Name"
            placeholder="First name or nickname"
            autoCapitalize="words"
            autoCorrect={false}
            value={name.field.value}
            onChangeText={name.field.onChange}
          />
        </FormField>
        <FormField
          label="Sex"
          hint="Used for growth charts and estimates."
          errorMessage={sex.fieldState.error?.message}
        >
          <SegmentedControl
            label="Sex"
            options={SEX_OPTIONS}
            value={sex.field.value}
            onChange={sex.field.onChange}
          />
        </FormField>
        <FormField label="Birth date" errorMessage={birthDate.fieldState.error?.message}>
          <DateField
            label="Birth date"
            mode="distantDate"
            value={
              selectedDate ??
              addCalendarMonths(currentDate, -12 * INITIAL_PICKER_AGE_YEARS[kind.field.value])
            }
            valueText={selectedDate ? formatDate(selectedDate, 'long', locale) : 'Not set'}
            actionText={selectedDate ? formatAge(selectedDate, currentDate, locale) : 'Choose'}
            range={{ min: MIN_BIRTH_DATE, max: currentDate }}
            onChange={birthDate.field.onChange}
          />
        </FormField>
      </Card>
      {kind.field.value === 'adult' && (
        <Card>
          <SwitchRow
            label="This is me, the device owner"
            description={
              healthStore
                ? 'Only this profile can link to Apple Health.'
                : 'Marks this profile as yours.'
            }
            value={isDeviceOwner.field.value}
            onChange={isDeviceOwner.field.onChange}
          />
        </Card>
      )}
    </>
  );
}
