import {
  DAY_MS,
  generateId,
  MINUTE_MS,
  type CheckSchedule,
  type CheckType,
  type ScheduleFields,
} from '@lidmark/domain';
import { DEMO_SITE_ID } from '../../../dev/demo/logins';
import { buildCreateScheduleIntent } from '../domain';
import { pressButton, runInApp } from './interactions';
import { createTestBackend, type TestApp, type TestBackend } from './renderApp';

const KEY_NAMES: Record<string, string> = { '-': 'Minus', '.': 'Decimal point' };

type TestSchedule = Partial<ScheduleFields> & { type?: CheckType };

/** Each schedule is a week old, and defaults to a fridge at 0 to 5 °C whose 08:00 is overdue. */
export function createScheduledBackend(...schedules: TestSchedule[]): TestBackend {
  const backend = createTestBackend();
  const createdAt = backend.clock.getCurrentTime() - 7 * DAY_MS;
  const rows = schedules.map(({ type = 'temperature', ...fields }): CheckSchedule => {
    const { payload } = buildCreateScheduleIntent(fields);
    const revisions = [{ ...payload.fields, id: generateId(), effectiveFrom: createdAt }];
    return { id: payload.scheduleId, siteId: DEMO_SITE_ID, type, revisions, updatedAt: createdAt };
  });
  backend.server.database.writeRows({ schedules: rows });
  return backend;
}

export async function typeTemperature(text: string): Promise<void> {
  for (const character of text) await pressButton(KEY_NAMES[character] ?? character);
}

/** Moves the shared clock, and ticks the app as a return to the foreground does. */
export function advanceMinutes(app: TestApp, minuteCount: number): Promise<void> {
  return runInApp(() => {
    app.clock.advanceTime(minuteCount * MINUTE_MS);
    app.services.lifecycle.setForeground(true);
  });
}

export async function readServerRecords(app: TestApp) {
  await app.syncNow();
  return [...app.server.database.rows.records.values()];
}
