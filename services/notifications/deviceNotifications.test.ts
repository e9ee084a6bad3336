import { Platform } from 'react-native';

import {
  AlarmType,
  EventType,
  notificationSystem,
  resetNotificationSystem,
} from '@/test/doubles/notifee';

import { createDeviceNotifications } from './deviceNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@/test/doubles/notifee'));

const OCCURRENCE = new Date('2099-01-05T08:00:00');

function listScheduled() {
  return Object.values(notificationSystem.scheduledById);
}

beforeEach(resetNotificationSystem);
afterEach(() => jest.restoreAllMocks());

it('keeps exactly one notification when it is scheduled again', async () => {
  const notifications = createDeviceNotifications();
  await notifications.scheduleWeeklyReminder(new Date('2099-01-01T08:00:00'));

  await notifications.scheduleWeeklyReminder(OCCURRENCE);

  expect(listScheduled()).toMatchObject([{ trigger: { timestamp: OCCURRENCE.getTime() } }]);
});

it('schedules an inexact alarm where Android withholds exact ones', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notificationSystem.allowsExactAlarms = false;

  await createDeviceNotifications().scheduleWeeklyReminder(OCCURRENCE);

  expect(listScheduled()).toMatchObject([
    { trigger: { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } } },
  ]);
});

it.each([
  [-1, 'denied'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('reports authorization status %i as %s', async (authorizationStatus, expected) => {
  notificationSystem.authorizationStatus = authorizationStatus;

  expect(await createDeviceNotifications().requestPermission()).toBe(expected);
});

it('reports a blocked Android channel as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notificationSystem.isChannelBlocked = true;

  expect(await createDeviceNotifications().getPermission()).toBe('denied');
});

it.each([
  ['PRESS', 2],
  ['DELIVERED', 0],
])('reports a foreground and a background %s event as %i presses', (eventName, pressCount) => {
  const listener = jest.fn();
  createDeviceNotifications().addPressListener(listener);

  notificationSystem.eventListeners.forEach((emitEvent) =>
    emitEvent({ type: EventType[eventName] }),
  );

  expect(listener).toHaveBeenCalledTimes(pressCount);
});
