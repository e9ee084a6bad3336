import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FAILURE_MESSAGES } from '@/components/feedback/failureMessages';
import { useDiscardGuard } from '@/components/navigation/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDiaries, useStores } from '@/context/storesContext';
import { findEntriesOutsideAgeRange } from '@/lib/diary/entryRules';
import type { ProfileDetails } from '@/lib/diary/types';
import { findOwnerDiary, type Diary } from '@/stores/diary/diaryState';

import { DeleteProfileButton } from './DeleteProfileButton';
import { ProfileChangeDialog, type ProfileChangeEffects } from './ProfileChangeDialog';
import { ProfileFields, type ProfileFormValues } from './ProfileFields';

interface ProfileFormProps extends PropsWithChildren {
  /** The diary whose profile is edited; omitted for a new profile. */
  diary?: Diary;
  /** Prefills a new profile. */
  initialDetails?: ProfileDetails;
  /** Shown below the submit button. */
  secondaryAction?: ReactNode;
  /** Called after the profile is saved and selected, or deleted. */
  onDone?: () => void;
}

/** One form for creating and editing a profile. `children` is shown above the fields. */
export function ProfileForm({
  diary,
  initialDetails,
  secondaryAction,
  onDone,
  children,
}: ProfileFormProps): ReactNode {
  const { diaryStore } = useStores();
  const diaries = useDiaries();
  const blankValues: ProfileFormValues = {
    name: '',
    kind: 'adult',
    sex: null,
    birthDate: null,
    isDeviceOwner: diaries.length === 0,
  };
  const { control, handleSubmit } = useForm<ProfileFormValues>({
    defaultValues: diary?.profile ?? initialDetails ?? blankValues,
  });
  const { discardDialog, releaseGuard } = useDiscardGuard(useFormState({ control }).isDirty);
  const [unconfirmedDetails, setUnconfirmedDetails] = useState<ProfileDetails | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function findEffects(details: ProfileDetails): ProfileChangeEffects {
    const ownerDiary = findOwnerDiary(diaries);
    const replacesOwner = details.kind === 'adult' && details.isDeviceOwner && ownerDiary !== diary;
    return {
      previousOwner: replacesOwner ? ownerDiary?.profile : undefined,
      deletedEntries: findEntriesOutsideAgeRange(diary?.entries ?? [], details),
    };
  }

  function closeForm(): void {
    releaseGuard();
    onDone?.();
  }

  async function saveProfile(
    details: ProfileDetails,
    deletesEntries: boolean,
  ): Promise<string | undefined> {
    const result = await (diary
      ? diaryStore.updateProfile(diary.profile.id, details, { deletesEntries })
      : diaryStore.createProfile(details));
    if (result.status !== 'saved') return FAILURE_MESSAGES[result.status];
    await diaryStore.selectProfile(result.profile.id);
    closeForm();
    return undefined;
  }

  async function submitValues({
    sex,
    birthDate,
    ...otherValues
  }: ProfileFormValues): Promise<void> {
    if (sex === null || birthDate === null) return;
    const details = { ...otherValues, sex, birthDate };
    const { previousOwner, deletedEntries } = findEffects(details);
    if (previousOwner || deletedEntries.length > 0) setUnconfirmedDetails(details);
    else setErrorMessage(await saveProfile(details, false));
  }

  function submitForm(): Promise<void> {
    Keyboard.dismiss();
    return handleSubmit(submitValues)();
  }

  return (
    <Screen
      header={<ScreenHeader title={diary ? 'Edit profile' : 'New profile'} />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label={diary ? 'Save profile' : 'Create profile'} onPress={submitForm} />
          {secondaryAction}
        </>
      }
    >
      {children}
      <ProfileFields control={control} diary={diary} />
      {diary && <DeleteProfileButton diary={diary} onDeleted={closeForm} />}
      {unconfirmedDetails && (
        <ProfileChangeDialog
          {...findEffects(unconfirmedDetails)}
          weightUnit={diary?.profile.weightUnit ?? 'kg'}
          onConfirm={() => saveProfile(unconfirmedDetails, true)}
          onClose={() => setUnconfirmedDetails(null)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
