export function formatPrice(price: number, currency: string): string {
  const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  return price.toLocaleString('en-GB', options);
}
