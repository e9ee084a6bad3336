import {
  fillField,
  getFirstEntryRow,
  pressButton,
  selectRadio,
  swipeFirstEntryRow,
} from '../support/actions';
import type { Scene } from '../support/scene';

export const CALCULATOR_SCENES: Scene[] = [
  {
    name: 'home-adult',
    url: '/?diary=family',
    prepare: (page) => selectRadio(page, 'Stones and pounds'),
    expectedText: '8 st 13.3 lb',
  },
  { name: 'home-child', url: '/?diary=family&profile=Maya', expectedText: 'Healthy weight' },
  {
    name: 'home-child-height-hint',
    url: '/?diary=family&profile=Theo',
    expectedText: 'Last height',
  },
  {
    name: 'home-child-extended',
    url: '/?diary=family&profile=Maya',
    prepare: (page) => fillField(page, 'Weight in kilograms', '39'),
    expectedText: 'of the 95th percentile',
  },
  { name: 'home-empty', url: '/?diary=edge-cases&profile=Empty', expectedText: 'No entries yet' },
  { name: 'home-widest', url: '/?diary=edge-cases', expectedText: 'Obesity III' },
  { name: 'home-turned-20', url: '/?diary=turned-20', expectedText: 'has turned 20' },
  {
    name: 'home-typing',
    url: '/?diary=family',
    prepare: (page) => page.getByRole('textbox', { name: 'Weight in kilograms' }).fill('78.4'),
    expectedText: '25.5',
  },
  {
    name: 'home-invalid',
    url: '/?diary=family',
    prepare: (page) => fillField(page, 'Weight in kilograms', '702'),
    expectedText: 'Enter a weight within',
  },
  {
    name: 'home-saved',
    url: '/?diary=family',
    prepare: (page) => pressButton(page, 'Save entry'),
    expectedText: 'Entry saved',
  },
  {
    name: 'home-date-sheet',
    url: '/?diary=family',
    prepare: (page) => pressButton(page, /^Date/),
    expectedText: 'Done',
  },
  { name: 'history-adult', url: '/history?diary=family&plus', expectedText: 'December 2026' },
  {
    name: 'history-swiped',
    url: '/history?diary=family&plus',
    prepare: swipeFirstEntryRow,
    expectedText: 'January 2027',
  },
  {
    name: 'history-child',
    url: '/history?diary=family&profile=Maya&plus',
    expectedText: 'July 2026',
  },
  { name: 'history-widest', url: '/history?diary=edge-cases', expectedText: 'January 2027' },
  {
    name: 'history-empty',
    url: '/history?diary=edge-cases&profile=Empty',
    expectedText: 'Open calculator',
  },
  {
    name: 'history-edit',
    url: '/history?diary=family',
    prepare: (page) => getFirstEntryRow(page).click(),
    expectedText: 'Save changes',
  },
];
