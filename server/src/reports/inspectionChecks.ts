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
} from '@lidmark/domain';
import type { PdfRow } from '../pdf/PdfTable';
import type { PdfText } from '../pdf/pdfTheme';
import { createCaption, createResultText, formatReading } from './inspectionCells';
import type { InspectionSection } from './inspectionSections';

const STATUS_TEXTS: Record<CheckStatus, PdfText> = {
  upcoming: { text: 'Not yet due', color: 'secondary' },
  due: { text: 'Due now', color: 'secondary' },
  overdue: { text: 'Overdue', style: 'strong', color: 'warning' },
  missed: { text: 'Missed', style: 'strong', color: 'warning' },
  done: { text: 'Done' },
};

function toCheckRow(check: Check, context: ReportContext): PdfRow {
  const { site, getPersonName } = context;
  const scheduleCells = [
    getSiteTimeOfDay(check.scheduledAt, site),
    check.target,
    formatTemperatureLimits(check, site.temperatureUnit),
  ];
  if (!check.record) {
    const isBehind = check.status === 'missed' || check.status === 'overdue';
    const cells = [...scheduleCells, '', [STATUS_TEXTS[check.status]]];
    return { cells, fill: isBehind ? 'warningTint' : undefined };
  }
  const { original, latest } = check.record;
  const timeText = getSiteTimeOfDay(original.at, site);
  return {
    fill: latest.result === 'fail' ? 'dangerTint' : undefined,
    cells: [
      ...scheduleCells,
      formatReading(latest, context),
      [createResultText(latest.result), createCaption(latest === original ? '' : 'Corrected')],
      check.isLate ? [{ text: `${timeText} late`, style: 'strong', color: 'warning' }] : timeText,
      getPersonName(original.userId),
    ],
  };
}

function listDayRows({ date, isClosed, checks }: CheckDay, context: ReportContext) {
  const dateText = formatCalendarDate(date, 'EEEE d MMMM yyyy');
  if (!isClosed && checks.length === 0) return [];
  const title = isClosed ? `${dateText} · Closed` : dateText;
  return [title, ...checks.map((check) => toCheckRow(check, context))];
}

export function buildScheduledCheckSection(context: ReportContext): InspectionSection {
  return {
    title: 'Scheduled checks',
    description: `A check is late when it is logged 30 minutes or more after its time. A working day ends at ${context.settings.workingDayEnd}.`,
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
