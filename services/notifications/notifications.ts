/** `inexact` means that notifications are allowed, but Android withholds exact alarms. */
export type NotificationPermission = 'granted' | 'inexact' | 'denied';

/** The one weekly notification. The asynchronous methods reject if the system fails. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces any scheduled reminder, and resolves to the notification's id. */
  scheduleWeeklyReminder: (firstOccurrence: Date) => Promise<string>;
  cancelReminder: () => Promise<void>;
  openPermissionSettings: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
  /** Calls `listener` when the user taps the notification. Returns the function that unsubscribes. */
  addPressListener: (listener: () => void) => () => void;
}
