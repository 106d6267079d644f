import {
  assertPermission,
  buildCatalogCsvRows,
  buildExportFileName,
  buildImportedItems,
  parseCatalogFile,
  reviewCatalogImport,
  type catalogImportRoutes,
  type Site,
} from '@lidmark/domain';
import { formatCsv } from '../csv/csvWriter';
import type { RouteHandlers, UserContext } from '../http/routeTypes';
import { getAccessibleSite } from '../sites/siteAccess';
import { runLockedWrite } from '../sync/versionLock';
import { writeRows } from '../sync/writeRows';
import { decodeText } from './decodeText';
import { readCatalogItems, readSiteCatalog } from './siteCatalog';

function getEditableSite(context: UserContext, siteId: string): Promise<Site> {
  assertPermission(context.user, 'editCatalog');
  return getAccessibleSite(context, siteId);
}

export const catalogImportHandlers: RouteHandlers<typeof catalogImportRoutes> = {
  async reviewCatalogImport({ query, body }, context) {
    const site = await getEditableSite(context, query.siteId);
    const file = parseCatalogFile(decodeText(body));
    return reviewCatalogImport(file, await readSiteCatalog(context.database, site.id));
  },

  async applyCatalogImport({ query, body }, context) {
    const site = await getEditableSite(context, query.siteId);
    // Parsing comes first, because every writer of the organization waits for the lock.
    const file = parseCatalogFile(decodeText(body));
    return runLockedWrite(context.database, site.orgId, async (write) => {
      const catalog = await readSiteCatalog(write.transaction, site.id);
      const options = { reviewedDigest: query.digest, now: context.now };
      const items = buildImportedItems(file, catalog, options);
      await writeRows(write, { items });
      return { itemCount: items.length };
    });
  },

  async exportCatalog({ query }, context) {
    const site = await getEditableSite(context, query.siteId);
    const items = await readCatalogItems(context.database, site.id);
    return {
      content: formatCsv(buildCatalogCsvRows(items)),
      fileName: buildExportFileName(['catalog', site.name], 'csv'),
    };
  },
};
