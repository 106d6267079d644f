import {
  formatSiteTime,
  formatTemperature,
  formatTemperatureLimits,
  getLatestRecord,
  getSiteTimeOfDay,
  HOUR_MS,
  REPORT_RECORD_TYPE_NAMES,
  type CheckResult,
  type RecordEntry,
  type ReportContext,
  type SafetyRecord,
} from '@lidmark/domain';
import type { PdfText } from '../pdf/pdfTheme';

/** A record that arrives later than this shows its server time too. */
const NOTABLE_SYNC_DELAY_MS = HOUR_MS;

export function createCaption(text: string): PdfText {
  return { text, style: 'caption', color: 'secondary' };
}

export function createTimeCell(instant: number, { site }: ReportContext): PdfText[] {
  return [
    { text: formatSiteTime(instant, site, 'd MMM yyyy') },
    createCaption(getSiteTimeOfDay(instant, site)),
  ];
}

/** The time of a record comes from the phone, so a late arrival is shown beside its author. */
export function createAuthorCell(record: SafetyRecord, context: ReportContext): PdfText[] {
  const author = { text: context.getPersonName(record.userId) };
  if (record.updatedAt - record.at <= NOTABLE_SYNC_DELAY_MS) return [author];
  const timeText = formatSiteTime(record.updatedAt, context.site, 'd MMM HH:mm');
  return [author, createCaption(`Synced ${timeText}`)];
}

export function createResultText(result: CheckResult): PdfText {
  return result === 'pass'
    ? { text: 'Pass', style: 'strong', color: 'success' }
    : { text: 'Fail', style: 'strong', color: 'danger' };
}

export function formatReading({ value }: SafetyRecord, { site }: ReportContext): string {
  return value === null ? '' : formatTemperature(value, site.temperatureUnit);
}

export function createOutcomeCell(record: SafetyRecord, context: ReportContext): PdfText[] {
  return [createResultText(record.result), { text: formatReading(record, context) }];
}

export function createNoteCell(entry: RecordEntry): PdfText[] {
  const latest = getLatestRecord(entry);
  return [
    { text: latest.note },
    createCaption(latest === entry ? '' : 'Corrected: see Corrections'),
    createCaption(latest.photoId === null ? '' : 'Photo in the app'),
  ];
}

export function createTargetCell(record: SafetyRecord, { site }: ReportContext): PdfText[] {
  const typeName = REPORT_RECORD_TYPE_NAMES[record.type];
  const limits = formatTemperatureLimits(record, site.temperatureUnit);
  const caption = record.type === 'temperature' && limits !== '' ? limits : typeName;
  return [{ text: record.target }, createCaption(caption)];
}
