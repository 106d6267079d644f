import { deriveId, DomainError } from '../common';
import type { ShoppingLine, ShoppingList } from './schema';

/** Two offline phones that add the same item to a list make the same line. */
export function getCatalogLineId(listId: string, itemId: string): string {
  return deriveId(listId, itemId);
}

/** Two offline phones that add the same line to stock make the same batch. */
export function getLineBatchId(lineId: string): string {
  return deriveId(lineId, 'batch');
}

export function requireLine(list: ShoppingList, lineId: string): ShoppingLine {
  const line = list.lines.find((candidate) => candidate.id === lineId);
  if (!line) throw new DomainError('not_found', `List ${list.id} has no line ${lineId}`);
  return line;
}

export function replaceLine(list: ShoppingList, line: ShoppingLine, now: number): ShoppingList {
  const lines = list.lines.map((current) => (current.id === line.id ? line : current));
  return { ...list, lines, updatedAt: now };
}
