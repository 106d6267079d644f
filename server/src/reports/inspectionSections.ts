import {
  flatMapPages,
  formatQuantity,
  formatSiteTime,
  getLatestRecord,
  readRecordEntries,
  toTimeSpan,
  type Pages,
  type RecordEntry,
  type ReportContext,
} from '@lidmark/domain';
import type { Database } from '../database/database';
import type { PdfColumn, PdfRow } from '../pdf/PdfTable';
import { readDeliveries } from './batchEntries';
import {
  createAuthorCell,
  createCaption,
  createNoteCell,
  createOutcomeCell,
  createResultText,
  createTargetCell,
  createTimeCell,
  formatReading,
} from './inspectionCells';

export interface InspectionSection {
  title: string;
  description: string;
  columns: PdfColumn[];
  /** A string starts a group of rows with that title. */
  rows: Pages<PdfRow | string>;
}

export function listRecordColumns(targetHeading: string, noteHeading: string): PdfColumn[] {
  return [
    { heading: 'When', width: 68 },
    { heading: targetHeading, width: 140 },
    { heading: 'Result', width: 60 },
    { heading: noteHeading, width: 165 },
    { heading: 'By', width: 90 },
  ];
}

/** Lists each matching observation once, with the values of its latest correction. */
function readObservationRows(context: ReportContext, isIncluded: (entry: RecordEntry) => boolean) {
  return flatMapPages(readRecordEntries(context), (entry): PdfRow[] => {
    if (entry.correctsId !== null || !isIncluded(entry)) return [];
    const cells = [
      createTimeCell(entry.at, context),
      createTargetCell(entry, context),
      createOutcomeCell(getLatestRecord(entry), context),
      createNoteCell(entry),
      createAuthorCell(entry, context),
    ];
    return [{ cells }];
  });
}

export function buildFailSection(context: ReportContext): InspectionSection {
  return {
    title: 'Fails and corrective actions',
    description: 'Every check, delivery and cooling log that failed, with what was done about it.',
    columns: listRecordColumns('Check', 'Corrective action'),
    rows: readObservationRows(context, (entry) => getLatestRecord(entry).result === 'fail'),
  };
}

export function buildUnscheduledSection(context: ReportContext): InspectionSection {
  return {
    title: 'Other checks',
    description: 'Temperature and cleaning records that were made outside the schedule.',
    columns: listRecordColumns('Check', 'Note'),
    rows: readObservationRows(
      context,
      ({ type, scheduledAt }) =>
        scheduledAt === null && (type === 'temperature' || type === 'cleaning'),
    ),
  };
}

function toDeliveryCheckRow(entry: RecordEntry, context: ReportContext): PdfRow {
  const latest = getLatestRecord(entry);
  const isAccepted = latest.result === 'pass';
  const resultText = {
    ...createResultText(latest.result),
    text: isAccepted ? 'Accepted' : 'Rejected',
  };
  return {
    fill: isAccepted ? undefined : 'dangerTint',
    cells: [
      createTimeCell(entry.at, context),
      entry.target,
      [resultText, { text: formatReading(latest, context) }],
      createNoteCell(entry),
      createAuthorCell(entry, context),
    ],
  };
}

export function buildDeliveryCheckSection(context: ReportContext): InspectionSection {
  return {
    title: 'Delivery checks',
    description: 'The condition of goods on arrival.',
    columns: listRecordColumns('Delivery', 'Note'),
    rows: flatMapPages(readRecordEntries(context), (entry) =>
      entry.type === 'delivery' && entry.correctsId === null
        ? [toDeliveryCheckRow(entry, context)]
        : [],
    ),
  };
}

function listCorrectionRows(entry: RecordEntry, context: ReportContext): PdfRow[] {
  if (entry.correctsId !== null) return [];
  const { site, getPersonName } = context;
  return entry.corrections.map((correction, index) => {
    const previous = entry.corrections[index - 1] ?? entry;
    const correctedText = formatSiteTime(correction.at, site, 'd MMM yyyy, HH:mm');
    const cells = [
      createTimeCell(entry.at, context),
      [{ text: entry.target }, createCaption(getPersonName(entry.userId))],
      [...createOutcomeCell(previous, context), createCaption(previous.note)],
      createOutcomeCell(correction, context),
      [
        { text: correction.correctionReason ?? '' },
        createCaption(`${getPersonName(correction.userId)}, ${correctedText}`),
      ],
    ];
    return { cells };
  });
}

export function buildCorrectionSection(context: ReportContext): InspectionSection {
  return {
    title: 'Corrections',
    description: 'A record is never changed or deleted. A correction is kept beside its original.',
    columns: [
      { heading: 'Recorded', width: 68 },
      { heading: 'Check', width: 125 },
      { heading: 'Was', width: 110 },
      { heading: 'Now', width: 60 },
      { heading: 'Reason', width: 160 },
    ],
    rows: flatMapPages(readRecordEntries(context), (entry) => listCorrectionRows(entry, context)),
  };
}

export function buildDeliverySection(
  context: ReportContext,
  database: Database,
): InspectionSection {
  const { site, range, getPersonName } = context;
  const deliveries = readDeliveries(database, site.id, toTimeSpan(range, site));
  return {
    title: 'Deliveries received',
    description: 'Stock from suppliers, with the codes that trace it.',
    columns: [
      { heading: 'When', width: 68 },
      { heading: 'Item', width: 155 },
      { heading: 'Supplier and batch code', width: 140 },
      { heading: 'Use by', width: 70 },
      { heading: 'By', width: 90 },
    ],
    rows: flatMapPages(deliveries, (batch) => {
      const quantityText = formatQuantity(batch.quantity, batch.unit);
      const cells = [
        createTimeCell(batch.createdAt, context),
        [{ text: batch.itemNameSnapshot }, createCaption(quantityText)],
        [
          { text: batch.supplierName ?? '' },
          {
            ...createCaption(batch.supplierCode ?? 'No batch code'),
            isUnique: batch.supplierCode !== null,
          },
        ],
        formatSiteTime(batch.expiresAt, site, 'd MMM yyyy'),
        getPersonName(batch.createdBy),
      ];
      return [{ cells }];
    }),
  };
}
