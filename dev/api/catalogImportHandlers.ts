import {
  assertPermission,
  buildCatalogCsvRows,
  buildImportedItems,
  isBatchOpen,
  parseCatalogFile,
  reviewCatalogImport,
  type catalogImportRoutes,
  type SiteCatalog,
} from '@lidmark/domain';
import { formatCsv } from './formatCsv';
import type { FakeHandlers, UserContext } from './handlerTypes';

/** Reads UTF-8 only: the server's decoder needs Node's Buffer, which a browser lacks. */
function parseUpload(bytes: Uint8Array) {
  return parseCatalogFile(new TextDecoder().decode(bytes));
}

function readEditableCatalog({ database, user }: UserContext, siteId: string): SiteCatalog {
  assertPermission(user, 'editCatalog');
  database.requireSite(user, siteId);
  const openBatches = [...database.rows.batches.values()].filter(isBatchOpen);
  return {
    siteId,
    items: [...database.rows.items.values()].filter((item) => item.siteId === siteId),
    stockedItemIds: new Set(openBatches.map(({ itemId }) => itemId)),
  };
}

export const catalogImportHandlers: FakeHandlers<typeof catalogImportRoutes> = {
  reviewCatalogImport(context, { query, body }) {
    const catalog = readEditableCatalog(context, query.siteId);
    return reviewCatalogImport(parseUpload(body), catalog);
  },

  applyCatalogImport(context, { query, body }) {
    const catalog = readEditableCatalog(context, query.siteId);
    const options = { reviewedDigest: query.digest, now: context.now };
    const items = buildImportedItems(parseUpload(body), catalog, options);
    context.database.writeRows({ items });
    return { itemCount: items.length };
  },

  exportCatalog(context, { query }) {
    return formatCsv(buildCatalogCsvRows(readEditableCatalog(context, query.siteId).items));
  },
};
