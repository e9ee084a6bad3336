import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/async/taskQueue';
import { DEFAULT_REMINDER, getNextOccurrence, type Reminder } from '@/lib/reminder/reminder';
import type { NotificationPermission } from '@/services/notifications/notifications';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import { REMINDER_KEY } from '@/storage/keys';
import { isReminder } from '@/storage/schemas';
import type { WriteResult } from '@/storage/storageFailure';

import { createRecordStore, type PersistentStore, type ReadonlyStore } from './recordStore';

export interface ReminderState {
  reminder: Reminder;
  /** The result of the last permission check; null before the first. */
  permission: NotificationPermission | null;
}

export type ReminderChanges = Partial<Omit<Reminder, 'notificationId'>>;
export type ReminderResult =
  WriteResult | { status: 'permissionDenied' } | { status: 'scheduleFailed' };

export interface ReminderStore extends ReadonlyStore<ReminderState>, PersistentStore {
  /** Asks for permission if `changes` enables the reminder. */
  updateReminder: (changes: ReminderChanges) => Promise<ReminderResult>;
  /**
   * Makes the system's schedule match the stored reminder. Android repeats after a fixed 168 hours, so
   * this also corrects the local time after a clock change or travel.
   */
  synchronizeReminder: () => Promise<void>;
}

export function createReminderStore(
  database: Database,
  { notifications, getCurrentTime }: Services,
): ReminderStore {
  const record = createRecordStore(database, {
    key: REMINDER_KEY,
    isValid: isReminder,
    defaultValue: DEFAULT_REMINDER,
  });
  const store = createStore<ReminderState>(() => ({
    reminder: DEFAULT_REMINDER,
    permission: null,
  }));
  const enqueueTask = createTaskQueue();
  record.subscribe((reminder) => store.setState({ reminder }));

  /** Resolves to the id of the scheduled notification, or to null if `reminder` is disabled. */
  async function applySchedule(reminder: Reminder): Promise<string | null> {
    if (reminder.enabled) {
      return notifications.scheduleWeeklyReminder(getNextOccurrence(reminder, getCurrentTime()));
    }
    await notifications.cancelReminder();
    return null;
  }

  async function updateReminder(changes: ReminderChanges): Promise<ReminderResult> {
    if (changes.enabled) {
      const permission = await notifications.requestPermission();
      store.setState({ permission });
      if (permission === 'denied') return { status: 'permissionDenied' };
    }
    const notificationId = await applySchedule({ ...record.getState(), ...changes });
    const result = await record.saveChanges({ ...changes, notificationId });
    if (result.status !== 'saved') await applySchedule(record.getState());
    return result;
  }

  async function synchronizeReminder(): Promise<void> {
    const { reminder, permission } = store.getState();
    // Android reports a permission that was never requested as denied, so it is not checked before then.
    if (reminder.enabled || permission !== null) {
      store.setState({ permission: await notifications.getPermission() });
    }
    await applySchedule(reminder);
  }

  return {
    ...store,
    hydrate: record.hydrate,
    updateReminder: (changes) =>
      enqueueTask(() => updateReminder(changes)).catch(() => ({ status: 'scheduleFailed' })),
    // After a failure the previous schedule remains, and the next launch or foreground retries.
    synchronizeReminder: () => enqueueTask(synchronizeReminder).catch(() => undefined),
  };
}
