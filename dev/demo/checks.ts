import {
  deriveId,
  getSiteSettings,
  getWorkingDayRules,
  listOccurrences,
  MINUTE_MS,
  requireRow,
  type CheckOccurrence,
  type CheckType,
  type ScheduleFields,
} from '@lidmark/domain';
import { CLOSED_DAYS_AGO, HISTORY_DAY_COUNT, type DemoKitchen } from './DemoKitchen';

interface DemoSchedule {
  type: CheckType;
  fields: Pick<ScheduleFields, 'target' | 'timesOfDay'> & Partial<ScheduleFields>;
  temperatures?: { usualC: number; failingC: number; failNote: string };
}

interface DemoCheck extends CheckOccurrence {
  schedule: DemoSchedule;
}

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
/** The reading that the sample photo shows. */
const PHOTOGRAPHED_VALUE_C = 3.4;

export const DEMO_SCHEDULES: DemoSchedule[] = [
  {
    type: 'temperature',
    fields: { target: 'Walk-in fridge', timesOfDay: ['08:00', '17:00'], minC: 0, maxC: 5 },
    temperatures: {
      usualC: 3,
      failingC: 7.4,
      failNote: 'Door left open during a delivery. Shut it; 3.8 °C after 30 minutes.',
    },
  },
  {
    type: 'temperature',
    fields: { target: 'Freezer 1', timesOfDay: ['08:00'], maxC: -18 },
    temperatures: {
      usualC: -20,
      failingC: -14.5,
      failNote: 'Ice on the door seal. Food still frozen solid. Called the engineer.',
    },
  },
  {
    type: 'cleaning',
    fields: { target: 'Prep surfaces and boards', timesOfDay: ['07:30', '15:00'] },
  },
  {
    type: 'temperature',
    fields: { target: 'Fridge 2', timesOfDay: ['08:00', '17:00'], minC: 0, maxC: 5 },
    temperatures: { usualC: 3.5, failingC: 6.8, failNote: 'Moved the food to the walk-in fridge.' },
  },
  {
    type: 'temperature',
    fields: { target: 'Hot holding', timesOfDay: ['12:30'], minC: 63 },
    temperatures: {
      usualC: 71,
      failingC: 58,
      failNote: 'Reheated to 82 °C and turned the unit up.',
    },
  },
  { type: 'cleaning', fields: { target: 'Floors and drains', timesOfDay: ['22:30'] } },
  {
    type: 'cleaning',
    fields: { target: 'Extraction filters', timesOfDay: ['10:00'], weekdays: [2] },
  },
];

function createSchedule(kitchen: DemoKitchen, { type, fields }: DemoSchedule): string {
  const scheduleId = kitchen.random.drawId();
  kitchen.applyIntent(kitchen.manager, kitchen.getInstant(HISTORY_DAY_COUNT, '06:00'), {
    type: 'schedule.create',
    payload: {
      scheduleId,
      type,
      fields: { weekdays: EVERY_WEEKDAY, minC: null, maxC: null, archived: false, ...fields },
    },
  });
  return scheduleId;
}

function listChecks(
  kitchen: DemoKitchen,
  schedulesById: Map<string, DemoSchedule>,
  daysAgo: number,
): DemoCheck[] {
  const rules = getWorkingDayRules(getSiteSettings(kitchen.rows, kitchen.site.id), kitchen.site);
  return [...schedulesById].flatMap(([scheduleId, schedule]) =>
    listOccurrences(
      requireRow(kitchen, 'schedules', scheduleId),
      kitchen.getDate(daysAgo),
      rules,
    ).map((occurrence) => ({ ...occurrence, schedule })),
  );
}

function logCheck(kitchen: DemoKitchen, check: DemoCheck, at: number, isFail: boolean): void {
  const { schedule, scheduleId, scheduledAt } = check;
  const { type, fields, temperatures } = schedule;
  const failure = isFail ? temperatures : undefined;
  const usualValue =
    temperatures && (temperatures.usualC * 10 + kitchen.random.drawInteger(-12, 12)) / 10;
  const hasPhoto =
    !failure && fields.target === 'Fridge 2' && scheduledAt === kitchen.getInstant(1, '08:00');
  kitchen.applyIntent(kitchen.drawCook(), at, {
    type: 'record.create',
    payload: {
      recordId: kitchen.random.drawId(),
      type,
      target: fields.target,
      value: hasPhoto ? PHOTOGRAPHED_VALUE_C : (failure?.failingC ?? usualValue ?? null),
      result: failure ? 'fail' : 'pass',
      note: failure?.failNote ?? '',
      photoId: hasPhoto ? deriveId(scheduleId, 'photo') : null,
      scheduleId,
      scheduledAt,
      batchId: null,
    },
  });
}

function logPastCheck(kitchen: DemoKitchen, check: DemoCheck): void {
  const { random } = kitchen;
  const isMissed = random.drawBoolean(0.025);
  if (isMissed) return;
  const isLate = random.drawBoolean(0.05);
  const delayMinutes = isLate ? random.drawInteger(35, 80) : random.drawInteger(-20, 20);
  logCheck(kitchen, check, check.scheduledAt + delayMinutes * MINUTE_MS, random.drawBoolean(0.035));
}

/** Logs every check whose time has come, except the first one that is then overdue. */
function logCurrentChecks(kitchen: DemoKitchen, checks: DemoCheck[]): void {
  const { now, random } = kitchen;
  const overdueCheck = checks.find(({ overdueAt, closesAt }) => now > overdueAt && now < closesAt);
  for (const check of checks) {
    const at = check.scheduledAt + random.drawInteger(-15, 15) * MINUTE_MS;
    if (check !== overdueCheck && at <= now) logCheck(kitchen, check, at, false);
  }
}

function addCorrection(kitchen: DemoKitchen): void {
  const original = [...kitchen.rows.records.values()].find(
    ({ target, result, at }) =>
      target === 'Walk-in fridge' && result === 'pass' && at > kitchen.getInstant(5, '00:00'),
  );
  if (!original) throw new Error('The last 5 days hold no passing record for Walk-in fridge');
  kitchen.applyIntent(kitchen.manager, original.at + 12 * MINUTE_MS, {
    type: 'record.correct',
    payload: {
      recordId: kitchen.random.drawId(),
      correctsId: original.id,
      correctionReason: 'Read the door display instead of the probe',
      value: 4.6,
      result: 'pass',
      note: '',
      photoId: null,
    },
  });
}

/** Adds `schedules` with a month of records. The first schedule must be the walk-in fridge. */
export function addChecks(kitchen: DemoKitchen, schedules: DemoSchedule[]): void {
  const schedulesById = new Map(
    schedules.map((schedule) => [createSchedule(kitchen, schedule), schedule]),
  );
  kitchen.applyIntent(kitchen.manager, kitchen.getInstant(CLOSED_DAYS_AGO + 5, '15:00'), {
    type: 'site.setClosedDates',
    payload: { dates: [kitchen.getDate(CLOSED_DAYS_AGO)], isClosed: true },
  });

  const { workingDayEnd } = getSiteSettings(kitchen.rows, kitchen.site.id);
  const currentDaysAgo = kitchen.now < kitchen.getInstant(0, workingDayEnd) ? 1 : 0;
  for (const daysAgo of kitchen.listPastOpenDays().filter((day) => day > currentDaysAgo)) {
    for (const check of listChecks(kitchen, schedulesById, daysAgo)) logPastCheck(kitchen, check);
  }
  logCurrentChecks(kitchen, listChecks(kitchen, schedulesById, currentDaysAgo));
  addCorrection(kitchen);
}
