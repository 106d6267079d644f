import {
  canConvertUnit,
  formatCount,
  formatLabelCode,
  formatQuantity,
  fromBaseAmount,
  roundQuantity,
  toBaseAmount,
  UNIT_NAMES,
  type Unit,
} from '../common';
import {
  createCountFigure,
  defineReport,
  formatCsvTime,
  listTimeColumns,
  type ReportColumn,
  type ReportSummary,
} from './defineReport';
import { CHART_SERIES_NAMES, type PreviewRow, type ReportChart } from './schema';
import {
  flatMapPages,
  toTimeSpan,
  type DiscardEntry,
  type OpenBatchEntry,
  type Pages,
  type ReportContext,
} from './source';
import { sumValues } from './Timeline';

const MAX_CHART_ITEM_COUNT = 8;
const WASTE_CAUSES = ['expired', 'spoiled', 'dropped', 'recalled', 'other', 'unclosed'] as const;

/** One unit for each dimension. Quantities of different dimensions are never added. */
const TOTAL_UNITS = [
  { unit: 'kg', label: 'By weight' },
  { unit: 'l', label: 'By volume' },
  { unit: 'portion', label: 'Portions' },
  { unit: 'each', label: 'Single items' },
] as const;

interface WasteEntry extends Omit<OpenBatchEntry, 'remaining'> {
  at: number;
  quantity: number;
  cause: (typeof WASTE_CAUSES)[number];
  status: 'Discarded' | 'Partly discarded' | 'Expired, not closed';
  userId: string | null;
}

function listDiscardedWaste(discard: DiscardEntry): WasteEntry[] {
  const { reason, appliedQuantity, type } = discard;
  // A superseded event has an appliedQuantity of 0.
  if (reason === 'misprint' || reason === 'alreadyUsed' || appliedQuantity === 0) return [];
  const status = type === 'partialDiscard' ? 'Partly discarded' : 'Discarded';
  return [{ ...discard, quantity: appliedQuantity, cause: reason ?? 'other', status }];
}

function toUnclosedWaste(batch: OpenBatchEntry): WasteEntry {
  return {
    ...batch,
    at: batch.expiresAt,
    quantity: batch.remaining,
    cause: 'unclosed',
    status: 'Expired, not closed',
    userId: null,
  };
}

async function* readEntries({ source, range, site, now }: ReportContext): Pages<WasteEntry> {
  const span = toTimeSpan(range, site);
  const elapsedSpan = { ...span, endsAt: Math.min(span.endsAt, now) };
  yield* flatMapPages(source.readDiscards(span), listDiscardedWaste);
  yield* flatMapPages(source.readOpenBatches(elapsedSpan), (batch) => [toUnclosedWaste(batch)]);
}

function listColumns({ site, getPersonName }: ReportContext): ReportColumn<WasteEntry>[] {
  return [
    ...listTimeColumns(site),
    ['Item', ({ itemNameSnapshot }) => itemNameSnapshot],
    ['Quantity', ({ quantity }) => quantity],
    ['Unit', ({ unit }) => UNIT_NAMES[unit]],
    ['Reason', ({ cause }) => CHART_SERIES_NAMES[cause === 'unclosed' ? 'expired' : cause]],
    ['Status', ({ status }) => status],
    ['Discarded by', ({ userId }) => userId && getPersonName(userId)],
    ['Use by', ({ expiresAt }) => formatCsvTime(expiresAt, site)],
    ['Label code', ({ labelCode }) => formatLabelCode(labelCode)],
    ['Site', () => site.name],
  ];
}

function toPreviewRow(entry: WasteEntry, { getPersonName }: ReportContext): PreviewRow {
  return {
    at: entry.at,
    subject: entry.itemNameSnapshot,
    subjectDetail: entry.userId === null ? 'Still in stock' : getPersonName(entry.userId),
    outcome: formatQuantity(entry.quantity, entry.unit),
    outcomeDetail: CHART_SERIES_NAMES[entry.cause],
    tone: entry.cause === 'unclosed' ? 'danger' : 'neutral',
  };
}

class WasteTotal {
  /** The number of entries for each of `WASTE_CAUSES`. */
  readonly values = WASTE_CAUSES.map(() => 0);
  private readonly baseAmountsByUnit = new Map<Unit, number>();

  constructor(readonly name: string) {}

  addEntry({ cause, quantity, unit }: WasteEntry): void {
    const causeIndex = WASTE_CAUSES.indexOf(cause);
    this.values[causeIndex] = (this.values[causeIndex] ?? 0) + 1;
    const totalUnit = TOTAL_UNITS.find((total) => canConvertUnit(total.unit, unit))?.unit ?? unit;
    const baseAmount = (this.baseAmountsByUnit.get(totalUnit) ?? 0) + toBaseAmount(quantity, unit);
    this.baseAmountsByUnit.set(totalUnit, baseAmount);
  }

  listQuantities() {
    return TOTAL_UNITS.flatMap(({ unit, label }) => {
      const baseAmount = this.baseAmountsByUnit.get(unit);
      return baseAmount ? [{ unit, label, quantity: fromBaseAmount(baseAmount, unit) }] : [];
    });
  }
}

/** Bars count entries, since one axis cannot compare kilograms with litres. */
function buildWasteChart(itemTotals: WasteTotal[]): ReportChart {
  const topTotals = itemTotals
    .sort((left, right) => sumValues(right) - sumValues(left))
    .slice(0, MAX_CHART_ITEM_COUNT);
  const [topTotal] = topTotals;
  const maxValue = topTotal ? sumValues(topTotal) : 0;
  const bars = topTotals.map((total) => {
    const quantities = total.listQuantities().map((sum) => formatQuantity(sum.quantity, sum.unit));
    return {
      label: total.name,
      valueText: `${quantities.join(' + ')} · ${formatCount(sumValues(total), 'time')}`,
      values: total.values,
      isClosedDay: false,
    };
  });
  return {
    title: 'Waste by item and reason',
    summary: topTotal ? `Wasted most often: ${topTotal.name}.` : 'No waste in this range.',
    layout: 'rows',
    series: [...WASTE_CAUSES],
    maxValue,
    maxValueText: String(maxValue),
    bars,
  };
}

async function summarizeEntries(pages: Pages<WasteEntry>): Promise<ReportSummary> {
  const siteTotal = new WasteTotal('');
  const totalsByItemId = new Map<string, WasteTotal>();
  let unclosedCount = 0;
  for await (const page of pages) {
    for (const entry of page) {
      const itemTotal = totalsByItemId.get(entry.itemId) ?? new WasteTotal(entry.itemNameSnapshot);
      totalsByItemId.set(entry.itemId, itemTotal);
      itemTotal.addEntry(entry);
      siteTotal.addEntry(entry);
      if (entry.cause === 'unclosed') unclosedCount += 1;
    }
  }
  const discardCount = sumValues(siteTotal) - unclosedCount;
  return {
    figures: [
      createCountFigure(discardCount, 'Discard', 'Discards'),
      createCountFigure(unclosedCount, 'Expired, not closed', 'Expired, not closed', 'danger'),
      ...siteTotal.listQuantities().map(({ unit, label, quantity }) => ({
        label,
        value:
          unit === 'kg' || unit === 'l'
            ? formatQuantity(quantity, unit)
            : String(roundQuantity(quantity)),
        tone: 'neutral' as const,
      })),
    ],
    chart: buildWasteChart([...totalsByItemId.values()]),
    notes: [],
  };
}

export const wasteReport = defineReport({
  readEntries,
  listColumns,
  toPreviewRow,
  summarizeEntries,
});
