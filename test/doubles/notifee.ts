import { AlarmType } from '@notifee/react-native/dist/types/Trigger';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

// Behaves as the source of notifee 9.1.8 does, and runs its own validators.

export { AndroidNotificationSetting } from '@notifee/react-native/dist/types/NotificationAndroid';
export { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification';
export { AlarmType, RepeatFrequency, TriggerType } from '@notifee/react-native/dist/types/Trigger';

const INEXACT_ALARM_TYPES = [AlarmType.SET, AlarmType.SET_AND_ALLOW_WHILE_IDLE];

export const notificationSystem = {};

export function resetNotificationSystem() {
  Object.assign(notificationSystem, {
    authorizationStatus: 1,
    allowsExactAlarms: true,
    isChannelBlocked: false,
    channelIds: [],
    scheduledById: {},
    eventListeners: [],
  });
}

export default {
  requestPermission: async () => ({ authorizationStatus: notificationSystem.authorizationStatus }),
  getNotificationSettings: async () => ({
    authorizationStatus: notificationSystem.authorizationStatus,
    android: { alarm: Number(notificationSystem.allowsExactAlarms) },
  }),
  isChannelBlocked: async () => notificationSystem.isChannelBlocked,
  createChannel: async ({ id }) => notificationSystem.channelIds.push(id),
  async createTriggerNotification(notification, trigger) {
    const { id } = validateNotification(notification);
    const isAlarmAllowed =
      INEXACT_ALARM_TYPES.includes(validateTrigger(trigger).alarmManager?.type) ||
      notificationSystem.allowsExactAlarms;
    const hasChannel = notificationSystem.channelIds.includes(notification.android.channelId);
    // On Android the call resolves even if nothing is scheduled.
    if (Platform.OS === 'ios' || (isAlarmAllowed && hasChannel)) {
      notificationSystem.scheduledById[id] = { notification, trigger };
    }
    return id;
  },
  cancelNotification: async (id) => delete notificationSystem.scheduledById[id],
  onForegroundEvent: (listener) => notificationSystem.eventListeners.push(listener),
  onBackgroundEvent: (listener) => notificationSystem.eventListeners.push(listener),
};
