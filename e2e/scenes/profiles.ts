import { fillField, pickDate, pressButton, selectRadio } from '../support/actions';
import type { Scene } from '../support/scene';

function openDrawer(page) {
  return pressButton(page, /^Switch profile/);
}

async function editProfile(page, name) {
  await openDrawer(page);
  await pressButton(page, `Edit ${name}`);
}

async function fillAdultProfile(page) {
  await fillField(page, 'Name', 'Robin');
  await selectRadio(page, 'Female');
  await pickDate(page, /^Birth date/, '1989-03-14');
  await page.getByRole('switch').check();
}

export const PROFILE_SCENES: Scene[] = [
  { name: 'welcome', url: '/', expectedText: 'Before you start' },
  {
    name: 'profile-first',
    url: '/',
    prepare: (page) => pressButton(page, 'I understand'),
    expectedText: 'New profile',
  },
  {
    name: 'profile-filled',
    url: '/profile/new?diary=family',
    prepare: fillAdultProfile,
    expectedText: '37 years',
  },
  {
    name: 'profile-errors',
    url: '/profile/new?diary=family',
    prepare: (page) => pressButton(page, 'Create profile'),
    expectedText: 'Enter a name.',
  },
  {
    name: 'profile-owner-dialog',
    url: '/profile/new?diary=family',
    async prepare(page) {
      await fillAdultProfile(page);
      await pressButton(page, 'Create profile');
    },
    expectedText: 'Change the device owner?',
  },
  {
    name: 'profile-drawer',
    url: '/?diary=family',
    prepare: openDrawer,
    expectedText: 'Add profile',
  },
  {
    name: 'profile-drawer-longest',
    url: '/?diary=edge-cases',
    prepare: openDrawer,
    expectedText: 'Add profile',
  },
  {
    name: 'profile-edit',
    url: '/?diary=family',
    prepare: (page) => editProfile(page, 'Maya'),
    expectedText: 'Delete profile',
  },
  {
    name: 'profile-birth-date-dialog',
    url: '/?diary=family',
    async prepare(page) {
      await editProfile(page, 'Maya');
      await pickDate(page, /^Birth date/, '2022-06-01');
      await pressButton(page, 'Save profile');
    },
    expectedText: 'Delete and save',
  },
  { name: 'settings', url: '/settings?diary=edge-cases', expectedText: 'Appearance' },
  {
    name: 'settings-delete-dialog',
    url: '/settings?diary=family',
    prepare: (page) => pressButton(page, 'Delete all data'),
    expectedText: 'Delete all data?',
  },
  { name: 'sources', url: '/sources', expectedText: 'World Health Organization' },
];
