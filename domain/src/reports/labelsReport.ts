import { formatAllergens, formatCount, formatLabelCode, UNIT_NAMES } from '../common';
import {
  createCountFigure,
  defineReport,
  formatCsvTime,
  formatYesNo,
  listTimeColumns,
  type ReportColumn,
  type ReportSummary,
} from './defineReport';
import type { PreviewRow, ReportChart } from './schema';
import { toTimeSpan, type Pages, type PrintEntry, type ReportContext } from './source';
import { chooseInterval, findHighestBar, sumValues, Timeline } from './Timeline';

const PRINT_KIND_NAMES = {
  new: 'New',
  reprint: 'Reprint',
  opened: 'Opened',
  frozen: 'Frozen',
  thawed: 'Thawed',
  copy: 'Extra copy',
  correction: 'Corrected',
};

function getPrintKind(entry: PrintEntry): keyof typeof PRINT_KIND_NAMES {
  if (entry.correctedAllergens !== null) return 'correction';
  if (!entry.isFirstPrint) return 'copy';
  // A successor inherits reprintCount and stage, so only an increase marks a reprint.
  if (entry.reprintCount > (entry.parentReprintCount ?? 0)) return 'reprint';
  return entry.stage ?? 'new';
}

function listColumns({ site, getPersonName }: ReportContext): ReportColumn<PrintEntry>[] {
  return [
    ...listTimeColumns(site),
    ['Item', ({ itemNameSnapshot }) => itemNameSnapshot],
    ['Labels', ({ copies }) => copies],
    ['Kind', (entry) => PRINT_KIND_NAMES[getPrintKind(entry)]],
    ['Printed by', ({ userId }) => getPersonName(userId)],
    ['Batch quantity', ({ quantity }) => quantity],
    ['Unit', ({ unit }) => UNIT_NAMES[unit]],
    ['Prepared', ({ preparedAt }) => formatCsvTime(preparedAt, site)],
    ['Use by', ({ expiresAt }) => formatCsvTime(expiresAt, site)],
    ['First prepared', ({ firstPreparedAt }) => formatCsvTime(firstPreparedAt, site)],
    ['Times reprinted', ({ reprintCount }) => reprintCount],
    ['Use-by overridden', ({ isExpiryOverridden }) => formatYesNo(isExpiryOverridden)],
    ['Custom item', ({ isCustomItem }) => formatYesNo(isCustomItem)],
    ['Printed by mistake', ({ discardReason }) => formatYesNo(discardReason === 'misprint')],
    ['Allergens', (entry) => formatAllergens(entry.correctedAllergens ?? entry.allergensSnapshot)],
    ['Label code', ({ labelCode }) => formatLabelCode(labelCode)],
    ['Site', () => site.name],
  ];
}

function toPreviewRow(entry: PrintEntry, { getPersonName }: ReportContext): PreviewRow {
  const kind = getPrintKind(entry);
  const details = [
    getPersonName(entry.userId),
    ...(entry.isExpiryOverridden ? ['Use-by overridden'] : []),
    ...(entry.isCustomItem ? ['Custom item'] : []),
  ];
  return {
    at: entry.at,
    subject: entry.itemNameSnapshot,
    subjectDetail: details.join(' · '),
    outcome: formatCount(entry.copies ?? 0, 'label'),
    outcomeDetail: PRINT_KIND_NAMES[kind],
    tone: kind === 'reprint' || entry.isExpiryOverridden ? 'warning' : 'neutral',
  };
}

function buildLabelChart(timeline: Timeline): ReportChart {
  const bars = timeline.listPeriods().map((period) => {
    const labelCount = sumValues(period);
    const isIdle = period.isClosedDay && labelCount === 0;
    return { ...period, valueText: isIdle ? 'Closed' : formatCount(labelCount, 'label') };
  });
  const highestBar = findHighestBar(bars);
  const maxValue = highestBar ? sumValues(highestBar) : 0;
  return {
    title: `Labels by ${timeline.interval}`,
    summary: highestBar
      ? `Busiest: ${highestBar.label}, ${highestBar.valueText}.`
      : 'No labels in this range.',
    layout: 'columns',
    series: ['labels', 'reprints'],
    maxValue,
    maxValueText: String(maxValue),
    bars,
  };
}

/** Reprints, overrides and custom items count batches, whatever their number of copies. */
async function summarizeEntries(
  pages: Pages<PrintEntry>,
  context: ReportContext,
): Promise<ReportSummary> {
  const timeline = new Timeline(context, chooseInterval(context.range), 2);
  const counts = { labels: 0, reprints: 0, overrides: 0, customItems: 0 };
  for await (const page of pages) {
    for (const entry of page) {
      const isReprint = getPrintKind(entry) === 'reprint';
      timeline.addAmount(entry.at, isReprint ? 1 : 0, entry.copies ?? 0);
      counts.labels += entry.copies ?? 0;
      if (isReprint) counts.reprints += 1;
      if (entry.isFirstPrint && entry.isExpiryOverridden) counts.overrides += 1;
      if (entry.isFirstPrint && entry.isCustomItem) counts.customItems += 1;
    }
  }
  return {
    figures: [
      createCountFigure(counts.labels, 'Label printed', 'Labels printed'),
      createCountFigure(counts.reprints, 'Reprint', 'Reprints'),
      createCountFigure(counts.overrides, 'Use-by override', 'Use-by overrides'),
      createCountFigure(counts.customItems, 'Custom item', 'Custom items'),
    ],
    chart: buildLabelChart(timeline),
    notes: [],
  };
}

export const labelsReport = defineReport({
  readEntries: ({ source, range, site }) => source.readPrints(toTimeSpan(range, site)),
  listColumns,
  toPreviewRow,
  summarizeEntries,
});
