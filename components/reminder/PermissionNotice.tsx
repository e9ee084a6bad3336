import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/servicesContext';
import type { ReminderState } from '@/stores/reminderStore';

export function PermissionNotice({ reminder, permission }: ReminderState): ReactNode {
  const { notifications } = useServices();
  if (permission === 'denied') {
    return (
      <Notice
        icon="notifications-off-outline"
        tone="warning"
        title="Notifications are off"
        description="Allow them for Stonecrop in your phone’s settings, then come back here."
      >
        <Button
          label="Open settings"
          variant="secondary"
          onPress={notifications.openPermissionSettings}
        />
      </Notice>
    );
  }
  if (permission !== 'inexact' || !reminder.enabled) return null;
  return (
    <Notice
      icon="alarm-outline"
      tone="info"
      title="It may be up to an hour late"
      description="Allow Alarms & reminders for Stonecrop to get it on the minute."
    >
      <Button
        label="Allow exact timing"
        variant="secondary"
        onPress={notifications.openExactAlarmSettings}
      />
    </Notice>
  );
}
