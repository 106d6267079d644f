import { describeInvalidDecimal, LIMITS, parseDecimal } from '../common';
import type { TemperatureUnit } from '../sites/schema';
import type { TemperatureLimits } from './limits';

// Temperatures are stored in °C with 2 decimals, which is enough for any reading in °F with
// 1 decimal to convert back to itself.

function roundDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount)) + 0; // Adding 0 turns -0 into 0.
}

export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return roundDecimals(unit === 'C' ? value : ((value - 32) * 5) / 9, 2);
}

/**
 * Converts a stored temperature to the number that is shown in `unit`. That number always converts
 * back to `valueC`, so shown readings and limits compare as the stored ones do: 4.2 °C needs the
 * second decimal of 39.56 °F, because a reading of 39.6 °F exceeds it.
 */
export function convertFromCelsius(valueC: number, unit: TemperatureUnit): number {
  if (unit === 'C') return valueC;
  const valueF = (valueC * 9) / 5 + 32;
  const roundedF = roundDecimals(valueF, 1);
  return convertToCelsius(roundedF, 'F') === valueC ? roundedF : roundDecimals(valueF, 2);
}

/** Returns °C, or `null` when `text` is not a number or is outside `LIMITS`. */
export function parseTemperature(text: string, unit: TemperatureUnit): number | null {
  const value = parseDecimal(text);
  if (value === null) return null;
  const valueC = convertToCelsius(value, unit);
  return valueC >= LIMITS.minTemperatureC && valueC <= LIMITS.maxTemperatureC ? valueC : null;
}

/** Returns the field message for `text` that `parseTemperature` refuses. */
export function describeInvalidTemperature(text: string, unit: TemperatureUnit): string {
  if (!/\d/.test(text)) return 'Enter the temperature';
  if (parseDecimal(text) === null) return describeInvalidDecimal(text);
  const range = { minC: LIMITS.minTemperatureC, maxC: LIMITS.maxTemperatureC };
  return `Enter ${formatTemperatureLimits(range, unit)}`;
}

/** The text from which `parseTemperature` gives `valueC`; blank for `null`. */
export function toTemperatureText(valueC: number | null, unit: TemperatureUnit): string {
  return valueC === null ? '' : String(convertFromCelsius(valueC, unit));
}

function formatNumber(valueC: number, unit: TemperatureUnit): string {
  return toTemperatureText(valueC, unit).replace('-', '−');
}

/** Formats a reading with at least one decimal: `8.0 °C`, `−19.5 °C`. */
export function formatTemperature(valueC: number, unit: TemperatureUnit): string {
  const number = formatNumber(valueC, unit);
  return `${number.includes('.') ? number : `${number}.0`} °${unit}`;
}

/** Formats a limit without trailing zeros: `5 °C`. */
export function formatTemperatureLimit(limitC: number, unit: TemperatureUnit): string {
  return `${formatNumber(limitC, unit)} °${unit}`;
}

/** Formats as `0 to 5 °C`, `−18 °C or colder` or `63 °C or hotter`; blank without limits. */
export function formatTemperatureLimits(
  { minC, maxC }: TemperatureLimits,
  unit: TemperatureUnit,
): string {
  if (maxC === null) return minC === null ? '' : `${formatTemperatureLimit(minC, unit)} or hotter`;
  const maxText = formatTemperatureLimit(maxC, unit);
  return minC === null ? `${maxText} or colder` : `${formatNumber(minC, unit)} to ${maxText}`;
}

/** Formats as `above 5 °C` or `below 63 °C`; `null` when `valueC` is within the limits. */
export function describeExceededLimit(
  valueC: number,
  { minC, maxC }: TemperatureLimits,
  unit: TemperatureUnit,
): string | null {
  if (maxC !== null && valueC > maxC) return `above ${formatTemperatureLimit(maxC, unit)}`;
  if (minC !== null && valueC < minC) return `below ${formatTemperatureLimit(minC, unit)}`;
  return null;
}
