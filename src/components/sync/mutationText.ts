import {
  formatAllergens,
  formatCalendarDate,
  formatCount,
  formatLabelCode,
  formatQuantity,
  formatShelfLife,
  formatTemperature,
  STORAGE_NAMES,
  UNIT_NAMES,
  type MutationPayload,
  type MutationType,
  type MutationIntent,
  type ReadonlyRowMaps,
  type Site,
} from '@lidmark/domain';
import { REASON_NAMES, STAGE_NAMES } from '../batch/batchText';
import type { IconName } from '../ui';

/** `rows` can lack a row that was rolled back, or that belongs to another site. */
interface TextContext {
  rows: ReadonlyRowMaps;
  site: Pick<Site, 'temperatureUnit'>;
}

export interface MutationText {
  icon: IconName;
  title: string;
  /** Enough to enter the change again. */
  detail: string;
}

type Detail = string | false | null | undefined;

type Describer<Type extends MutationType> = (
  payload: MutationPayload<Type>,
  context: TextContext,
) => MutationText;

function buildText(icon: IconName, title: string, ...details: Detail[]): MutationText {
  return { icon, title, detail: details.filter(Boolean).join(' · ') };
}

function getItemName({ rows }: TextContext, itemId: string): string {
  return rows.items.get(itemId)?.name ?? 'an item';
}

function getListTitle({ rows }: TextContext, listId: string): string {
  return rows.shoppingLists.get(listId)?.title ?? 'a shopping list';
}

function getLineName({ rows }: TextContext, line: { listId: string; lineId: string }): string {
  const lines = rows.shoppingLists.get(line.listId)?.lines;
  return lines?.find(({ id }) => id === line.lineId)?.name ?? 'an item';
}

function describeBatch({ rows }: TextContext, batchId: string, quantity: number | null = null) {
  const batch = rows.batches.get(batchId);
  const amount = quantity !== null && (batch ? formatQuantity(quantity, batch.unit) : quantity);
  return {
    name: batch?.itemNameSnapshot ?? 'a batch',
    code: batch && formatLabelCode(batch.labelCode),
    amount: amount === false ? 'All of it' : String(amount),
  };
}

function describeReading({ site }: TextContext, valueC: number | null): Detail {
  return valueC !== null && formatTemperature(valueC, site.temperatureUnit);
}

function describeItemChanges(payload: MutationPayload<'item.update'>): Detail[] {
  const { changes, addedAllergens, removedAllergens, thresholdUnit } = payload;
  const { lowStockThreshold: threshold } = changes;
  const stageShelfLives = [
    changes.openedShelfLifeMinutes,
    changes.frozenShelfLifeMinutes,
    changes.thawedShelfLifeMinutes,
  ];
  return [
    changes.name && `Name: ${changes.name}`,
    addedAllergens.length > 0 && `Added ${formatAllergens(addedAllergens)}`,
    removedAllergens.length > 0 && `Removed ${formatAllergens(removedAllergens)}`,
    changes.shelfLifeMinutes !== undefined && `Keeps ${formatShelfLife(changes.shelfLifeMinutes)}`,
    stageShelfLives.some((minutes) => minutes !== undefined) && 'Open, freeze and thaw times',
    changes.category !== undefined && `Category: ${changes.category || 'none'}`,
    changes.storage && STORAGE_NAMES[changes.storage],
    changes.unit && `Unit: ${UNIT_NAMES[changes.unit]}`,
    threshold === null && 'No low-stock level',
    typeof threshold === 'number' && `Low below ${formatQuantity(threshold, thresholdUnit)}`,
  ];
}

const DESCRIBERS: { [Type in MutationType]: Describer<Type> } = {
  'item.create': ({ fields }) =>
    buildText(
      'book-outline',
      `Added ${fields.name} to the catalog`,
      formatShelfLife(fields.shelfLifeMinutes),
      `Allergens: ${formatAllergens(fields.allergens)}`,
    ),
  'item.update': (payload, context) =>
    buildText(
      'book-outline',
      `Edited ${getItemName(context, payload.itemId)}`,
      ...describeItemChanges(payload),
    ),
  'item.setArchived': ({ itemId, archived }, context) =>
    buildText(
      'archive-outline',
      `${archived ? 'Archived' : 'Restored'} ${getItemName(context, itemId)}`,
    ),

  'batch.create': ({ itemName, quantity, unit, labelCode }) =>
    buildText(
      'pricetag-outline',
      `Prepared ${itemName}`,
      formatQuantity(quantity, unit),
      formatLabelCode(labelCode),
    ),
  'batch.receive': ({ itemName, quantity, unit, useByDate, supplierName, supplierCode }) =>
    buildText(
      'cube-outline',
      `Received ${itemName}`,
      formatQuantity(quantity, unit),
      `Use by ${formatCalendarDate(useByDate, 'd MMM')}`,
      supplierName,
      supplierCode,
    ),
  'batch.recordPrint': ({ batchId, copies, printedCode }, context) =>
    buildText(
      'print-outline',
      `Printed ${formatCount(copies, 'label')} for ${describeBatch(context, batchId).name}`,
      formatLabelCode(printedCode),
    ),
  'batch.use': ({ batchId, quantity }, context) => {
    const { name, code, amount } = describeBatch(context, batchId, quantity);
    return buildText('restaurant-outline', `Used ${name}`, amount, code);
  },
  'batch.discard': ({ batchId, quantity, reason }, context) => {
    const { name, code, amount } = describeBatch(context, batchId, quantity);
    return buildText('trash-outline', `Discarded ${name}`, amount, REASON_NAMES[reason], code);
  },
  'batch.count': ({ batchId, remaining }, context) => {
    const { name, code, amount } = describeBatch(context, batchId, remaining);
    return buildText('calculator-outline', `Counted ${name}`, `Count: ${amount}`, code);
  },
  'batch.reprint': ({ itemName, labelCode }) =>
    buildText('refresh-outline', `Gave ${itemName} a fresh expiry`, formatLabelCode(labelCode)),
  'batch.changeStage': ({ itemName, stage, parentId, quantity, labelCode }, context) =>
    buildText(
      'snow-outline',
      `Labelled ${itemName} as ${STAGE_NAMES[stage].toLowerCase()}`,
      describeBatch(context, parentId, quantity).amount,
      formatLabelCode(labelCode),
    ),

  'prepRun.save': ({ name, lines }) =>
    buildText('layers-outline', `Saved prep run ${name}`, formatCount(lines.length, 'item')),
  'prepRun.delete': ({ runId }, { rows }) =>
    buildText('layers-outline', 'Deleted a prep run', rows.prepRuns.get(runId)?.name),

  'shoppingList.create': ({ title }) => buildText('cart-outline', `Started the list ${title}`),
  'shoppingList.rename': ({ title }) => buildText('cart-outline', `Renamed a list to ${title}`),
  'shoppingList.setCompleted': ({ listId, isCompleted }, context) =>
    buildText(
      'cart-outline',
      `${isCompleted ? 'Completed' : 'Reopened'} ${getListTitle(context, listId)}`,
    ),
  'shoppingList.delete': ({ listId }, context) =>
    buildText('cart-outline', `Deleted ${getListTitle(context, listId)}`),
  'shoppingLine.add': ({ listId, lines }, context) =>
    buildText(
      'cart-outline',
      `Added ${formatCount(lines.length, 'item')} to ${getListTitle(context, listId)}`,
      lines.map(({ name, qty, unit }) => `${name} ${formatQuantity(qty, unit)}`).join(', '),
    ),
  'shoppingLine.update': ({ changes: { qty, purchasedQty, price }, ...line }, context) =>
    buildText(
      'cart-outline',
      `Edited ${getLineName(context, line)} on ${getListTitle(context, line.listId)}`,
      qty !== undefined && `Need ${qty}`,
      typeof purchasedQty === 'number' && `Bought ${purchasedQty}`,
      typeof price === 'number' && `Price ${price}`,
    ),
  'shoppingLine.setChecked': (line, context) =>
    buildText(
      'checkbox-outline',
      `${line.checked ? 'Ticked' : 'Unticked'} ${getLineName(context, line)}`,
      `On ${getListTitle(context, line.listId)}`,
    ),
  'shoppingLine.remove': (line, context) =>
    buildText(
      'cart-outline',
      `Removed ${getLineName(context, line)} from ${getListTitle(context, line.listId)}`,
    ),

  'schedule.create': ({ fields }) =>
    buildText(
      'alarm-outline',
      `Scheduled checks for ${fields.target}`,
      fields.timesOfDay.join(', '),
    ),
  'schedule.update': ({ scheduleId, changes }, { rows }) =>
    buildText(
      'alarm-outline',
      changes.archived ? 'Stopped a scheduled check' : 'Changed a scheduled check',
      changes.target ?? rows.schedules.get(scheduleId)?.revisions.at(-1)?.target,
      changes.timesOfDay?.join(', '),
    ),
  'record.create': ({ type, target, value, result, note }, context) =>
    buildText(
      'clipboard-outline',
      `Logged a ${type} check for ${target}`,
      describeReading(context, value),
      result === 'pass' ? 'Pass' : 'Fail',
      note,
    ),
  'record.correct': ({ correctsId, value, correctionReason, note }, context) =>
    buildText(
      'clipboard-outline',
      'Corrected a record',
      context.rows.records.get(correctsId)?.target,
      describeReading(context, value),
      correctionReason,
      note,
    ),
  'cooling.start': ({ name, valueC }, context) =>
    buildText('thermometer-outline', `Started cooling ${name}`, describeReading(context, valueC)),
  'cooling.addReading': ({ logId, valueC, note }, context) =>
    buildText(
      'thermometer-outline',
      'Took a cooling reading',
      context.rows.coolingLogs.get(logId)?.name,
      describeReading(context, valueC),
      note,
    ),

  'site.updateSettings': ({ datingMode, coolingRule, workingDayEnd }) =>
    buildText(
      'settings-outline',
      'Changed the site’s rules',
      datingMode && (datingMode === 'dayCount' ? 'Day-count dating' : 'Exact-time dating'),
      coolingRule && (coolingRule === 'twoStage' ? 'Two-stage cooling' : 'One-stage cooling'),
      workingDayEnd && `Day ends at ${workingDayEnd}`,
    ),
  'site.setClosedDates': ({ dates, isClosed }) =>
    buildText(
      'calendar-outline',
      `Marked ${formatCount(dates.length, 'day')} as ${isClosed ? 'closed' : 'open'}`,
      dates.map((date) => formatCalendarDate(date, 'd MMM')).join(', '),
    ),
};

/** Says what a mutation does in the user's words. */
export function describeMutation({ type, payload }: MutationIntent, context: TextContext) {
  return (DESCRIBERS[type] as Describer<MutationType>)(payload, context);
}
