import { MINUTE_MS } from '@lidmark/domain';
import { addBatch } from './batchActions';
import type { DemoKitchen } from './DemoKitchen';

type Reading = [elapsedMinutes: number, valueC: number, note?: string];

const FINISHED_LOGS: { name: string; daysAgo: number; readings: Reading[] }[] = [
  {
    name: 'Chicken stock',
    daysAgo: 13,
    readings: [
      [40, 29],
      [80, 6.5],
    ],
  },
  {
    name: 'Leek and potato soup',
    daysAgo: 9,
    readings: [
      [45, 38],
      [95, 14, 'Cooled in one deep pan. Discarded; use shallow trays.'],
    ],
  },
  {
    name: 'Cooked rice',
    daysAgo: 6,
    readings: [
      [25, 24],
      [55, 7],
    ],
  },
  {
    name: 'Tomato sauce',
    daysAgo: 3,
    readings: [
      [35, 31],
      [75, 7.5],
    ],
  },
  {
    name: 'Cooked rice',
    daysAgo: 1,
    readings: [
      [30, 21],
      [60, 5.5],
    ],
  },
];

function addCoolingLog(
  kitchen: DemoKitchen,
  subject: { name: string; batchId: string | null },
  startedAt: number,
  readings: Reading[],
): void {
  const logId = kitchen.random.drawId();
  const cook = kitchen.drawCook();
  kitchen.applyIntent(cook, startedAt, {
    type: 'cooling.start',
    payload: { ...subject, logId, valueC: kitchen.random.drawInteger(68, 82) },
  });
  for (const [elapsedMinutes, valueC, note = ''] of readings) {
    kitchen.applyIntent(cook, startedAt + elapsedMinutes * MINUTE_MS, {
      type: 'cooling.addReading',
      payload: { logId, valueC, note, isFinal: false },
    });
  }
}

/** Adds finished logs, one of them a fail, and one log that has run for 25 minutes. */
export function addCoolingLogs(kitchen: DemoKitchen): void {
  for (const { name, daysAgo, readings } of FINISHED_LOGS) {
    addCoolingLog(kitchen, { name, batchId: null }, kitchen.drawMorningInstant(daysAgo), readings);
  }
  const startedAt = kitchen.now - 25 * MINUTE_MS;
  const batchId = addBatch(kitchen, 'Beef ragù', startedAt - 2 * MINUTE_MS);
  addCoolingLog(kitchen, { name: 'Beef ragù', batchId }, startedAt, [[20, 41]]);
}
