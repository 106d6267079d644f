import type { DemoKitchen } from './DemoKitchen';
import { getProduct } from './products';

const ITEM_NAMES_BY_RUN_NAME = {
  'Morning prep': [
    'Chicken stock',
    'Aioli',
    'Tartare sauce',
    'Coleslaw',
    'Blanched chips',
    'Washed salad leaves',
    'Cooked rice',
  ],
  'Pastry section': ['Crème anglaise', 'Sweet pastry', 'Lemon curd', 'Focaccia dough'],
  'Sunday roast': ['Braised lamb shoulder', 'Red wine jus', 'Mashed potato'],
};

export function addPrepRuns(kitchen: DemoKitchen): void {
  for (const [name, itemNames] of Object.entries(ITEM_NAMES_BY_RUN_NAME)) {
    const lines = itemNames.map((itemName) => {
      const { id: itemId, unit } = kitchen.getItem(itemName);
      const quantity = getProduct(itemName).batchQuantity;
      return { itemId, quantity, unit, copies: quantity >= 4 ? 2 : 1 };
    });
    kitchen.applyIntent(kitchen.manager, kitchen.getInstant(25, '15:00'), {
      type: 'prepRun.save',
      payload: { runId: kitchen.random.drawId(), name, lines },
    });
  }
}
