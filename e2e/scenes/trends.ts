import { fillField, selectRadio } from '../support/actions';
import type { Scene } from '../support/scene';

function createChartScene(name, query, radioNames = []): Scene {
  return {
    name: `trends-${name}`,
    url: `/trends?plus&diary=${query}`,
    async prepare(page) {
      for (const radioName of radioNames) await selectRadio(page, radioName);
      await page.locator('[role=img] path').first().waitFor({ state: 'attached' });
    },
    expectedText: 'Report for the doctor',
  };
}

export const TREND_SCENES: Scene[] = [
  {
    name: 'trends-scrubber',
    url: '/trends?plus&diary=family',
    prepare: (page) => page.getByRole('img', { name: /chart/ }).click(),
    expectedText: /Nov 2026 · .* kg/,
  },
  createChartScene('bmi', 'family', ['BMI', '1 month']),
  createChartScene('ten-years', 'ten-years', ['All']),
  createChartScene('one-year', 'ten-years', ['1 year']),
  createChartScene('widest', 'edge-cases'),
  createChartScene('single', 'edge-cases&profile=Single'),
  createChartScene('flat', 'edge-cases&profile=Flat'),
  createChartScene('frequent', 'edge-cases&profile=Frequent', ['1 month']),
  createChartScene('gaps', 'edge-cases&profile=Gaps', ['1 year']),
  createChartScene('child-percentile', 'family&profile=Maya'),
  createChartScene('child-bmi', 'family&profile=Maya', ['BMI']),
  createChartScene('child-weight', 'family&profile=Maya', ['Weight']),
  createChartScene('child-height', 'family&profile=Theo', ['Height']),
  createChartScene('child-extreme-percentile', 'edge-cases&profile=Extremes'),
  createChartScene('child-extreme-bmi', 'edge-cases&profile=Extremes', ['BMI']),
  createChartScene('child-single', 'edge-cases&profile=Newcomer', ['BMI', '3 months']),
  {
    name: 'trends-none-in-period',
    url: '/trends?plus&diary=edge-cases&profile=Lapsed',
    expectedText: 'Nothing in this period',
  },
  {
    name: 'trends-empty',
    url: '/trends?plus&diary=edge-cases&profile=Empty',
    expectedText: 'No entries yet',
  },
  { name: 'trends-locked', url: '/trends?diary=family', expectedText: 'Unlock with Plus' },
  { name: 'report', url: '/report?plus&diary=family&profile=Theo', expectedText: 'Share PDF' },
  { name: 'report-locked', url: '/report?diary=family', expectedText: 'Unlock with Plus' },
  { name: 'goals', url: '/goals?plus&diary=family', expectedText: /^Between/ },
  {
    name: 'goals-widest',
    url: '/goals?plus&diary=edge-cases',
    expectedText: 'over two years away',
  },
  {
    name: 'goals-few-entries',
    url: '/goals?plus&diary=edge-cases&profile=Single',
    expectedText: 'No forecast yet',
  },
  {
    name: 'goals-date-passed',
    url: '/goals?plus&diary=edge-cases&profile=Flat',
    expectedText: 'has passed',
  },
  {
    name: 'goals-reached',
    url: '/goals?plus&diary=edge-cases&profile=Reached',
    expectedText: 'Target reached',
  },
  {
    name: 'goals-maintaining',
    url: '/goals?plus&diary=edge-cases&profile=Senior',
    expectedText: 'Holding steady',
  },
  {
    name: 'goals-none',
    url: '/goals?plus&diary=edge-cases&profile=Gaps',
    expectedText: 'No goal set',
  },
  {
    name: 'goals-empty',
    url: '/goals?plus&diary=edge-cases&profile=Empty',
    expectedText: 'No entries yet',
  },
  { name: 'goals-locked', url: '/goals?diary=family', expectedText: 'Unlock with Plus' },
  { name: 'goal-form', url: '/goal?plus&diary=family', expectedText: 'Save goal' },
  {
    name: 'goal-form-too-low',
    url: '/goal?plus&diary=family',
    prepare: (page) => fillField(page, 'Target weight in kilograms', '50'),
    expectedText: 'below the healthy range',
  },
];
