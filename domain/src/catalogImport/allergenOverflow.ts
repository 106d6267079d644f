import { toSearchKey, type Allergen } from '../common';
import {
  isAllergenWord,
  isNoAllergensText,
  lookUpAllergen,
  splitAllergenList,
} from './allergenCell';
import { quoteText, toWordKey } from './cellText';
import type { HeaderCell } from './header';

/** Category names that stand for no single allergen, with the allergens that each covers. */
const ALLERGENS_BY_FOOD_GROUP = new Map<string, Allergen[]>([
  ['nuts', ['treeNuts']],
  ['seafood', ['fish', 'crustaceans', 'molluscs']],
  ['shellfish', ['crustaceans', 'molluscs']],
]);

/** A list that holds the delimiter was quoted, so its end is known. */
function isListComplete(list: string, delimiter: string): boolean {
  return list.trim() === '' || isNoAllergensText(list) || list.includes(delimiter);
}

/** True for `Eggs` and `free-range eggs`, but not for the sentence `Serve with fish`. */
function isListEntry(cell: string): boolean {
  if (isAllergenWord(splitAllergenList(cell)[0] ?? '')) return true;
  return /^\s*\p{Ll}/u.test(cell) && toSearchKey(cell).split(/\W+/).some(isAllergenWord);
}

/** True when `list` has the allergen that `word` names, or one of its food group. */
function isListed(word: string, list: string): boolean {
  const listedAllergens = splitAllergenList(list).flatMap((entry) => lookUpAllergen(entry) ?? []);
  const allergens = ALLERGENS_BY_FOOD_GROUP.get(toWordKey(word)) ?? [lookUpAllergen(word)];
  return listedAllergens.some((allergen) => allergens.includes(allergen));
}

/**
 * An unquoted `milk, eggs` puts `eggs` in the next column, where it also parses as a note or a
 * category. Returns the row error for such an overflow, or `null`. `gluten,Fish` can be either a
 * list or an allergen and a category, so it is an error too.
 */
export function describeAllergenOverflow(
  cells: readonly string[],
  header: readonly HeaderCell[],
  delimiter: string,
): string | null {
  const listIndex = header.findIndex(({ column }) => column === 'allergens');
  const list = cells[listIndex] ?? '';
  // Nobody types a tab between allergens.
  if (delimiter === '\t' || isListComplete(list, delimiter)) return null;
  const hasCompactDelimiters = cells.slice(1).some((cell) => /^[^ ]/.test(cell));

  for (let index = listIndex + 1; index < cells.length; index++) {
    const cell = cells[index] ?? '';
    const heading = header[index]?.text;
    // `parseItemRow` refuses a value without a heading, and a quoted cell is not an overflow.
    if (!heading || cell.trim() === '' || cell.includes(delimiter)) return null;
    // In a row without other spaces after delimiters, the space marks even a misspelled entry.
    const hasTypedSpace = hasCompactDelimiters && cell.startsWith(' ');
    if (!hasTypedSpace && !isListEntry(cell)) return null;
    if (hasTypedSpace || !splitAllergenList(cell).every((word) => isListed(word, list))) {
      return `${quoteText(cell)} is under ${quoteText(heading)}, but looks like part of the allergen list. If it is, write the list like milk / eggs. If not, move the ${quoteText(heading)} column to the left of “Allergens”.`;
    }
  }
  return null;
}
