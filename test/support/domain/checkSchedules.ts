import {
  getSiteSettings,
  listChecks,
  toInstant,
  type Check,
  type ScheduleFields,
} from '@lidmark/domain';
import {
  buildCreateRecordIntent,
  buildCreateScheduleIntent,
  type PayloadOverrides,
} from './intents';
import { TestKitchen } from './TestKitchen';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';

/** A London kitchen with one schedule that has existed since the week before `MONDAY`. */
export class ScheduledKitchen extends TestKitchen {
  readonly scheduleId: string;

  constructor(fields: Partial<ScheduleFields> = {}) {
    super({ now: Date.UTC(2027, 0, 4) });
    const intent = buildCreateScheduleIntent(fields);
    this.applyIntent(intent);
    this.scheduleId = intent.payload.scheduleId;
  }

  getInstant(timeOfDay: string, date = MONDAY): number {
    return toInstant(date, timeOfDay, this.zone);
  }

  setTime(timeOfDay: string, date = MONDAY): void {
    this.now = this.getInstant(timeOfDay, date);
  }

  updateSchedule(changes: Partial<ScheduleFields>): void {
    this.applyIntent({
      type: 'schedule.update',
      payload: { scheduleId: this.scheduleId, changes },
    });
  }

  buildCheckIntent(timeOfDay: string, overrides: PayloadOverrides<'record.create'> = {}) {
    const scheduledAt = this.getInstant(timeOfDay);
    return buildCreateRecordIntent({ scheduleId: this.scheduleId, scheduledAt, ...overrides });
  }

  /** Logs Monday's check of `timeOfDay` and returns the record's id. */
  logCheck(timeOfDay: string, overrides?: PayloadOverrides<'record.create'>): string {
    const intent = this.buildCheckIntent(timeOfDay, overrides);
    this.applyIntent(intent);
    return intent.payload.recordId;
  }

  buildChecklistQuery() {
    return {
      schedules: [...this.rows.schedules.values()],
      records: [...this.rows.records.values()],
      settings: getSiteSettings(this.rows, this.siteId),
      zone: this.zone,
      now: this.now,
    };
  }

  listChecks(fromDate = MONDAY, toDate = fromDate): Check[] {
    return listChecks({ ...this.buildChecklistQuery(), fromDate, toDate });
  }
}
