import {
  assertPermission,
  buildExportFileName,
  DomainError,
  getSiteDate,
  REPORTS,
  type ReportQuery,
  type reportRoutes,
  type Site,
} from '@lidmark/domain';
import { and, eq } from 'drizzle-orm';
import { createCsvStream } from '../csv/csvWriter';
import { items, organizations } from '../database/schema';
import type { RouteHandlers, UserContext } from '../http/routeTypes';
import type { Letterhead } from '../pdf/PdfWriter';
import { getAccessibleSite } from '../sites/siteAccess';
import { createAllergenMatrixPdf } from './allergenMatrix';
import { createInspectionPackPdf } from './inspectionPack';
import { loadReportContext } from './reportContext';

function getExportSite(context: UserContext, siteId: string): Promise<Site> {
  assertPermission(context.user, 'exportReports');
  return getAccessibleSite(context, siteId);
}

async function authorizeReport(context: UserContext, { siteId, ...range }: ReportQuery) {
  const site = await getExportSite(context, siteId);
  return loadReportContext(context.database, site, range, context.now);
}

async function loadLetterhead(
  { database, user, now }: UserContext,
  site: Site,
): Promise<Letterhead> {
  const [organization] = await database
    .select({ name: organizations.name, licenceNumber: organizations.licenceNumber })
    .from(organizations)
    .where(eq(organizations.id, site.orgId));
  if (!organization) throw new DomainError('not_found', `Organization ${site.orgId} is missing`);
  return { organization, site, authorName: user.displayName, createdAt: now };
}

export const reportHandlers: RouteHandlers<typeof reportRoutes> = {
  async previewReport({ params, query }, context) {
    return REPORTS[params.type].buildPreview(await authorizeReport(context, query));
  },

  async exportReport({ params, query }, context) {
    const report = REPORTS[params.type];
    const reportContext = await authorizeReport(context, query);
    const nameParts = [params.type, reportContext.site.name, query.from, 'to', query.to];
    return {
      content: createCsvStream(
        report.listCsvHeadings(reportContext),
        report.readCsvRows(reportContext),
      ),
      fileName: buildExportFileName(nameParts, 'csv'),
    };
  },

  async exportInspectionPack({ query }, context) {
    const reportContext = await authorizeReport(context, query);
    const { site } = reportContext;
    const letterhead = await loadLetterhead(context, site);
    const nameParts = ['inspection pack', site.name, query.from, 'to', query.to];
    return {
      content: createInspectionPackPdf(letterhead, reportContext, context.database),
      fileName: buildExportFileName(nameParts, 'pdf'),
    };
  },

  async exportAllergenMatrix({ query }, context) {
    const site = await getExportSite(context, query.siteId);
    const catalog = await context.database
      .select({ name: items.name, category: items.category, allergens: items.allergens })
      .from(items)
      .where(and(eq(items.siteId, site.id), eq(items.archived, false), eq(items.custom, false)));
    const nameParts = ['allergen matrix', site.name, getSiteDate(context.now, site)];
    return {
      content: createAllergenMatrixPdf(await loadLetterhead(context, site), catalog),
      fileName: buildExportFileName(nameParts, 'pdf'),
    };
  },
};
