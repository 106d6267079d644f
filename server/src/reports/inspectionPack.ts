import type { Readable } from 'node:stream';
import {
  countChecks,
  countRecords,
  createCountFigure,
  formatCount,
  formatDateRange,
  formatShare,
  toTimeSpan,
  type ReportContext,
} from '@lidmark/domain';
import type { Database } from '../database/database';
import { drawFigures, drawSectionHeading, drawTitleBlock } from '../pdf/pdfBlocks';
import { PdfTable } from '../pdf/PdfTable';
import {
  createPdfStream,
  type DrawingSteps,
  type Letterhead,
  type PdfWriter,
} from '../pdf/PdfWriter';
import { buildScheduledCheckSection } from './inspectionChecks';
import { buildCoolingSection } from './inspectionCooling';
import {
  buildCorrectionSection,
  buildDeliveryCheckSection,
  buildDeliverySection,
  buildFailSection,
  buildUnscheduledSection,
  type InspectionSection,
} from './inspectionSections';
import { omitRoutineRecords } from './reportContext';

async function drawSummary(writer: PdfWriter, context: ReportContext): Promise<void> {
  const span = toTimeSpan(context.range, context.site);
  const [checks, records] = await Promise.all([
    countChecks(context),
    context.source.readRecordGroups(span, [span.startsAt]).then(countRecords),
  ]);
  drawFigures(writer, [
    { label: 'Completion rate', value: formatShare(checks.done, checks.expected), tone: 'neutral' },
    createCountFigure(checks.missed, 'Missed check', 'Missed checks', 'warning'),
    createCountFigure(checks.late, 'Late check', 'Late checks', 'warning'),
    createCountFigure(records.fail, 'Fail', 'Fails', 'danger'),
    createCountFigure(records.corrections, 'Correction', 'Corrections'),
  ]);
  const closedDayCount = checks.closedDates.length;
  const sentences = [
    `Scheduled checks done: ${checks.done} of ${checks.expected}.`,
    `Records made: ${records.pass + records.fail}.`,
    closedDayCount > 0 ? `The site was closed on ${formatCount(closedDayCount, 'day')}.` : '',
    `Times are as the site’s clock showed them. Its time zone is now ${context.site.timezone}.`,
  ];
  writer.drawParagraph([{ text: sentences.join(' ') }], 0);
}

async function* drawSection(writer: PdfWriter, section: InspectionSection): DrawingSteps {
  drawSectionHeading(writer, section.title, section.description);
  let table: PdfTable | undefined;
  for await (const rows of section.rows) {
    for (const row of rows) {
      table ??= new PdfTable(writer, section.title, section.columns);
      if (typeof row === 'string') table.startGroup(row);
      else table.drawRow(row);
      yield;
    }
  }
  if (!table) writer.drawParagraph([{ text: 'None in this period.' }], 0);
}

export function createInspectionPackPdf(
  letterhead: Letterhead,
  context: ReportContext,
  database: Database,
): Readable {
  async function* drawPack(writer: PdfWriter): DrawingSteps {
    drawTitleBlock(writer);
    await drawSummary(writer, context);
    const exceptionContext = omitRoutineRecords(context, database);
    const sections = [
      buildFailSection(exceptionContext),
      buildCorrectionSection(exceptionContext),
      buildScheduledCheckSection(context),
      buildUnscheduledSection(exceptionContext),
      buildCoolingSection(context),
      buildDeliveryCheckSection(exceptionContext),
      buildDeliverySection(context, database),
    ];
    for (const section of sections) yield* drawSection(writer, section);
  }
  const subtitle = formatDateRange(context.range);
  return createPdfStream(
    { title: 'Inspection pack', subtitle, layout: 'portrait', letterhead },
    drawPack,
  );
}
