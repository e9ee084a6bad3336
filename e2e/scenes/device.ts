import { SLOW_READ_DELAY_MS } from '@/test/health.fake';

import { pressButton, selectTab } from '../support/actions';
import { suspendTimers, type Scene } from '../support/scene';

const REMINDER_URL = '/reminder?diary=family';
const HEALTH_URL = '/health-sync?diary=family&plus';

function pressSwitch(page) {
  return page.getByRole('switch').click();
}

async function connectHealth(page) {
  await pressButton(page, 'Connect');
  await pressButton(page, 'Yes, this is my phone');
}

async function importWeights(page) {
  await suspendTimers(page, SLOW_READ_DELAY_MS);
  await connectHealth(page);
  await pressButton(page, 'Import weights');
}

async function saveUnsyncedEntry(page, tabName) {
  await connectHealth(page);
  await pressSwitch(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Save entry');
  await selectTab(page, tabName);
}

export const DEVICE_SCENES: Scene[] = [
  { name: 'reminder-off', url: REMINDER_URL, expectedText: 'No reminder is scheduled' },
  { name: 'reminder-on', url: REMINDER_URL, prepare: pressSwitch, expectedText: 'Next: Monday' },
  {
    name: 'reminder-denied',
    url: `${REMINDER_URL}&notifications=denied`,
    prepare: pressSwitch,
    expectedText: 'Open settings',
  },
  {
    name: 'reminder-inexact',
    url: `${REMINDER_URL}&notifications=inexact`,
    prepare: pressSwitch,
    expectedText: 'Allow exact timing',
  },
  {
    name: 'reminder-failed',
    url: `${REMINDER_URL}&notifications=schedule-fails`,
    prepare: pressSwitch,
    expectedText: 'couldn’t schedule',
  },
  { name: 'health-locked', url: '/health-sync?diary=family', expectedText: 'Unlock with Plus' },
  {
    name: 'health-child',
    url: `${HEALTH_URL}&profile=Maya`,
    expectedText: 'Not available for this profile',
  },
  { name: 'health-disconnected', url: HEALTH_URL, expectedText: 'Body Weight only' },
  {
    name: 'health-confirm',
    url: HEALTH_URL,
    prepare: (page) => pressButton(page, 'Connect'),
    expectedText: 'Are you Sam?',
  },
  {
    name: 'health-denied',
    url: `${HEALTH_URL}&health=denied`,
    prepare: connectHealth,
    expectedText: 'Access wasn’t allowed',
  },
  {
    name: 'health-unavailable',
    url: `${HEALTH_URL}&health=unavailable`,
    prepare: connectHealth,
    expectedText: 'isn’t available',
  },
  {
    name: 'health-height',
    url: '/health-sync?diary=edge-cases&profile=Empty&plus',
    prepare: connectHealth,
    expectedText: 'How tall',
  },
  {
    name: 'health-importing',
    url: `${HEALTH_URL}&health=slow`,
    prepare: importWeights,
    expectedText: 'Import weights',
  },
  { name: 'health-imported', url: HEALTH_URL, prepare: importWeights, expectedText: 'Duplicate' },
  {
    name: 'health-no-samples',
    url: `${HEALTH_URL}&health=read-denied`,
    prepare: importWeights,
    expectedText: 'No weights found',
  },
  {
    name: 'health-read-failed',
    url: `${HEALTH_URL}&health=read-fails`,
    prepare: importWeights,
    expectedText: 'couldn’t be read',
  },
  {
    name: 'health-unsynced-history',
    url: `${HEALTH_URL}&health=write-fails`,
    prepare: (page) => saveUnsyncedEntry(page, 'History'),
    expectedText: 'Not synced',
  },
  {
    name: 'health-unsynced',
    url: `${HEALTH_URL}&health=write-fails`,
    async prepare(page) {
      await saveUnsyncedEntry(page, 'More');
      await pressButton(page, /^Health Sync/);
    },
    expectedText: '1 entry not synced',
  },
];
