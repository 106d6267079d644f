import {
  addCalendarDays,
  countCalendarDays,
  formatCalendarDate,
  getSiteDate,
  getStartOfDay,
} from '../common';
import type { DateRange } from './schema';
import type { ReportContext } from './source';

const MAX_DAILY_BAR_COUNT = 92;

type Interval = 'day' | 'month';

export interface TimelinePeriod {
  label: string;
  isClosedDay: boolean;
  /** One total for each series. */
  values: number[];
}

export function chooseInterval({ from, to }: DateRange): Interval {
  return countCalendarDays(from, to) < MAX_DAILY_BAR_COUNT ? 'day' : 'month';
}

/** Totals for each day or month of a report's range, in site time. */
export class Timeline {
  /** The first instant of each period, ascending. */
  readonly periodStarts: number[] = [];
  private readonly periodsByKey = new Map<string, TimelinePeriod>();

  constructor(
    private readonly context: ReportContext,
    readonly interval: Interval,
    seriesCount: number,
  ) {
    const { range, settings, site } = context;
    for (let date = range.from; date <= range.to; date = addCalendarDays(date, 1)) {
      if (this.periodsByKey.has(this.getPeriodKey(date))) continue;
      this.periodStarts.push(getStartOfDay(date, site));
      this.periodsByKey.set(this.getPeriodKey(date), {
        label: formatCalendarDate(date, interval === 'day' ? 'EEE d MMM' : 'MMM yyyy'),
        isClosedDay: interval === 'day' && settings.closedDates.includes(date),
        values: new Array<number>(seriesCount).fill(0),
      });
    }
  }

  addAmount(instant: number, seriesIndex: number, amount: number): void {
    const period = this.periodsByKey.get(
      this.getPeriodKey(getSiteDate(instant, this.context.site)),
    );
    if (period) period.values[seriesIndex] = (period.values[seriesIndex] ?? 0) + amount;
  }

  listPeriods(): TimelinePeriod[] {
    return [...this.periodsByKey.values()];
  }

  private getPeriodKey(date: string): string {
    return this.interval === 'day' ? date : date.slice(0, 7);
  }
}

export function sumValues({ values }: { values: number[] }): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the first of the bars with the highest total, or `undefined` when all are 0. */
export function findHighestBar<Bar extends { values: number[] }>(bars: Bar[]): Bar | undefined {
  const highestTotal = Math.max(...bars.map(sumValues));
  return highestTotal > 0 ? bars.find((bar) => sumValues(bar) === highestTotal) : undefined;
}
