import type { ChartBar, ChartSeries, ReportChart } from '@lidmark/domain';
import { colors, weekdayColors } from '../../theme';

const [blue, yellow, , brown, green, orange] = weekdayColors;

export const SERIES_COLORS: Record<ChartSeries, string> = {
  pass: colors.successFill,
  fail: colors.danger,
  labels: colors.primary,
  reprints: orange.fill,
  spend: green.fill,
  expired: yellow.fill,
  spoiled: brown.fill,
  dropped: blue.fill,
  recalled: colors.primary,
  other: colors.divider,
  unclosed: colors.danger,
};

export interface ChartSegment {
  series: ChartSeries;
  value: number;
  /** `offset` and `length` are shares of the axis, from 0 to 1. */
  offset: number;
  length: number;
}

/** Stacks the bar's values in the order of the chart's series, leaving out those that are 0. */
export function listSegments(chart: ReportChart, bar: ChartBar): ChartSegment[] {
  const segments: ChartSegment[] = [];
  let offset = 0;
  chart.series.forEach((series, index) => {
    const value = bar.values[index] ?? 0;
    if (value === 0) return;
    const length = value / chart.maxValue;
    segments.push({ series, value, offset, length });
    offset += length;
  });
  return segments;
}

export function toPercentage(share: number): `${number}%` {
  return `${share * 100}%`;
}
