/** Prices have at most 3 decimals, so they add up exactly as integer thousandths. */
const PRICE_SCALE = 1000;

// Constructing a number format is slow on Hermes.
const formatsByCurrency = new Map<string, Intl.NumberFormat>();

/** Returns the exact sum, or `null` when none of `prices` was entered. */
export function sumPrices(prices: readonly (number | null)[]): number | null {
  const enteredPrices = prices.filter((price) => price !== null);
  if (enteredPrices.length === 0) return null;
  const scaledSum = enteredPrices.reduce((sum, price) => sum + Math.round(price * PRICE_SCALE), 0);
  return scaledSum / PRICE_SCALE;
}

/** Formats as `£1,204.50`. `currency` is an ISO 4217 code. A third decimal is never rounded off. */
export function formatPrice(price: number, currency: string): string {
  const format =
    formatsByCurrency.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency, maximumFractionDigits: 3 });
  formatsByCurrency.set(currency, format);
  return format.format(price);
}
