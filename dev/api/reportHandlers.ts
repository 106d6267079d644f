import {
  assertPermission,
  createDefaultSiteSettings,
  REPORTS,
  type CsvRow,
  type ReportContext,
  type ReportQuery,
  type reportRoutes,
} from '@lidmark/domain';
import { createReportSource } from './createReportSource';
import { createDemoPdf } from './demoPdf';
import { formatCsv } from './formatCsv';
import type { FakeHandlers, UserContext } from './handlerTypes';

function requireExportSite({ database, user }: UserContext, siteId: string) {
  assertPermission(user, 'exportReports');
  return database.requireSite(user, siteId);
}

function createReportContext(
  context: UserContext,
  { siteId, ...range }: ReportQuery,
): ReportContext {
  const { rows, users } = context.database;
  return {
    site: requireExportSite(context, siteId),
    settings: rows.siteSettings.get(siteId) ?? createDefaultSiteSettings(siteId),
    schedules: [...rows.schedules.values()].filter((schedule) => schedule.siteId === siteId),
    source: createReportSource(rows, siteId),
    range,
    now: context.now,
    getPersonName: (userId) => users.get(userId)?.displayName ?? '',
  };
}

function exportDemoPdf(context: UserContext, { query }: { query: { siteId: string } }) {
  requireExportSite(context, query.siteId);
  return createDemoPdf();
}

export const reportHandlers: FakeHandlers<typeof reportRoutes> = {
  previewReport: (context, { params, query }) =>
    REPORTS[params.type].buildPreview(createReportContext(context, query)),

  async exportReport(context, { params, query }) {
    const report = REPORTS[params.type];
    const reportContext = createReportContext(context, query);
    const rows: CsvRow[] = [report.listCsvHeadings(reportContext)];
    for await (const page of report.readCsvRows(reportContext)) rows.push(...page);
    return formatCsv(rows);
  },

  exportInspectionPack: exportDemoPdf,
  exportAllergenMatrix: exportDemoPdf,
};
