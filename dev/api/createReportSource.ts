import {
  compareKeys,
  resolveCorrections,
  type Batch,
  type Pages,
  type PrintEntry,
  type ReadonlyRowMaps,
  type RecordGroup,
  type ReportSource,
  type Row,
  type SafetyRecord,
  type TableName,
  type TimeSpan,
} from '@lidmark/domain';

function selectInSpan<Entry extends { id: string }>(
  entries: Entry[],
  { startsAt, endsAt }: TimeSpan,
  getTime: (entry: Entry) => number | null,
): Entry[] {
  return entries
    .map((entry) => ({ entry, time: getTime(entry) ?? -Infinity }))
    .filter(({ time }) => time >= startsAt && time < endsAt)
    .sort((left, right) => left.time - right.time || compareKeys(left.entry.id, right.entry.id))
    .map(({ entry }) => entry);
}

async function* readSinglePage<Entry extends { id: string }>(
  entries: Entry[],
  span: TimeSpan,
  getTime: (entry: Entry) => number | null,
): Pages<Entry> {
  yield selectInSpan(entries, span, getTime);
}

function listDiscards(batch: Batch) {
  return batch.events
    .filter(({ type }) => type === 'discarded' || type === 'partialDiscard')
    .map((event) => ({ ...batch, ...event, reason: event.reason ?? null }));
}

function listPrints(batch: Batch, rows: ReadonlyRowMaps): (PrintEntry & { id: string })[] {
  const parent = batch.parentId === null ? undefined : rows.batches.get(batch.parentId);
  return batch.events
    .filter(({ type }) => type === 'printed')
    .map(({ id, at, userId, copies, correctedAllergens }, index) => ({
      ...batch,
      id,
      at,
      userId,
      copies: copies ?? null,
      correctedAllergens: correctedAllergens ?? null,
      isFirstPrint: index === 0,
      parentReprintCount: parent?.reprintCount ?? null,
      isCustomItem: rows.items.get(batch.itemId)?.custom ?? false,
    }));
}

/** One group for each record. */
function listRecordGroups(records: SafetyRecord[], span: TimeSpan): RecordGroup[] {
  const resolvedById = new Map(
    resolveCorrections(records).map((resolved) => [resolved.original.id, resolved]),
  );
  return selectInSpan(records, span, ({ at }) => at).map(({ id, at, correctsId, result }) => ({
    at,
    isCorrection: correctsId !== null,
    latestResult: resolvedById.get(id)?.latest.result ?? result,
    recordCount: 1,
    correctionCount: resolvedById.get(id)?.corrections.length ?? 0,
  }));
}

export function createReportSource(rows: ReadonlyRowMaps, siteId: string): ReportSource {
  function listRows<Table extends TableName>(table: Table): Row<Table>[] {
    return [...rows[table].values()].filter((row) => row.siteId === siteId);
  }
  const records = listRows('records');
  const batches = listRows('batches').filter(({ inheritedState }) => inheritedState === null);
  const openBatches = batches.filter(({ closedAt }) => closedAt === null);
  const prints = batches.flatMap((batch) => listPrints(batch, rows));

  return {
    readRecords: (span) => readSinglePage(records, span, ({ at }) => at),
    readRecordGroups: async (span) => listRecordGroups(records, span),
    readCorrections: async (recordIds) =>
      records.filter(({ correctsId }) => correctsId !== null && recordIds.includes(correctsId)),
    readScheduledRecords: async (span) =>
      selectInSpan(records, span, ({ scheduledAt }) => scheduledAt),
    readCoolingLogs: (span) =>
      readSinglePage(listRows('coolingLogs'), span, ({ startedAt }) => startedAt),
    readDiscards: (span) => readSinglePage(batches.flatMap(listDiscards), span, ({ at }) => at),
    readOpenBatches: (span) => readSinglePage(openBatches, span, ({ expiresAt }) => expiresAt),
    readPrints: (span) => readSinglePage(prints, span, ({ at }) => at),
    readPrintGroups: async (span) =>
      selectInSpan(prints, span, ({ at }) => at).map((entry) => ({
        ...entry,
        printCount: 1,
        labelCount: entry.copies ?? 0,
      })),
    readCompletedLists: (span) =>
      readSinglePage(listRows('shoppingLists'), span, ({ completedAt }) => completedAt),
  };
}
