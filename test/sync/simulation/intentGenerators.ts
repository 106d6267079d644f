import {
  addCalendarDays,
  calculateExpiry,
  compareKeys,
  generateLabelCode,
  getLatestRevision,
  getSiteDate,
  getSiteSettings,
  getSiteTimeOfDay,
  isBatchOpen,
  isCheckOpen,
  isStageReachable,
  listChecks,
  requireRow,
  BATCH_STAGES,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type Batch,
  type MutationPayload,
  type MutationType,
  type ReadonlyRowMaps,
  type Row,
  type Site,
  type TableName,
} from '@lidmark/domain';
import type { SeededRandom } from '../../../dev/demo/SeededRandom';
import {
  buildCreateBatchIntent,
  buildCreateRecordIntent,
  buildCreateScheduleIntent,
  buildPrintIntent,
  buildReceiveIntent,
  buildSuccessorIntent,
  createTestItemFields,
} from '../../support/domain';

/** What one phone shows at the moment of an action. */
export interface GeneratorContext {
  random: SeededRandom;
  rows: ReadonlyRowMaps;
  site: Site;
  now: number;
  createId(): string;
}

/** Gives `undefined` when the phone shows no row that the mutation could act on. */
export type PayloadGenerator<Type extends MutationType> = (
  context: GeneratorContext,
) => MutationPayload<Type> | undefined;

/** Phones draw it now and then, so that label codes collide. */
const COLLIDING_LABEL_CODE = '7K2MQ9XD4R';

function drawRow<Table extends TableName>(
  { random, rows }: GeneratorContext,
  table: Table,
  isEligible: (row: Row<Table>) => boolean = () => true,
): Row<Table> | undefined {
  const candidates = [...(rows[table] as ReadonlyMap<string, Row<Table>>).values()]
    .filter(isEligible)
    .sort((left, right) => compareKeys(left.id, right.id));
  return candidates.length === 0 ? undefined : random.drawElement(candidates);
}

function drawOpenBatch(context: GeneratorContext): Batch | undefined {
  return drawRow(context, 'batches', isBatchOpen);
}

function drawLine(context: GeneratorContext) {
  const list = drawRow(context, 'shoppingLists', ({ lines }) => lines.length > 0);
  return list && { listId: list.id, lineId: context.random.drawElement(list.lines).id };
}

function drawLabel({ random, createId }: GeneratorContext) {
  const labelCode = random.drawBoolean(0.15)
    ? COLLIDING_LABEL_CODE
    : generateLabelCode((byteCount) => random.drawBytes(byteCount));
  return { batchId: createId(), labelCode };
}

function drawTakenQuantity({ random }: GeneratorContext): number | null {
  return random.drawBoolean(0.4) ? null : random.drawInteger(1, 25) / 10;
}

function drawName({ random }: GeneratorContext): string {
  return `Name ${random.drawInteger(1, 9999)}`;
}

function drawShelfLife({ random }: GeneratorContext): number {
  return random.drawElement([120, 2 * MINUTES_PER_DAY, 3 * MINUTES_PER_DAY, 5 * MINUTES_PER_DAY]);
}

function drawObservation({ random, createId }: GeneratorContext) {
  const value = random.drawInteger(-2, 9);
  return { recordId: createId(), value, result: 'pass' as const, note: 'Checked', photoId: null };
}

/** The first time is open at once, and the second closes it before the simulation ends. */
function drawCheckTimes({ random, site, now }: GeneratorContext): string[] {
  return [random.drawInteger(5, 30), random.drawInteger(100, 170)].map((minuteCount) =>
    getSiteTimeOfDay(now + minuteCount * MINUTE_MS, site),
  );
}

/** Logs a check that the phone shows as due or overdue, as the checklist does. */
export const generateOpenCheckPayload: PayloadGenerator<'record.create'> = (context) => {
  const { random, rows, site, now } = context;
  const settings = getSiteSettings(rows, site.id);
  const today = getSiteDate(now, site);
  const openChecks = listChecks({
    schedules: rows.schedules.values(),
    records: rows.records.values(),
    settings,
    zone: site,
    fromDate: addCalendarDays(today, -1),
    toDate: today,
    now,
  }).filter(isCheckOpen);
  if (openChecks.length === 0) return undefined;
  const { scheduleId, scheduledAt, target } = random.drawElement(openChecks);
  const knownRevisionId = getLatestRevision(requireRow(context, 'schedules', scheduleId)).id;
  const check = { scheduleId, scheduledAt, target, knownRevisionId };
  return buildCreateRecordIntent({ ...drawObservation(context), ...check }).payload;
};

export const PAYLOAD_GENERATORS: { [Type in MutationType]: PayloadGenerator<Type> } = {
  'item.create': (context) => ({
    itemId: context.createId(),
    fields: createTestItemFields({
      name: drawName(context),
      openedShelfLifeMinutes: drawShelfLife(context),
      frozenShelfLifeMinutes: 30 * MINUTES_PER_DAY,
      thawedShelfLifeMinutes: drawShelfLife(context),
    }),
  }),
  'item.update': (context) => {
    const item = drawRow(context, 'items');
    const isAddition = context.random.drawBoolean(0.5);
    return (
      item && {
        itemId: item.id,
        changes: { name: drawName(context), shelfLifeMinutes: drawShelfLife(context) },
        thresholdUnit: item.unit,
        addedAllergens: isAddition ? ['milk'] : [],
        removedAllergens: isAddition ? [] : ['milk'],
      }
    );
  },
  'item.setArchived': (context) => {
    const item = drawRow(context, 'items');
    return item && { itemId: item.id, archived: !item.archived };
  },

  'batch.create': (context) => {
    const { rows, site, now } = context;
    const item = drawRow(context, 'items');
    if (!item) return undefined;
    const { datingMode } = getSiteSettings(rows, site.id);
    const expiresAt = calculateExpiry(now, item.shelfLifeMinutes, { datingMode, zone: site });
    const overrides = { ...drawLabel(context), expiresAt, calculatedExpiresAt: expiresAt };
    return buildCreateBatchIntent(item, now, overrides).payload;
  },
  'batch.receive': (context) => {
    const item = drawRow(context, 'items');
    const today = getSiteDate(context.now, context.site);
    const useByDate = addCalendarDays(today, context.random.drawInteger(0, 5));
    return item && buildReceiveIntent(item, useByDate, drawLabel(context)).payload;
  },
  'batch.recordPrint': (context) => {
    const batch = drawOpenBatch(context);
    return batch && buildPrintIntent(batch, { copies: context.random.drawInteger(1, 3) }).payload;
  },
  'batch.use': (context) => {
    const batch = drawOpenBatch(context);
    return batch && { batchId: batch.id, quantity: drawTakenQuantity(context) };
  },
  'batch.discard': (context) => {
    const batch = drawOpenBatch(context);
    return batch && { batchId: batch.id, quantity: drawTakenQuantity(context), reason: 'spoiled' };
  },
  'batch.count': (context) => {
    const batch = drawOpenBatch(context);
    return batch && { batchId: batch.id, remaining: context.random.drawInteger(0, 6) };
  },
  'batch.reprint': (context) => {
    const batch = drawOpenBatch(context);
    return (
      batch && buildSuccessorIntent(batch, 'reprinted', context.now, drawLabel(context)).payload
    );
  },
  'batch.changeStage': (context) => {
    const { random, now } = context;
    const batch = drawOpenBatch(context);
    const stages = BATCH_STAGES.filter((stage) => batch && isStageReachable(batch, stage));
    if (!batch || stages.length === 0) return undefined;
    const stage = random.drawElement(stages);
    const takesAll = batch.remaining <= 1 || random.drawBoolean(0.5);
    const overrides = { ...drawLabel(context), quantity: takesAll ? batch.remaining : 1 };
    return { ...buildSuccessorIntent(batch, stage, now, overrides).payload, stage, takesAll };
  },

  'prepRun.save': (context) => {
    const item = drawRow(context, 'items');
    return (
      item && {
        runId: drawRow(context, 'prepRuns')?.id ?? context.createId(),
        name: drawName(context),
        lines: [{ itemId: item.id, quantity: 2, unit: item.unit, copies: 1 }],
      }
    );
  },
  'prepRun.delete': (context) => {
    const run = drawRow(context, 'prepRuns');
    return run && { runId: run.id };
  },

  'shoppingList.create': (context) => ({ listId: context.createId(), title: drawName(context) }),
  'shoppingList.rename': (context) => {
    const list = drawRow(context, 'shoppingLists');
    return list && { listId: list.id, title: drawName(context) };
  },
  'shoppingList.setCompleted': (context) => {
    const list = drawRow(context, 'shoppingLists');
    return list && { listId: list.id, isCompleted: list.status === 'open' };
  },
  'shoppingList.delete': (context) => {
    const list = drawRow(context, 'shoppingLists');
    return list && { listId: list.id };
  },
  'shoppingLine.add': (context) => {
    const list = drawRow(context, 'shoppingLists');
    const lines = [1, 2].map((qty) => {
      const name = drawName(context);
      return { id: context.createId(), itemId: null, name, category: '', qty, unit: 'kg' as const };
    });
    return list && { listId: list.id, lines };
  },
  'shoppingLine.update': (context) => {
    const line = drawLine(context);
    return line && { ...line, changes: { qty: context.random.drawInteger(1, 99) } };
  },
  'shoppingLine.setChecked': (context) => {
    const line = drawLine(context);
    return line && { ...line, checked: context.random.drawBoolean(0.7) };
  },
  'shoppingLine.remove': drawLine,

  'schedule.create': (context) => ({
    ...buildCreateScheduleIntent({ target: drawName(context), timesOfDay: drawCheckTimes(context) })
      .payload,
    scheduleId: context.createId(),
  }),
  'schedule.update': (context) => {
    const schedule = drawRow(context, 'schedules');
    const maxC = context.random.drawInteger(3, 8);
    const changes = context.random.drawBoolean(0.5)
      ? { maxC }
      : { timesOfDay: drawCheckTimes(context) };
    return schedule && { scheduleId: schedule.id, changes };
  },
  'record.create': (context) => {
    const scheduleId = drawRow(context, 'schedules')?.id ?? null;
    return buildCreateRecordIntent({ ...drawObservation(context), scheduleId }).payload;
  },
  'record.correct': (context) => {
    const record = drawRow(context, 'records', ({ type }) => type === 'temperature');
    return (
      record && { ...drawObservation(context), correctsId: record.id, correctionReason: 'Misread' }
    );
  },
  'cooling.start': (context) => ({
    logId: context.createId(),
    batchId: drawOpenBatch(context)?.id ?? null,
    name: drawName(context),
    valueC: 70,
    knownRule: getSiteSettings(context.rows, context.site.id).coolingRule,
  }),
  'cooling.addReading': (context) => {
    const log = drawRow(context, 'coolingLogs', ({ result }) => result === null);
    const valueC = context.random.drawInteger(2, 40);
    const isFinal = context.random.drawBoolean(0.3);
    return log && { logId: log.id, valueC, note: 'Ice bath', isFinal };
  },

  'site.updateSettings': ({ random }) => ({
    datingMode: random.drawElement(['elapsed', 'dayCount'] as const),
    coolingRule: random.drawElement(['singleStage', 'twoStage'] as const),
    workingDayEnd: random.drawElement(['00:00', '04:00', '10:30']),
  }),
  'site.setClosedDates': ({ random }) => ({
    dates: [`2027-12-2${random.drawInteger(4, 6)}`],
    isClosed: random.drawBoolean(0.6),
  }),
};
