import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useFailureToast } from '@/components/feedback/useFailureToast';
import { PermissionNotice } from '@/components/reminder/PermissionNotice';
import { ScheduleCard } from '@/components/reminder/ScheduleCard';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStores } from '@/context/storesContext';
import type { ReminderChanges } from '@/stores/reminderStore';

export default function ReminderScreen(): ReactNode {
  const { reminderStore, analytics } = useStores();
  const { reminder, permission } = useStore(reminderStore);
  const showFailure = useFailureToast();
  const isActive = reminder.enabled && permission !== 'denied';

  async function updateReminder(changes: ReminderChanges): Promise<void> {
    const result = await reminderStore.updateReminder(changes);
    if (result.status !== 'permissionDenied') showFailure(result);
    if (result.status === 'saved' && changes.enabled) {
      analytics.track('feature_used', { feature: 'reminder' });
    }
  }

  return (
    <Screen header={<ScreenHeader title="Reminder" />}>
      <Card>
        <SwitchRow
          label="Weekly reminder"
          description="It never shows a name or a weight."
          value={isActive}
          onChange={(enabled) => void updateReminder({ enabled })}
        />
      </Card>
      <PermissionNotice reminder={reminder} permission={permission} />
      <ScheduleCard
        schedule={reminder}
        isActive={isActive}
        onChange={(changes) => void updateReminder(changes)}
      />
    </Screen>
  );
}
