import { formatQuantity, UNIT_NAMES } from '../common';
import { formatPrice, sumPrices } from '../shopping/prices';
import type { ShoppingLine, ShoppingList } from '../shopping/schema';
import {
  createCountFigure,
  defineReport,
  listTimeColumns,
  type ReportColumn,
  type ReportSummary,
} from './defineReport';
import type { PreviewRow, ReportChart } from './schema';
import { flatMapPages, toTimeSpan, type Pages, type ReportContext } from './source';
import { findHighestBar, sumValues, Timeline } from './Timeline';

const MAX_ROW_BAR_COUNT = 4;

interface PurchaseEntry extends ShoppingLine {
  at: number;
  list: ShoppingList;
}

/** An unticked line of a completed list was not bought. */
function listPurchases(list: ShoppingList): PurchaseEntry[] {
  const { completedAt, deleted, lines } = list;
  if (completedAt === null || deleted) return [];
  return lines.filter(({ checked }) => checked).map((line) => ({ ...line, at: completedAt, list }));
}

function listColumns({ site, getPersonName }: ReportContext): ReportColumn<PurchaseEntry>[] {
  return [
    ...listTimeColumns(site),
    ['Item', ({ name }) => name],
    ['Category', ({ category }) => category],
    ['Quantity bought', ({ purchasedQty, qty }) => purchasedQty ?? qty],
    ['Quantity on list', ({ qty }) => qty],
    ['Unit', ({ unit }) => UNIT_NAMES[unit]],
    [`Price (${site.currency})`, ({ price }) => price],
    ['Bought by', ({ checkedBy }) => checkedBy && getPersonName(checkedBy)],
    ['List', ({ list }) => list.title],
    ['Site', () => site.name],
  ];
}

function toPreviewRow(entry: PurchaseEntry, { site }: ReportContext): PreviewRow {
  return {
    at: entry.at,
    subject: entry.name,
    subjectDetail: entry.list.title,
    outcome: entry.price === null ? 'No price' : formatPrice(entry.price, site.currency),
    outcomeDetail: formatQuantity(entry.purchasedQty ?? entry.qty, entry.unit),
    tone: 'neutral',
  };
}

function buildSpendChart(timeline: Timeline, currency: string): ReportChart {
  const bars = timeline.listPeriods().map((period) => {
    // sumPrices rounds away the floating-point error of the running total.
    const spend = sumPrices(period.values) ?? 0;
    return { ...period, values: [spend], valueText: formatPrice(spend, currency) };
  });
  const highestBar = findHighestBar(bars);
  return {
    title: 'Spend by month',
    summary: highestBar
      ? `Highest: ${highestBar.label}, ${highestBar.valueText}.`
      : 'No prices were entered in this range.',
    layout: bars.length > MAX_ROW_BAR_COUNT ? 'columns' : 'rows',
    series: ['spend'],
    maxValue: highestBar ? sumValues(highestBar) : 0,
    maxValueText: highestBar?.valueText ?? '',
    bars,
  };
}

async function summarizeEntries(
  pages: Pages<PurchaseEntry>,
  context: ReportContext,
): Promise<ReportSummary> {
  const { currency } = context.site;
  const timeline = new Timeline(context, 'month', 1);
  const totals = { lineCount: 0, unpricedCount: 0, listCount: 0 };
  for await (const page of pages) {
    totals.lineCount += page.length;
    totals.listCount += new Set(page.map(({ list }) => list.id)).size;
    for (const { at, price } of page) {
      if (price === null) totals.unpricedCount += 1;
      else timeline.addAmount(at, 0, price);
    }
  }
  const spend = sumPrices(timeline.listPeriods().map(sumValues)) ?? 0;
  return {
    figures: [
      { label: 'Spent', value: formatPrice(spend, currency), tone: 'neutral' },
      createCountFigure(totals.listCount, 'Shopping list', 'Shopping lists'),
      createCountFigure(totals.lineCount, 'Item bought', 'Items bought'),
      createCountFigure(totals.unpricedCount, 'Without a price', 'Without a price', 'warning'),
    ],
    chart: buildSpendChart(timeline, currency),
    notes: [],
  };
}

export const purchasesReport = defineReport({
  readEntries: ({ source, range, site }) =>
    flatMapPages(source.readCompletedLists(toTimeSpan(range, site)), listPurchases),
  listColumns,
  toPreviewRow,
  summarizeEntries,
});
