import { getSiteDate, getSiteTimeOfDay, type SiteZone } from '../common';
import type { CsvRow, PreviewRow, ReportFigure, ReportPreview } from './schema';
import type { Pages, ReportContext } from './source';

const PREVIEW_ROW_COUNT = 20;

export type ReportSummary = Pick<ReportPreview, 'figures' | 'chart' | 'notes'>;

/** A CSV column: its heading, and the function that gives its cell. */
export type ReportColumn<Entry> = [heading: string, getCell: (entry: Entry) => CsvRow[number]];

interface EntryDefinition<Entry> {
  /** One entry is one CSV row. */
  readEntries(context: ReportContext): Pages<Entry>;
  listColumns(context: ReportContext): ReportColumn<Entry>[];
  toPreviewRow(entry: Entry, context: ReportContext): PreviewRow;
}

interface StreamedDefinition<Entry> extends EntryDefinition<Entry> {
  /** Must consume all of `pages` and keep only totals. */
  summarizeEntries(pages: Pages<Entry>, context: ReportContext): Promise<ReportSummary>;
}

/** For a report with too many entries to read for a preview. */
interface AggregatedDefinition<Entry> extends EntryDefinition<Entry> {
  /** `rowCount` is the number of entries of `readEntries`. */
  readSummary(context: ReportContext): Promise<ReportSummary & { rowCount: number }>;
}

export interface Report {
  buildPreview(context: ReportContext): Promise<ReportPreview>;
  listCsvHeadings(context: ReportContext): string[];
  readCsvRows(context: ReportContext): Pages<CsvRow>;
}

async function buildStreamedPreview<Entry>(
  definition: StreamedDefinition<Entry>,
  context: ReportContext,
): Promise<ReportPreview> {
  const rows: PreviewRow[] = [];
  let rowCount = 0;
  async function* readSampledPages(): Pages<Entry> {
    for await (const page of definition.readEntries(context)) {
      const sample = page.slice(0, PREVIEW_ROW_COUNT - rows.length);
      rows.push(...sample.map((entry) => definition.toPreviewRow(entry, context)));
      rowCount += page.length;
      yield page;
    }
  }
  const summary = await definition.summarizeEntries(readSampledPages(), context);
  return { ...summary, rowCount, rows };
}

async function buildAggregatedPreview<Entry>(
  definition: AggregatedDefinition<Entry>,
  context: ReportContext,
): Promise<ReportPreview> {
  const entries: Entry[] = [];
  for await (const page of definition.readEntries(context)) {
    entries.push(...page.slice(0, PREVIEW_ROW_COUNT - entries.length));
    if (entries.length === PREVIEW_ROW_COUNT) break;
  }
  const rows = entries.map((entry) => definition.toPreviewRow(entry, context));
  return { ...(await definition.readSummary(context)), rows };
}

/** The preview and the CSV cover the same entries, so their row counts and totals agree. */
export function defineReport<Entry>(
  definition: StreamedDefinition<Entry> | AggregatedDefinition<Entry>,
): Report {
  return {
    buildPreview: (context) =>
      'readSummary' in definition
        ? buildAggregatedPreview(definition, context)
        : buildStreamedPreview(definition, context),

    listCsvHeadings: (context) => definition.listColumns(context).map(([heading]) => heading),

    async *readCsvRows(context) {
      const columns = definition.listColumns(context);
      for await (const page of definition.readEntries(context)) {
        yield page.map((entry) => columns.map(([, getCell]) => getCell(entry)));
      }
    },
  };
}

/** Formats as `2027-03-31 17:30` in site time, which spreadsheets read in every locale. */
export function formatCsvTime(instant: number | null, zone: SiteZone): string | null {
  if (instant === null) return null;
  return `${getSiteDate(instant, zone)} ${getSiteTimeOfDay(instant, zone)}`;
}

export function listTimeColumns<Entry extends { at: number }>(
  zone: SiteZone,
): ReportColumn<Entry>[] {
  return [
    ['Date', ({ at }) => getSiteDate(at, zone)],
    ['Time', ({ at }) => getSiteTimeOfDay(at, zone)],
  ];
}

export function formatYesNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** Rounds down, so that 100% always means all. */
export function formatShare(count: number, totalCount: number): string {
  return totalCount === 0 ? '–' : `${Math.floor((count * 100) / totalCount)}%`;
}

/** `tone` applies only to a count above 0. */
export function createCountFigure(
  count: number,
  singularLabel: string,
  pluralLabel: string,
  tone: ReportFigure['tone'] = 'neutral',
): ReportFigure {
  const label = count === 1 ? singularLabel : pluralLabel;
  return { label, value: String(count), tone: count > 0 ? tone : 'neutral' };
}
