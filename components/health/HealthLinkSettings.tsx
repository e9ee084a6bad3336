import type { ReactNode } from 'react';

import { useFailureToast } from '@/components/feedback/useFailureToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/context/servicesContext';
import { useStores } from '@/context/storesContext';
import { NO_HEALTH_LINK, type HealthLink, type ProfileWithEntries } from '@/lib/diary/types';
import { formatEntryCount } from '@/lib/format/numberFormat';

import { useUnsyncedCount } from './useUnsyncedCount';

export function HealthLinkSettings({ profile, entries }: ProfileWithEntries): ReactNode {
  const { getCurrentTime, locale } = useServices();
  const { diaryStore, healthSyncStore } = useStores();
  const showFailure = useFailureToast();
  const unsyncedCount = useUnsyncedCount(profile, entries);

  function saveLink(link: HealthLink): Promise<void> {
    return diaryStore.setHealthLink(profile.id, link).then(showFailure);
  }

  function setWritesEntries(writesEntries: boolean): void {
    void saveLink({
      healthLinked: true,
      healthWriteSince: writesEntries ? getCurrentTime().toISOString() : null,
    });
  }

  return (
    <>
      <Card>
        <SwitchRow
          label="Write new entries"
          description="Weights you save from now on also go to Apple Health. Edits and deletions stay in Stonecrop."
          value={profile.healthWriteSince !== null}
          onChange={setWritesEntries}
        />
      </Card>
      {unsyncedCount > 0 && (
        <Notice
          icon="sync-outline"
          tone="warning"
          title={`${formatEntryCount(unsyncedCount, locale)} not synced`}
          description="Check in the Health app that Stonecrop may write Weight."
        >
          <Button
            label="Try again"
            variant="secondary"
            onPress={healthSyncStore.writeUnsyncedEntries}
          />
        </Notice>
      )}
      <Button
        label="Disconnect"
        icon="unlink-outline"
        variant="surface"
        onPress={() => saveLink(NO_HEALTH_LINK)}
      />
    </>
  );
}
