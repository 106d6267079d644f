import type { CatalogItem, SiteCatalog } from '@lidmark/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { batches, items } from '../database/schema';
import { readRows } from '../sync/readRows';

export function readCatalogItems(database: Queryable, siteId: string): Promise<CatalogItem[]> {
  return readRows(database, 'items', {
    where: and(eq(items.siteId, siteId), eq(items.custom, false)),
  });
}

export async function readSiteCatalog(database: Queryable, siteId: string): Promise<SiteCatalog> {
  const stockedItems = await database
    .selectDistinct({ itemId: batches.itemId })
    .from(batches)
    .where(and(eq(batches.siteId, siteId), isNull(batches.closedAt)));
  return {
    siteId,
    items: await readCatalogItems(database, siteId),
    stockedItemIds: new Set(stockedItems.map(({ itemId }) => itemId)),
  };
}
