import { renderApp, restartApp } from '@/test/support/renderApp';
import { ADULT, createMeasurement } from '@/test/support/testData';
import { pressButton, setSwitch } from '@/test/support/userActions';

const DIARIES = [{ details: ADULT, measurements: [createMeasurement('2027-01-01', 70)] }];

it('tracks a save without any of its values', async () => {
  const services = await renderApp({ diaries: DIARIES });

  await pressButton('Save entry');

  expect(services.analytics.events).toEqual([
    { name: 'feature_used', props: { feature: 'calculator' } },
  ]);
});

it.each([
  ['an opt-out', () => setSwitch('Share usage data', false)],
  [
    'the settings become unreadable',
    (services) => services.keyValueStorage.setItem('stonecrop/settings', '{'),
  ],
])('tracks nothing after %s', async (_description, changeSettings) => {
  const services = await renderApp({ diaries: DIARIES, url: '/settings' });
  await changeSettings(services);
  await restartApp(services);

  await pressButton('Save entry');

  expect(services.analytics.events).toEqual([]);
});
