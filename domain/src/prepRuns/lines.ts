import type { CatalogItem } from '../catalog/schema';
import { canConvertUnit, type Unit } from '../common';
import type { PrepRunLine } from './schema';

export type RunLineStatus = 'ready' | 'archived' | 'unitChanged';

/** Whether a saved line still fits its item. Only a `ready` line is printed. */
export function getRunLineStatus(
  line: { unit: Unit },
  item: CatalogItem | undefined,
): RunLineStatus {
  if (!item || item.archived) return 'archived';
  return canConvertUnit(line.unit, item.unit) ? 'ready' : 'unitChanged';
}

/** Pairs each `ready` line with its item as it is now, so labels carry the current allergens. */
export function listPrintableLines<Line extends Pick<PrepRunLine, 'itemId' | 'unit'>>(
  lines: readonly Line[],
  items: ReadonlyMap<string, CatalogItem>,
): (Line & { item: CatalogItem })[] {
  return lines.flatMap((line) => {
    const item = items.get(line.itemId);
    return item && getRunLineStatus(line, item) === 'ready' ? { ...line, item } : [];
  });
}

export function countCopies(lines: readonly { copies: number }[]): number {
  return lines.reduce((total, { copies }) => total + copies, 0);
}
