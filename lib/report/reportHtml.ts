import escapeHtml from 'escape-html';

import { createChart } from '@/lib/chart/createChart';
import { createMetric } from '@/lib/chart/metrics';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { ProfileWithEntries } from '@/lib/diary/types';
import { formatDate } from '@/lib/format/dateFormat';
import { formatEntryCount } from '@/lib/format/numberFormat';
import { SEX_LABELS } from '@/lib/format/profileFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import { FULL_DISCLAIMER, SOURCES } from '@/lib/sources/sources';

import { renderChartSvg } from './chartSvg';
import {
  getEntryFields,
  getLatestResultFields,
  isMonthlyTable,
  REPORT_METHODS,
  selectTableEntries,
  type ReportField,
} from './reportContent';
import { REPORT_STYLESHEET } from './reportLayout';

/** All variable text reaches the document through this function. */
function renderText(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderTable(rows: ReportField[][]): string {
  const headerCells = (rows[0] ?? []).map(({ label }) => renderText('th', label));
  const bodyRows = rows.map(
    (fields) => `<tr>${fields.map(({ value }) => renderText('td', value)).join('')}</tr>`,
  );
  return `<table><thead><tr>${headerCells.join('')}</tr></thead><tbody>${bodyRows.join('')}</tbody></table>`;
}

/** Returns a self-contained document. Throws if `entries` is empty. */
export function createReportHtml(
  { profile, entries }: ProfileWithEntries,
  currentDate: CalendarDate,
  locale: DeviceLocale,
): string {
  const latestEntry = entries.at(-1);
  if (!latestEntry) throw new RangeError('entries must not be empty');

  const method = REPORT_METHODS[profile.kind];
  const metric = createMetric(profile.kind === 'adult' ? 'weight' : 'bmi', profile, locale);
  const chart = createChart({
    profile,
    entries,
    goal: null,
    metric,
    period: 'All',
    currentDate,
    locale,
  });
  const resultTiles = getLatestResultFields(profile, latestEntry, locale).map(
    ({ label, value }) => `<div>${renderText('dt', label)}${renderText('dd', value)}</div>`,
  );
  const sourceItems = SOURCES.filter(({ id }) => method.sourceIds.includes(id)).map(
    ({ title, publisher, year, url }) =>
      renderText('li', `${title}. ${publisher}, ${year}. ${url}`),
  );
  const subtitle = [
    SEX_LABELS[profile.sex],
    `Born ${formatDate(profile.birthDate, 'long', locale)}`,
    `Prepared ${formatDate(currentDate, 'long', locale)}`,
  ].join(' · ');
  const entryCountText = formatEntryCount(entries.length, locale);

  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>Stonecrop report</title><style>${REPORT_STYLESHEET}</style></head>
<body>
  <header><strong>Stonecrop · BMI report</strong>${renderText('h1', profile.name)}${renderText('p', subtitle)}</header>
  <section><h2>Latest result</h2><dl>${resultTiles.join('')}</dl></section>
  <section>${renderText('h2', method.chartTitle)}${renderChartSvg(chart)}</section>
  ${renderText('h2', isMonthlyTable(entries) ? `Last entry of each month (${entryCountText} in all)` : entryCountText)}
  ${renderTable(selectTableEntries(entries).map((entry) => getEntryFields(profile, entry, locale)))}
  <section><h2>Method</h2><p>Measurements are self-reported.</p>${renderText('p', method.text)}<p>${renderText('strong', FULL_DISCLAIMER)}</p></section>
  <section><h2>Sources</h2><ul>${sourceItems.join('')}</ul></section>
</body>
</html>`;
}
