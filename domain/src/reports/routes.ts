import { z } from 'zod';
import { bytesSchema, defineRoute } from '../api/defineRoute';
import { idSchema } from '../common';
import { REPORT_TYPES, reportPreviewSchema, reportQuerySchema } from './schema';

const reportParamsSchema = z.object({ type: z.enum(REPORT_TYPES) });

/** Each route needs the `exportReports` permission and access to the site. */
export const reportRoutes = {
  previewReport: defineRoute({
    method: 'GET',
    path: '/reports/:type',
    summary: "Read a report's headline figures, chart and first rows",
    access: 'user',
    params: reportParamsSchema,
    query: reportQuerySchema,
    response: reportPreviewSchema,
  }),
  exportReport: defineRoute({
    method: 'GET',
    path: '/reports/:type/csv',
    summary: 'Export a report as CSV',
    access: 'user',
    params: reportParamsSchema,
    query: reportQuerySchema,
    response: bytesSchema,
    download: { contentType: 'text/csv' },
  }),
  exportInspectionPack: defineRoute({
    method: 'GET',
    path: '/inspection-pack',
    summary: "Export a site's food-safety records for a date range as a PDF",
    access: 'user',
    query: reportQuerySchema,
    response: bytesSchema,
    download: { contentType: 'application/pdf' },
  }),
  exportAllergenMatrix: defineRoute({
    method: 'GET',
    path: '/allergen-matrix',
    summary: "Export a site's catalog against the 14 allergens as a PDF",
    access: 'user',
    query: z.object({ siteId: idSchema }),
    response: bytesSchema,
    download: { contentType: 'application/pdf' },
  }),
};
