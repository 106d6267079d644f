import {
  countElapsedMinutes,
  describeCoolingLogRule,
  formatTemperature,
  getCoolingRecordId,
  toTimeSpan,
  type CoolingLog,
  type Pages,
  type ReportContext,
  type SafetyRecord,
} from '@lidmark/domain';
import type { PdfRow } from '../pdf/PdfTable';
import type { PdfText } from '../pdf/pdfTheme';
import { createCaption, createResultText, createTimeCell, formatReading } from './inspectionCells';
import { listRecordColumns, type InspectionSection } from './inspectionSections';

const UNFINISHED_TEXT: PdfText = { text: 'Not finished', style: 'strong', color: 'warning' };

function listReadingTexts(log: CoolingLog, { site }: ReportContext): PdfText[] {
  return log.readings.flatMap((reading, index) => {
    const temperatureText = formatTemperature(reading.valueC, site.temperatureUnit);
    const timeText =
      index === 0 ? 'at the start' : `after ${countElapsedMinutes(log, reading)} min`;
    return [{ text: `${temperatureText} ${timeText}` }, createCaption(reading.note)];
  });
}

/** `correction` is the record that `log.latestCorrection` names. */
function toCoolingRow(
  log: CoolingLog,
  correction: SafetyRecord | undefined,
  context: ReportContext,
): PdfRow {
  const { result } = log;
  const correctionText = correction
    ? `Final reading corrected to ${formatReading(correction, context)}: see Corrections`
    : '';
  const userIds = [...new Set(log.readings.map(({ userId }) => userId))];
  const finishedFill = result === 'fail' ? 'dangerTint' : undefined;
  return {
    fill: result === null ? 'warningTint' : finishedFill,
    cells: [
      createTimeCell(log.startedAt, context),
      [
        { text: log.name },
        createCaption(describeCoolingLogRule(log, context.site.temperatureUnit)),
      ],
      [result === null ? UNFINISHED_TEXT : createResultText(result)],
      [...listReadingTexts(log, context), createCaption(correctionText)],
      userIds.map((userId) => ({ text: context.getPersonName(userId) })),
    ],
  };
}

async function* readCoolingRows(context: ReportContext): Pages<PdfRow> {
  const { source, range, site } = context;
  for await (const logs of source.readCoolingLogs(toTimeSpan(range, site))) {
    const correctedLogs = logs.filter(({ latestCorrection }) => latestCorrection !== null);
    const corrections = await source.readCorrections(
      correctedLogs.map(({ id }) => getCoolingRecordId(id)),
    );
    yield logs.map((log) => {
      const correction = corrections.find(({ id }) => id === log.latestCorrection?.id);
      return toCoolingRow(log, correction, context);
    });
  }
}

export function buildCoolingSection(context: ReportContext): InspectionSection {
  return {
    title: 'Cooling',
    description: 'Hot food that was cooled for storage, with every reading.',
    columns: listRecordColumns('Food', 'Readings'),
    rows: readCoolingRows(context),
  };
}
