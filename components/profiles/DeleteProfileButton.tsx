import type { ReactNode } from 'react';

import { getFailureMessage } from '@/components/feedback/failureMessages';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { useLocale } from '@/context/servicesContext';
import { useStores } from '@/context/storesContext';
import { formatEntryCount } from '@/lib/format/numberFormat';
import type { Diary } from '@/stores/diary/diaryState';

interface DeleteProfileButtonProps {
  diary: Diary;
  onDeleted: () => void;
}

export function DeleteProfileButton({
  diary: { profile, entries },
  onDeleted,
}: DeleteProfileButtonProps): ReactNode {
  const { diaryStore } = useStores();
  const locale = useLocale();

  async function deleteProfile(): Promise<string | undefined> {
    const result = await diaryStore.deleteProfile(profile.id);
    if (result.status === 'saved') onDeleted();
    return getFailureMessage(result);
  }

  return (
    <DeleteButton
      label="Delete profile"
      dialogTitle={`Delete ${profile.name}?`}
      dialogDescription={`This removes the profile and ${formatEntryCount(entries.length, locale)} from this phone. It can’t be undone.`}
      onDelete={deleteProfile}
    />
  );
}
