import {
  formatSiteTime,
  formatTemperature,
  formatTemperatureLimits,
  getSiteTimeOfDay,
  REPORT_RECORD_TYPE_NAMES,
  type CheckResult,
  type ReportContext,
  type SafetyRecord,
} from '@lidmark/domain';
import type { PdfText } from '../pdf/pdfTheme';

export function createCaption(text: string): PdfText {
  return { text, style: 'caption', color: 'secondary' };
}

export function createTimeCell(instant: number, { site }: ReportContext): PdfText[] {
  return [
    { text: formatSiteTime(instant, site, 'd MMM yyyy') },
    createCaption(getSiteTimeOfDay(instant, site)),
  ];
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

export function createTargetCell(record: SafetyRecord, { site }: ReportContext): PdfText[] {
  const typeName = REPORT_RECORD_TYPE_NAMES[record.type];
  const limits = formatTemperatureLimits(record, site.temperatureUnit);
  const caption = record.type === 'temperature' && limits !== '' ? limits : typeName;
  return [{ text: record.target }, createCaption(caption)];
}
