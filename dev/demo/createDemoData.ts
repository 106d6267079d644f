import { createRowLists, TABLE_NAMES, type Role, type Row, type RowLists } from '@lidmark/domain';
import { createDemoAccounts, createMinimalAccounts, type DemoAccounts } from './accounts';
import { addBatchHistory } from './batchHistory';
import { addArchivedItem, addCatalog } from './catalog';
import { addChecks, DEMO_SCHEDULES } from './checks';
import { addCoolingLogs } from './cooling';
import { addDeliveryRecords } from './deliveries';
import { DemoKitchen } from './DemoKitchen';
import { DEMO_SITE_ID } from './logins';
import { addPrepRuns } from './prepRuns';
import { DEMO_PRODUCTS } from './products';
import { addOpenShoppingList, addPurchaseHistory } from './shopping';
import { addBatchExpiringToday, addFeaturedStock, addRemainingStock } from './stock';

export interface DemoData extends DemoAccounts {
  rows: RowLists;
}

const CAFE_CATEGORIES = ['Pastry', 'Dairy', 'Dry goods'];
const CAFE_SCHEDULE_COUNT = 3;

function populateRestaurant(kitchen: DemoKitchen): void {
  addCatalog(kitchen, DEMO_PRODUCTS);
  addArchivedItem(kitchen);
  addPrepRuns(kitchen);
  addChecks(kitchen, DEMO_SCHEDULES);
  addBatchHistory(kitchen, DEMO_PRODUCTS);
  addFeaturedStock(kitchen);
  addCoolingLogs(kitchen);
  addRemainingStock(kitchen, DEMO_PRODUCTS);
  addDeliveryRecords(kitchen);
  addPurchaseHistory(kitchen, DEMO_PRODUCTS);
  addOpenShoppingList(kitchen);
}

function populateCafe(kitchen: DemoKitchen): void {
  const products = DEMO_PRODUCTS.filter(({ fields }) => CAFE_CATEGORIES.includes(fields.category));
  addCatalog(kitchen, products);
  addChecks(kitchen, DEMO_SCHEDULES.slice(0, CAFE_SCHEDULE_COUNT));
  addBatchHistory(kitchen, products);
  addBatchExpiringToday(kitchen, 'Crème anglaise', 5);
  addRemainingStock(kitchen, products);
  addPurchaseHistory(kitchen, products);
}

/** Two sites with a month of history that ends at `now`. The same `now` gives the same data. */
export function createDemoData(now: number): DemoData {
  const accounts = createDemoAccounts(now);
  const rows = createRowLists();
  for (const site of accounts.sites) {
    const kitchen = new DemoKitchen(site, accounts.users, now);
    if (site.id === DEMO_SITE_ID) populateRestaurant(kitchen);
    else populateCafe(kitchen);
    for (const table of TABLE_NAMES) (rows[table] as Row[]).push(...kitchen.rows[table].values());
  }
  return { ...accounts, rows };
}

/** One site without rows, and the demo login of each of `roles`. */
export function createEmptyData(now: number, roles?: readonly Role[]): DemoData {
  return { ...createMinimalAccounts(now, roles), rows: createRowLists() };
}
