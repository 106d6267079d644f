const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;

function normalizeDecimalText(text: string): string {
  return text.trim().replace('−', '-');
}

/**
 * Parses a typed number with a point or comma as the decimal separator. Returns `null` for blank
 * or malformed text, and for text such as `1,250` whose comma could be a thousands separator.
 */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeDecimalText(text);
  if (!DECIMAL_PATTERN.test(normalized) || THOUSANDS_PATTERN.test(normalized)) return null;
  const value = Number(normalized.replace(',', '.'));
  if (!Number.isFinite(value)) return null;
  return value === 0 ? 0 : value; // "-0" parses to 0
}

/** Returns the field message for `text` that `parseDecimal` refuses. */
export function describeInvalidDecimal(text: string): string {
  const normalized = normalizeDecimalText(text);
  if (!THOUSANDS_PATTERN.test(normalized)) return 'Enter a number';
  const asThousands = normalized.replace(',', '');
  const asFraction = normalized.endsWith('0')
    ? normalized.replace(/,?0{1,3}$/, '')
    : normalized.replace(',', '.');
  return `Type ${asThousands} or ${asFraction}`;
}
