import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { AppProviders } from '@/context/AppProviders';

import { createTestServices } from './testServices';

const appStateListeners = new Set();

/** Runs pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services, url = '/') {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  await advanceTime();
}

/** Renders the real routes on fake services, and returns the services. */
export async function renderApp({ url, ...serviceOptions } = {}) {
  const services = await createTestServices(serviceOptions);
  await launchApp(services, url);
  return services;
}

export function restartApp(services, url) {
  screen.unmount();
  return launchApp(services, url);
}

export async function resumeApp() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime();
}
