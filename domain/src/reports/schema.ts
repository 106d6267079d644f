import { z } from 'zod';
import { countCalendarDays, dateSchema, idSchema, LIMITS } from '../common';

export const REPORT_TYPES = ['safety', 'waste', 'labels', 'purchases'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** A number stays a number in a spreadsheet, a string stays text, and null is an empty cell. */
export type CsvRow = (string | number | null)[];

/** Calendar dates in site time. Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export const reportQuerySchema = z
  .object({ siteId: idSchema, from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The end date is before the start date',
  })
  .refine(({ from, to }) => countCalendarDays(from, to) < LIMITS.reportRangeDays, {
    path: ['to'],
    error: 'Choose a range of 5 years or less',
  });
export type ReportQuery = z.infer<typeof reportQuerySchema>;

const reportToneSchema = z.enum(['neutral', 'danger', 'warning', 'success']);

const reportFigureSchema = z.object({
  label: z.string(),
  value: z.string(),
  tone: reportToneSchema,
});
export type ReportFigure = z.infer<typeof reportFigureSchema>;

export const CHART_SERIES_NAMES = {
  pass: 'Pass',
  fail: 'Fail',
  labels: 'Labels',
  reprints: 'Reprints',
  spend: 'Spend',
  expired: 'Expired',
  spoiled: 'Spoiled',
  dropped: 'Dropped',
  recalled: 'Recalled',
  other: 'Other',
  unclosed: 'Expired, not closed',
} as const;
export type ChartSeries = keyof typeof CHART_SERIES_NAMES;

const chartSeriesSchema = z.enum(Object.keys(CHART_SERIES_NAMES) as ChartSeries[]);

const chartBarSchema = z.object({
  label: z.string(),
  valueText: z.string(),
  /** The stacked parts of the bar, in the order of the chart's `series`. */
  values: z.array(z.number()),
  isClosedDay: z.boolean(),
});
export type ChartBar = z.infer<typeof chartBarSchema>;

const reportChartSchema = z.object({
  title: z.string(),
  /** One sentence that states what the chart shows. */
  summary: z.string(),
  layout: z.enum(['columns', 'rows']),
  series: z.array(chartSeriesSchema),
  maxValue: z.number(),
  maxValueText: z.string(),
  bars: z.array(chartBarSchema),
});
export type ReportChart = z.infer<typeof reportChartSchema>;

const previewRowSchema = z.object({
  at: z.number(),
  subject: z.string(),
  subjectDetail: z.string(),
  outcome: z.string(),
  outcomeDetail: z.string(),
  tone: reportToneSchema,
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

export const reportPreviewSchema = z.object({
  figures: z.array(reportFigureSchema),
  chart: reportChartSchema,
  /** Facts about the range that have no row in the CSV, such as closed days. */
  notes: z.array(z.object({ title: z.string(), detail: z.string() })),
  /** The number of rows in the CSV, without its header. */
  rowCount: z.number(),
  /** The first rows of the CSV, in a short form. */
  rows: z.array(previewRowSchema),
});
export type ReportPreview = z.infer<typeof reportPreviewSchema>;
