import {
  compareByTimeAndId,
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

/** `correction` is the newest correction of the log's record, which decides the result. */
function toCoolingRow(
  log: CoolingLog,
  correction: SafetyRecord | undefined,
  context: ReportContext,
): PdfRow {
  const result = correction?.result ?? log.result;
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
    const corrections = await source.readCorrections(logs.map(({ id }) => getCoolingRecordId(id)));
    // A later entry replaces an earlier one, so each record keeps its newest correction.
    const correctionsByRecordId = new Map(
      corrections.sort(compareByTimeAndId).map((record) => [record.correctsId, record]),
    );
    yield logs.map((log) =>
      toCoolingRow(log, correctionsByRecordId.get(getCoolingRecordId(log.id)), context),
    );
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
