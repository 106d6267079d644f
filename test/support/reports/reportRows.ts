import {
  generateId,
  type CheckSchedule,
  type Batch,
  type CoolingLog,
  type SafetyRecord,
  type ShoppingLine,
  type ShoppingList,
} from '@lidmark/domain';

export interface RowOwner {
  siteId: string;
  userId: string;
}

/** A passing fridge reading at the ISO time `time`. */
export function createTestRecord(
  owner: RowOwner,
  time: string | number,
  fields: Partial<SafetyRecord> = {},
): SafetyRecord {
  const at = new Date(time).getTime();
  return {
    ...owner,
    id: generateId(),
    type: 'temperature',
    target: 'Walk-in fridge',
    value: 3,
    minC: 0,
    maxC: 5,
    result: 'pass',
    note: '',
    photoId: null,
    scheduleId: null,
    scheduledAt: null,
    batchId: null,
    correctsId: null,
    correctionReason: null,
    at,
    updatedAt: at,
    ...fields,
  };
}

/** A daily fridge check that exists from the ISO time `time`. */
export function createTestSchedule(
  { siteId }: RowOwner,
  time: string,
  timesOfDay = ['08:00'],
): CheckSchedule {
  const revision = {
    id: generateId(),
    effectiveFrom: Date.parse(time),
    target: 'Walk-in fridge',
    timesOfDay,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    minC: 0,
    maxC: 5,
    archived: false,
  };
  const updatedAt = revision.effectiveFrom;
  return { id: generateId(), siteId, type: 'temperature', revisions: [revision], updatedAt };
}

export function createUnfinishedCoolingLog({ siteId, userId }: RowOwner, time: string): CoolingLog {
  const at = Date.parse(time);
  return {
    id: generateId(),
    siteId,
    batchId: null,
    name: 'Beef ragù',
    rule: 'singleStage',
    temperatureUnit: 'C',
    startedAt: at,
    readings: [{ id: generateId(), valueC: 74, note: '', userId, at }],
    result: null,
    finishedAt: null,
    latestCorrection: null,
    updatedAt: at,
  };
}

/** A log of `batch` that failed at `time`. */
export function createFailedCoolingLog(batch: Batch, time: number): CoolingLog {
  const owner = { siteId: batch.siteId, userId: batch.createdBy };
  const log = createUnfinishedCoolingLog(owner, new Date(time).toISOString());
  return { ...log, batchId: batch.id, result: 'fail', finishedAt: time };
}

/** Each line is 2 kg of ticked lemons, unless `lines` says otherwise. */
export function createCompletedList(
  { siteId, userId }: RowOwner,
  time: string,
  lines: Partial<ShoppingLine>[],
): ShoppingList {
  const at = Date.parse(time);
  return {
    id: generateId(),
    siteId,
    title: 'Market',
    status: 'completed',
    deleted: false,
    createdBy: userId,
    createdAt: at,
    completedAt: at,
    updatedAt: at,
    lines: lines.map((fields) => ({
      id: generateId(),
      itemId: null,
      name: 'Lemons',
      category: '',
      qty: 2,
      unit: 'kg',
      checked: true,
      purchasedQty: null,
      price: null,
      checkedBy: userId,
      checkedAt: at,
      batchId: null,
      ...fields,
    })),
  };
}
