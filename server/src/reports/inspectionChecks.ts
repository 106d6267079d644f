import {
  flatMapPages,
  formatCalendarDate,
  formatTemperatureLimits,
  getSiteTimeOfDay,
  readCheckDays,
  type Check,
  type CheckDay,
  type CheckStatus,
  type ReportContext,
  type ResolvedRecord,
} from '@lidmark/domain';
import type { PdfRow } from '../pdf/PdfTable';
import type { PdfText } from '../pdf/pdfTheme';
import {
  createAuthorCell,
  createCaption,
  createResultText,
  formatReading,
} from './inspectionCells';
import type { InspectionSection } from './inspectionSections';

const STATUS_TEXTS: Record<CheckStatus, PdfText> = {
  upcoming: { text: 'Not yet due', color: 'secondary' },
  due: { text: 'Due now', color: 'secondary' },
  overdue: { text: 'Overdue', style: 'strong', color: 'warning' },
  missed: { text: 'Missed', style: 'strong', color: 'warning' },
  done: { text: 'Done' },
};

function toRecordRow(
  { original, latest }: ResolvedRecord,
  isLate: boolean,
  context: ReportContext,
): PdfRow {
  const { site } = context;
  const timeText = getSiteTimeOfDay(original.at, site);
  return {
    fill: latest.result === 'fail' ? 'dangerTint' : undefined,
    cells: [
      getSiteTimeOfDay(original.scheduledAt ?? original.at, site),
      [{ text: original.target }, createCaption(latest.note)],
      formatTemperatureLimits(original, site.temperatureUnit),
      formatReading(latest, context),
      [createResultText(latest.result), createCaption(latest === original ? '' : 'Corrected')],
      isLate ? [{ text: `${timeText} late`, style: 'strong', color: 'warning' }] : timeText,
      createAuthorCell(original, context),
    ],
  };
}

function toCheckRow(check: Check, context: ReportContext): PdfRow {
  if (check.record) return toRecordRow(check.record, check.isLate, context);
  const { site } = context;
  const isBehind = check.status === 'missed' || check.status === 'overdue';
  return {
    fill: isBehind ? 'warningTint' : undefined,
    cells: [
      getSiteTimeOfDay(check.scheduledAt, site),
      check.target,
      formatTemperatureLimits(check, site.temperatureUnit),
      '',
      [STATUS_TEXTS[check.status]],
    ],
  };
}

function listDayRows({ date, isClosed, checks, extraRecords }: CheckDay, context: ReportContext) {
  const rows = [
    ...checks.map((check) => toCheckRow(check, context)),
    ...extraRecords.map((record) => toRecordRow(record, false, context)),
  ];
  const dateText = formatCalendarDate(date, 'EEEE d MMMM yyyy');
  if (isClosed) return [`${dateText} · Closed`, ...rows];
  return rows.length === 0 ? [] : [dateText, ...rows];
}

export function buildScheduledCheckSection(context: ReportContext): InspectionSection {
  return {
    title: 'Scheduled checks',
    description: `A check is late when it is logged 30 minutes or more after its time. A working day now ends at ${context.settings.workingDayEnd}.`,
    columns: [
      { heading: 'Due', width: 40 },
      { heading: 'Check', width: 138 },
      { heading: 'Limits', width: 82 },
      { heading: 'Reading', width: 54 },
      { heading: 'Result', width: 61 },
      { heading: 'Logged', width: 58 },
      { heading: 'By', width: 90 },
    ],
    rows: flatMapPages(readCheckDays(context), (day) => listDayRows(day, context)),
  };
}
