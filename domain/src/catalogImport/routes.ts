import { z } from 'zod';
import { bytesSchema, defineRoute } from '../api/defineRoute';
import { idSchema, LIMITS } from '../common';
import { importReviewSchema } from './schema';

const siteQuerySchema = z.object({ siteId: idSchema });
const csvUpload = { contentType: 'text/csv', maxBytes: LIMITS.catalogCsvBytes };

/** Each route needs the `editCatalog` permission and access to the site. */
export const catalogImportRoutes = {
  reviewCatalogImport: defineRoute({
    method: 'POST',
    path: '/catalog/import/review',
    summary: 'List what importing a CSV file would add, change and refuse, without writing',
    access: 'user',
    query: siteQuerySchema,
    body: bytesSchema,
    upload: csvUpload,
    response: importReviewSchema,
  }),
  applyCatalogImport: defineRoute({
    method: 'POST',
    path: '/catalog/import',
    summary: 'Write all added and changed rows of a reviewed CSV file, or none',
    access: 'user',
    query: siteQuerySchema.extend({ digest: importReviewSchema.shape.digest }),
    body: bytesSchema,
    upload: csvUpload,
    response: z.object({ itemCount: z.int() }),
  }),
  exportCatalog: defineRoute({
    method: 'GET',
    path: '/catalog/csv',
    summary: "Export a site's active catalog as CSV",
    access: 'user',
    query: siteQuerySchema,
    response: bytesSchema,
    download: { contentType: 'text/csv' },
  }),
};
