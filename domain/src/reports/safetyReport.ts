import { formatCalendarDate, formatCount, formatSiteTime } from '../common';
import { convertFromCelsius, formatTemperature } from '../records/temperature';
import {
  createCountFigure,
  defineReport,
  formatCsvTime,
  formatShare,
  formatYesNo,
  listTimeColumns,
  type ReportColumn,
  type ReportSummary,
} from './defineReport';
import {
  countChecks,
  countRecords,
  readRecordEntries,
  REPORT_RECORD_TYPE_NAMES,
  type RecordEntry,
} from './safetyEntries';
import type { PreviewRow, ReportChart } from './schema';
import { toTimeSpan, type ReportContext } from './source';
import { chooseInterval, Timeline } from './Timeline';

const MAX_NOTE_ITEM_COUNT = 5;

function listColumns({ site, getPersonName }: ReportContext): ReportColumn<RecordEntry>[] {
  const unit = site.temperatureUnit;
  function toSiteUnit(valueC: number | null): number | null {
    return valueC === null ? null : convertFromCelsius(valueC, unit);
  }
  return [
    ...listTimeColumns(site),
    ['Type', ({ type }) => REPORT_RECORD_TYPE_NAMES[type]],
    ['Location or equipment', ({ target }) => target],
    [`Reading (°${unit})`, ({ value }) => toSiteUnit(value)],
    [`Minimum (°${unit})`, ({ minC }) => toSiteUnit(minC)],
    [`Maximum (°${unit})`, ({ maxC }) => toSiteUnit(maxC)],
    ['Result', ({ result }) => (result === 'pass' ? 'Pass' : 'Fail')],
    ['Note', ({ note }) => note],
    ['Recorded by', ({ userId }) => getPersonName(userId)],
    ['Scheduled for', ({ scheduledAt }) => formatCsvTime(scheduledAt, site)],
    ['Photo', ({ photoId }) => formatYesNo(photoId !== null)],
    ['Corrected later', ({ corrections }) => formatYesNo(corrections.length > 0)],
    ['Correction reason', ({ correctionReason }) => correctionReason],
    ['Corrects record', ({ correctsId }) => correctsId],
    ['Record', ({ id }) => id],
    ['Received by server', ({ updatedAt }) => formatCsvTime(updatedAt, site)],
    ['Site', () => site.name],
  ];
}

function toPreviewRow(entry: RecordEntry, { site, getPersonName }: ReportContext): PreviewRow {
  const kind = entry.correctsId === null ? REPORT_RECORD_TYPE_NAMES[entry.type] : 'Correction';
  const reading = entry.value === null ? '' : formatTemperature(entry.value, site.temperatureUnit);
  const isCorrected = entry.corrections.length > 0;
  const tone = entry.result === 'pass' ? 'success' : 'danger';
  return {
    at: entry.at,
    subject: entry.target,
    subjectDetail: `${kind} · ${getPersonName(entry.userId)}`,
    outcome: entry.result === 'pass' ? 'Pass' : 'Fail',
    outcomeDetail: isCorrected ? 'Corrected' : reading,
    tone: isCorrected ? 'neutral' : tone,
  };
}

function buildPassRateChart(timeline: Timeline): ReportChart {
  const bars = timeline.listPeriods().map(({ label, isClosedDay, values }) => {
    const [passCount = 0, failCount = 0] = values;
    const count = passCount + failCount;
    const emptyText = isClosedDay ? 'Closed' : 'No records';
    return {
      label,
      isClosedDay,
      valueText: count === 0 ? emptyText : `${passCount} of ${count} passed`,
      values: values.map((value) => (count === 0 ? 0 : (value * 100) / count)),
    };
  });
  const barsWithFails = bars.filter(({ values }) => values[1] !== 0);
  const [lowestBar] = [...barsWithFails].sort((a, b) => (a.values[0] ?? 0) - (b.values[0] ?? 0));
  return {
    title: `Pass rate by ${timeline.interval}`,
    summary: lowestBar
      ? `${formatCount(barsWithFails.length, timeline.interval)} had a fail. Lowest: ${lowestBar.label}, ${lowestBar.valueText}.`
      : 'No fails in this range.',
    layout: 'columns',
    series: ['pass', 'fail'],
    maxValue: 100,
    maxValueText: '100%',
    bars,
  };
}

/** Lists the first few of `count` things, as `a, b and 3 more`. */
function formatSample(texts: string[], count: number): string {
  const shownTexts = texts.slice(0, MAX_NOTE_ITEM_COUNT);
  const suffix = count > shownTexts.length ? ` and ${count - shownTexts.length} more` : '';
  return shownTexts.join(', ') + suffix;
}

/** An unfinished cooling log has no record yet, so it is a note instead of a CSV row. */
async function describeUnfinishedCooling({ source, range, site }: ReportContext) {
  const texts: string[] = [];
  let count = 0;
  for await (const logs of source.readCoolingLogs(toTimeSpan(range, site))) {
    for (const { name, startedAt } of logs.filter(({ result }) => result === null)) {
      count += 1;
      if (count > MAX_NOTE_ITEM_COUNT) continue;
      texts.push(`${name} (started ${formatSiteTime(startedAt, site, 'd MMM HH:mm')})`);
    }
  }
  if (count === 0) return [];
  const title = `${formatCount(count, 'cooling log')} not finished`;
  return [{ title, detail: formatSample(texts, count) }];
}

function describeClosedDays(closedDates: string[]) {
  if (closedDates.length === 0) return [];
  const texts = closedDates.map((date) => formatCalendarDate(date, 'EEE d MMM'));
  const title = `Closed on ${formatCount(closedDates.length, 'day')}`;
  return [{ title, detail: formatSample(texts, closedDates.length) }];
}

async function readSummary(context: ReportContext): Promise<ReportSummary & { rowCount: number }> {
  const { source, range, site } = context;
  const timeline = new Timeline(context, chooseInterval(range), 2);
  const [groups, checks] = await Promise.all([
    source.readRecordGroups(toTimeSpan(range, site), timeline.periodStarts),
    countChecks(context),
  ]);
  const counts = countRecords(groups);
  // A corrected observation stays on its original day.
  for (const { at, isCorrection, latestResult, recordCount } of groups) {
    if (!isCorrection) timeline.addAmount(at, latestResult === 'pass' ? 0 : 1, recordCount);
  }
  return {
    rowCount: counts.rows,
    figures: [
      {
        label: 'Pass rate',
        value: formatShare(counts.pass, counts.pass + counts.fail),
        tone: 'neutral',
      },
      createCountFigure(counts.fail, 'Fail', 'Fails', 'danger'),
      { label: 'Checks done', value: formatShare(checks.done, checks.expected), tone: 'neutral' },
      createCountFigure(checks.missed, 'Missed check', 'Missed checks', 'warning'),
    ],
    chart: buildPassRateChart(timeline),
    notes: [
      ...(await describeUnfinishedCooling(context)),
      ...describeClosedDays(checks.closedDates),
    ],
  };
}

export const safetyReport = defineReport({
  readEntries: readRecordEntries,
  listColumns,
  toPreviewRow,
  readSummary,
});
