import type { NotificationPermission, Notifications } from '@/services/notifications/notifications';

export const NOTIFICATION_BEHAVIORS = ['granted', 'inexact', 'denied', 'schedule-fails'] as const;

type NotificationBehavior = (typeof NOTIFICATION_BEHAVIORS)[number];

export interface FakeNotifications extends Notifications {
  setBehavior: (behavior: NotificationBehavior) => void;
  getScheduledTime: () => Date | null;
  emitPress: () => void;
}

export function createFakeNotifications(
  initialBehavior: NotificationBehavior = 'granted',
): FakeNotifications {
  const pressListeners = new Set<() => void>();
  let behavior = initialBehavior;
  let scheduledTime: Date | null = null;

  async function getPermission(): Promise<NotificationPermission> {
    return behavior === 'schedule-fails' ? 'granted' : behavior;
  }

  /** Stands in for the user allowing the permission in the system's settings. */
  async function grantPermission(): Promise<void> {
    behavior = 'granted';
  }

  return {
    getPermission,
    requestPermission: getPermission,
    openPermissionSettings: grantPermission,
    openExactAlarmSettings: grantPermission,
    async scheduleWeeklyReminder(firstOccurrence) {
      if (behavior === 'schedule-fails') throw new Error('Trigger could not be created');
      scheduledTime = firstOccurrence;
      return 'fake-reminder';
    },
    async cancelReminder() {
      scheduledTime = null;
    },
    addPressListener(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    getScheduledTime: () => scheduledTime,
    emitPress: () => pressListeners.forEach((listener) => listener()),
  };
}
