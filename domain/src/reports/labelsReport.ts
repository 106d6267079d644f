import { formatAllergens, formatCount, formatLabelCode, UNIT_NAMES } from '../common';
import {
  createCountFigure,
  defineReport,
  formatCsvTime,
  formatYesNo,
  listTimeColumns,
  type ReportColumn,
} from './defineReport';
import type { PreviewRow, ReportChart } from './schema';
import { toTimeSpan, type PrintAttributes, type PrintEntry, type ReportContext } from './source';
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

function getPrintKind(entry: PrintAttributes): keyof typeof PRINT_KIND_NAMES {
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
async function readSummary(context: ReportContext) {
  const { source, range, site } = context;
  const timeline = new Timeline(context, chooseInterval(range), 2);
  const groups = await source.readPrintGroups(toTimeSpan(range, site), timeline.periodStarts);
  const counts = { prints: 0, labels: 0, reprints: 0, overrides: 0, customItems: 0 };
  for (const group of groups) {
    const { printCount, labelCount } = group;
    const isReprint = getPrintKind(group) === 'reprint';
    timeline.addAmount(group.at, isReprint ? 1 : 0, labelCount);
    counts.prints += printCount;
    counts.labels += labelCount;
    if (isReprint) counts.reprints += printCount;
    if (group.isFirstPrint && group.isExpiryOverridden) counts.overrides += printCount;
    if (group.isFirstPrint && group.isCustomItem) counts.customItems += printCount;
  }
  return {
    rowCount: counts.prints,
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
  readSummary,
});
