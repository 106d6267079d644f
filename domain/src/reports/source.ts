import type { Batch, BatchEvent } from '../batches/schema';
import { addCalendarDays, getStartOfDay, type SiteZone } from '../common';
import type { CoolingLog } from '../cooling/schema';
import type { CheckSchedule, SafetyRecord } from '../records/schema';
import type { ShoppingList } from '../shopping/schema';
import type { Site, SiteSettings } from '../sites/schema';
import type { DateRange } from './schema';

/** `startsAt` is inclusive and `endsAt` is exclusive. */
export interface TimeSpan {
  startsAt: number;
  endsAt: number;
}

/** Rows in time order, in pages of bounded size. */
export type Pages<Entry> = AsyncIterable<Entry[]>;

type BatchIdentity = Pick<
  Batch,
  'itemId' | 'itemNameSnapshot' | 'labelCode' | 'unit' | 'expiresAt'
>;

/** A `discarded` or `partialDiscard` event with its batch. */
export interface DiscardEntry
  extends BatchIdentity, Pick<BatchEvent, 'at' | 'userId' | 'type' | 'appliedQuantity'> {
  reason: NonNullable<BatchEvent['reason']> | null;
}

export interface OpenBatchEntry extends BatchIdentity, Pick<Batch, 'remaining'> {}

/** A `printed` event with its batch. */
export interface PrintEntry
  extends
    BatchIdentity,
    Pick<BatchEvent, 'at' | 'userId'>,
    Pick<
      Batch,
      | 'allergensSnapshot'
      | 'quantity'
      | 'preparedAt'
      | 'firstPreparedAt'
      | 'reprintCount'
      | 'stage'
      | 'isExpiryOverridden'
      | 'discardReason'
    > {
  copies: number | null;
  correctedAllergens: Batch['allergensSnapshot'] | null;
  /** True when the batch has no earlier `printed` event. */
  isFirstPrint: boolean;
  parentReprintCount: number | null;
  isCustomItem: boolean;
}

/** The fields that decide how a print is counted. */
export type PrintAttributes = Pick<
  PrintEntry,
  | 'correctedAllergens'
  | 'isFirstPrint'
  | 'reprintCount'
  | 'parentReprintCount'
  | 'stage'
  | 'isExpiryOverridden'
  | 'isCustomItem'
>;

/** Prints of one period that have equal attributes. */
export interface PrintGroup extends PrintAttributes {
  /** The time of the earliest print. */
  at: number;
  printCount: number;
  /** The sum of the prints' `copies`. */
  labelCount: number;
}

/** Records of one period that are counted alike. */
export interface RecordGroup {
  /** The time of the earliest record. */
  at: number;
  isCorrection: boolean;
  /** The result of each record's newest correction, or its own without one. */
  latestResult: SafetyRecord['result'];
  recordCount: number;
  /** The number of records, at any time, whose `correctsId` is one of these. */
  correctionCount: number;
}

/**
 * One site's stored rows. The server and the fake each implement it, and every report rule is
 * written once on top of it. Batches with an `inheritedState` are left out.
 */
export interface ReportSource {
  /** By `at`. */
  readRecords(span: TimeSpan): Pages<SafetyRecord>;
  /** Totals of the rows of `readRecords`. No group crosses one of the ascending `periodStarts`. */
  readRecordGroups(span: TimeSpan, periodStarts: number[]): Promise<RecordGroup[]>;
  /** The records whose `correctsId` is one of `recordIds`. */
  readCorrections(recordIds: string[]): Promise<SafetyRecord[]>;
  /** By `scheduledAt`. */
  readScheduledRecords(span: TimeSpan): Promise<SafetyRecord[]>;
  /** By `startedAt`. */
  readCoolingLogs(span: TimeSpan): Pages<CoolingLog>;
  readDiscards(span: TimeSpan): Pages<DiscardEntry>;
  /** Open batches, by `expiresAt`. */
  readOpenBatches(span: TimeSpan): Pages<OpenBatchEntry>;
  readPrints(span: TimeSpan): Pages<PrintEntry>;
  /** Totals of the entries of `readPrints`. No group crosses one of the ascending `periodStarts`. */
  readPrintGroups(span: TimeSpan, periodStarts: number[]): Promise<PrintGroup[]>;
  /** By `completedAt`. */
  readCompletedLists(span: TimeSpan): Pages<ShoppingList>;
}

export interface ReportContext {
  site: Site;
  settings: SiteSettings;
  schedules: CheckSchedule[];
  source: ReportSource;
  range: DateRange;
  now: number;
  getPersonName(userId: string): string;
}

export function toTimeSpan({ from, to }: DateRange, zone: SiteZone): TimeSpan {
  return {
    startsAt: getStartOfDay(from, zone),
    endsAt: getStartOfDay(addCalendarDays(to, 1), zone),
  };
}

/** Replaces each entry of each page with any number of results. */
export async function* flatMapPages<Entry, Result>(
  pages: Pages<Entry>,
  mapEntry: (entry: Entry) => Result[],
): Pages<Result> {
  for await (const page of pages) yield page.flatMap(mapEntry);
}
