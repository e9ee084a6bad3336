import { pressButton } from '../support/actions';
import type { Scene } from '../support/scene';

export const RECOVERY_SCENES: Scene[] = [
  {
    name: 'recovery-storage-full',
    url: '/?diary=family&storage=full',
    prepare: (page) => pressButton(page, 'Save entry'),
    expectedText: 'free space',
  },
  {
    name: 'recovery-corrupt-banner',
    url: '/history?diary=family&storage=corrupt',
    expectedText: 'Unreadable data',
  },
  {
    name: 'recovery-corrupt',
    url: '/unreadable-data?diary=family&storage=corrupt',
    expectedText: 'Sam’s entries for January 2027',
  },
  {
    name: 'recovery-unreadable',
    url: '/?diary=family&storage=unreadable',
    expectedText: 'Your diary didn’t open',
  },
  {
    name: 'recovery-newer-format',
    url: '/?diary=family&storage=newer',
    expectedText: 'Update Stonecrop',
  },
  {
    name: 'recovery-missing-entry',
    url: '/entry/unknown?diary=family',
    expectedText: 'Entry not found',
  },
  {
    name: 'recovery-missing-profile',
    url: '/profile/unknown?diary=family',
    expectedText: 'Profile not found',
  },
  {
    name: 'recovery-missing-route',
    url: '/unknown?diary=family',
    expectedText: 'Screen not found',
  },
  {
    name: 'recovery-render-error',
    url: '/?diary=family',
    async prepare(page) {
      await page.evaluate('Date.prototype.getDay = null');
      await page.getByRole('tab', { name: 'History' }).click();
    },
    expectedText: 'Something went wrong',
  },
];
