import { SLOW_ANSWER_DELAY_MS } from '@/dev/billing.fake';

import { pressButton } from '../support/actions';
import { suspendTimers, type Scene } from '../support/scene';

const PAYWALL_URL = '/paywall?diary=family';

function pressSubscribe(page) {
  return pressButton(page, /^Subscribe/);
}

async function pressWithoutStoreAnswer(page, name) {
  await page.getByRole('button', { name }).waitFor();
  await suspendTimers(page, SLOW_ANSWER_DELAY_MS);
  await pressButton(page, name);
}

export const PLUS_SCENES: Scene[] = [
  { name: 'more-free', url: '/more?diary=family&health=none', expectedText: 'See plans' },
  { name: 'more-plus', url: '/more?diary=family&plus', expectedText: 'Active until' },
  { name: 'paywall-plans', url: PAYWALL_URL, expectedText: 'save 37%' },
  {
    name: 'paywall-loading',
    url: '/trends?diary=family&billing=slow',
    prepare: (page) => pressWithoutStoreAnswer(page, /^Unlock/),
    expectedText: 'Loading plans',
  },
  {
    name: 'paywall-unreachable',
    url: `${PAYWALL_URL}&billing=offline&health=none`,
    expectedText: 'Can’t reach the store',
  },
  {
    name: 'paywall-purchasing',
    url: `${PAYWALL_URL}&billing=slow`,
    prepare: (page) => pressWithoutStoreAnswer(page, /^Subscribe/),
    expectedText: 'Waiting for the store',
  },
  {
    name: 'paywall-pending',
    url: `${PAYWALL_URL}&billing=pending`,
    prepare: pressSubscribe,
    expectedText: 'Purchase pending',
  },
  {
    name: 'paywall-cancelled',
    url: `${PAYWALL_URL}&billing=cancelled`,
    prepare: pressSubscribe,
    expectedText: 'Purchase cancelled',
  },
  {
    name: 'paywall-refused',
    url: `${PAYWALL_URL}&billing=refused`,
    prepare: pressSubscribe,
    expectedText: 'The store declined',
  },
  {
    name: 'paywall-nothing-to-restore',
    url: PAYWALL_URL,
    prepare: (page) => pressButton(page, 'Restore purchases'),
    expectedText: 'Nothing to restore',
  },
  {
    name: 'paywall-success',
    url: PAYWALL_URL,
    prepare: pressSubscribe,
    expectedText: 'Welcome to Plus',
  },
  {
    name: 'paywall-active',
    url: '/more?diary=family&plus',
    prepare: (page) => pressButton(page, /Active until/),
    expectedText: 'Manage subscription',
  },
  { name: 'terms', url: '/terms', expectedText: 'Not medical advice' },
  { name: 'privacy', url: '/privacy', expectedText: 'Stored on your phone' },
  {
    name: 'history-locked',
    url: '/history?diary=family&profile=Maya',
    expectedText: '6 older entries',
  },
  {
    name: 'history-all-locked',
    url: '/history?diary=edge-cases&profile=Lapsed',
    expectedText: '40 older entries',
  },
  { name: 'estimates', url: '/estimates?diary=family&plus', expectedText: 'Activity level' },
  {
    name: 'estimates-outside-range',
    url: '/estimates?diary=edge-cases&profile=Senior&plus',
    expectedText: 'Outside validated range',
  },
  {
    name: 'estimates-widest',
    url: '/estimates?diary=edge-cases&plus',
    expectedText: 'Outside validated range',
  },
  {
    name: 'estimates-empty',
    url: '/estimates?diary=edge-cases&profile=Empty&plus',
    expectedText: 'No entries yet',
  },
  { name: 'estimates-locked', url: '/estimates?diary=family', expectedText: 'Unlock with Plus' },
  {
    name: 'estimates-child',
    url: '/estimates?diary=family&profile=Maya&plus',
    expectedText: 'This is for adults',
  },
];
