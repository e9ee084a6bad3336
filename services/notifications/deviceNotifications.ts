import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { PALETTES } from '@/lib/theme/colors';

import type { NotificationPermission, Notifications } from './notifications';

/** Identifies both the notification and its Android channel. Scheduling it again replaces it. */
const REMINDER_ID = 'weekly-reminder';

async function getPermission(): Promise<NotificationPermission> {
  const settings = await notifee.getNotificationSettings();
  if (settings.authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'denied';
  if (Platform.OS === 'ios') return 'granted';
  if (await notifee.isChannelBlocked(REMINDER_ID)) return 'denied';
  return settings.android.alarm === AndroidNotificationSetting.ENABLED ? 'granted' : 'inexact';
}

async function scheduleWeeklyReminder(firstOccurrence: Date): Promise<string> {
  await notifee.createChannel({ id: REMINDER_ID, name: 'Weekly reminder', sound: 'default' });
  // Without the permission, a request for an exact alarm resolves but schedules nothing.
  const alarmType =
    (await getPermission()) === 'granted'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      // The text appears on the lock screen, so it holds no name or measurement.
      title: 'Weekly check-in',
      body: 'Open Stonecrop to add this week’s entry.',
      ios: { sound: 'default' },
      android: {
        channelId: REMINDER_ID,
        smallIcon: 'ic_notification',
        color: PALETTES.light.accentDeep,
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstOccurrence.getTime(),
      repeatFrequency: RepeatFrequency.WEEKLY,
      alarmManager: { type: alarmType },
    },
  );
}

/** Call once, outside React: notifee requires its background handler to be registered at start-up. */
export function createDeviceNotifications(): Notifications {
  const pressListeners = new Set<() => void>();

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) pressListeners.forEach((listener) => listener());
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    getPermission,
    scheduleWeeklyReminder,
    requestPermission: () => notifee.requestPermission().then(getPermission),
    cancelReminder: () => notifee.cancelNotification(REMINDER_ID),
    // notifee's `openNotificationSettings` does nothing on iOS.
    openPermissionSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    addPressListener(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
