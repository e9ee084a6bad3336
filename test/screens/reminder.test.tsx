import { act, screen } from 'expo-router/testing-library';
import { Switch } from 'react-native';

import { advanceTime, renderApp, resumeApp } from '@/test/support/renderApp';
import { ADULT } from '@/test/support/testData';
import { launchStores } from '@/test/support/testServices';
import {
  deleteAllData,
  openMoreRow,
  pickDateTime,
  pickOption,
  pressButton,
  setSwitch,
} from '@/test/support/userActions';

async function enableReminder(behavior = 'granted') {
  const services = await renderApp({ diaries: [{ details: ADULT }] });
  services.notifications.setBehavior(behavior);
  await openMoreRow(/^Reminder/);
  await setSwitch('Weekly reminder', true);
  return services;
}

it('reschedules and stores a new weekday and time', async () => {
  const services = await enableReminder();

  await pickOption('Weekday', '6');
  await pickDateTime(services, /^Time/, '2000-01-01T19:30:00');

  expect(screen.getByText('Next: tomorrow at 19:30')).toBeVisible();
  expect(services.notifications.getScheduledTime()).toEqual(new Date('2027-01-09T19:30:00'));
  expect((await launchStores(services)).reminderStore.getState().reminder).toEqual({
    enabled: true,
    weekday: 6,
    hour: 19,
    minute: 30,
    notificationId: 'fake-reminder',
  });
});

it('keeps the toggle off and points to the settings after a denial', async () => {
  const services = await enableReminder('denied');

  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(services.notifications.getScheduledTime()).toBeNull();
});

it('notices a permission that was revoked later', async () => {
  const services = await enableReminder();
  services.notifications.setBehavior('denied');

  await resumeApp();

  expect(screen.getByText('Notifications are off')).toBeVisible();
});

it('reschedules on every return to the foreground', async () => {
  const services = await enableReminder();
  services.getCurrentTime.mockReturnValue(new Date('2027-03-30T12:00:00'));

  await resumeApp();

  expect(services.notifications.getScheduledTime()).toEqual(new Date('2027-04-05T08:00:00'));
});

it('keeps the previous schedule if a change cannot be stored', async () => {
  const services = await enableReminder();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await pickOption('Weekday', '6');

  expect(services.notifications.getScheduledTime()).toEqual(new Date('2027-01-11T08:00:00'));
});

it('opens Home when the notification is tapped', async () => {
  const services = await enableReminder();

  act(() => services.notifications.emitPress());
  await advanceTime();

  expect(screen).toHavePathname('/');
});

it('cancels the reminder when all data is deleted', async () => {
  const services = await enableReminder();
  await pressButton('Back');

  await deleteAllData();

  expect(services.notifications.getScheduledTime()).toBeNull();
});
