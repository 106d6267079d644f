import { getCatalogLineId, MINUTE_MS } from '@lidmark/domain';
import type { DemoKitchen } from './DemoKitchen';
import { getProduct, type DemoProduct } from './products';

const HISTORY_WEEK_COUNT = 20;

interface LineOptions {
  listId: string;
  lineId: string;
  product: DemoProduct;
}

function createList(kitchen: DemoKitchen, title: string, products: DemoProduct[], at: number) {
  const listId = kitchen.random.drawId();
  const entries = products.map((product) => {
    const { id: itemId, name, category, unit } = kitchen.getItem(product.fields.name);
    const id = getCatalogLineId(listId, itemId);
    return { product, line: { id, itemId, name, category, qty: product.batchQuantity, unit } };
  });
  kitchen.applyIntent(kitchen.manager, at, {
    type: 'shoppingList.create',
    payload: { listId, title },
  });
  kitchen.applyIntent(kitchen.manager, at, {
    type: 'shoppingLine.add',
    payload: { listId, lines: entries.map(({ line }) => line) },
  });
  return {
    listId,
    lines: entries.map(({ product, line }) => ({ listId, lineId: line.id, product })),
  };
}

function buyLines(kitchen: DemoKitchen, lines: LineOptions[], startedAt: number): void {
  const buyer = kitchen.drawCook();
  lines.forEach(({ listId, lineId, product }, index) => {
    const at = startedAt + index * 3 * MINUTE_MS;
    const pricePercent = kitchen.random.drawInteger(92, 110);
    const price = product.purchase && Math.round(product.purchase.batchPrice * pricePercent) / 100;
    kitchen.applyIntent(buyer, at, {
      type: 'shoppingLine.update',
      payload: { listId, lineId, changes: { purchasedQty: product.batchQuantity, price } },
    });
    kitchen.applyIntent(buyer, at, {
      type: 'shoppingLine.setChecked',
      payload: { listId, lineId, checked: true },
    });
  });
}

/** Adds one completed list with prices for each past week. */
export function addPurchaseHistory(kitchen: DemoKitchen, products: DemoProduct[]): void {
  const { random } = kitchen;
  const boughtProducts = products.filter(({ purchase }) => purchase !== null);
  for (let weeksAgo = HISTORY_WEEK_COUNT; weeksAgo > 0; weeksAgo -= 1) {
    const daysAgo = weeksAgo * 7 - 3;
    const draws = Array.from({ length: random.drawInteger(5, 9) }, () =>
      random.drawElement(boughtProducts),
    );
    const title = weeksAgo % 3 === 0 ? 'Friday market' : 'Weekly order';
    const createdAt = kitchen.getInstant(daysAgo + 1, '16:30');
    const { lines } = createList(kitchen, title, [...new Set(draws)], createdAt);
    buyLines(kitchen, lines, kitchen.drawMorningInstant(daysAgo));
  }
}

export function addOpenShoppingList(kitchen: DemoKitchen): void {
  const names = ['Olive oil', 'Plain flour', 'Double cream', 'Free-range eggs', 'Smoked bacon'];
  const createdAt = kitchen.getInstant(1, '14:10');
  const { listId, lines } = createList(kitchen, 'Cash and carry', names.map(getProduct), createdAt);
  const freeTextLines = [
    { name: 'Blue roll', qty: 12 },
    { name: 'Probe wipes', qty: 2 },
  ];
  kitchen.applyIntent(kitchen.drawCook(), createdAt + 20 * MINUTE_MS, {
    type: 'shoppingLine.add',
    payload: {
      listId,
      lines: freeTextLines.map((line) => ({
        ...line,
        id: kitchen.random.drawId(),
        itemId: null,
        category: '',
        unit: 'each',
      })),
    },
  });
  buyLines(kitchen, lines.slice(0, 2), kitchen.getInstant(1, '16:45'));
}
