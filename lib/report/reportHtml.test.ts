import {
  ADULT,
  CHILD,
  createMeasurement,
  CURRENT_DATE,
  METRIC_LOCALE,
} from '@/test/support/testData';
import { createLinearSeries } from '@/test/support/weightSeries';

import { createReportHtml } from './reportHtml';

function createHtml(details, entries) {
  return createReportHtml(
    { profile: { weightUnit: 'kg', heightUnit: 'cm', ...details }, entries },
    CURRENT_DATE,
    METRIC_LOCALE,
  );
}

it('escapes the name', () => {
  const html = createHtml({ ...ADULT, name: '<img src="x"> & co' }, createLinearSeries(1, 1, 0));

  expect(html).toContain('<h1>&lt;img src=&quot;x&quot;&gt; &amp; co</h1>');
});

it.each([
  [60, 60],
  [61, 3],
])('lists %i daily entries in %i table rows', (entryCount, rowCount) => {
  expect(createHtml(ADULT, createLinearSeries(entryCount, 1, 0)).match(/<tr><td>/g)).toHaveLength(
    rowCount,
  );
});

it('adds kilograms to a weight in stones', () => {
  expect(createHtml({ ...ADULT, weightUnit: 'st' }, createLinearSeries(1, 1, 0))).toContain(
    '12 st 8.4 lb (80.0 kg)',
  );
});

it('gives a child the percentile and no adult range or trend', () => {
  const html = createHtml(CHILD, [createMeasurement(CURRENT_DATE, 25, 125)]);

  expect(html).toContain('<dt>Percentile</dt><dd>54.0</dd>');
  expect(html).not.toMatch(/Healthy range|trend/);
});
