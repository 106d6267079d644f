import { toSearchKey, type Allergen } from '../common';
import {
  isAllergenWord,
  isNoAllergensText,
  lookUpAllergen,
  splitAllergenList,
} from './allergenCell';
import { quoteText, toWordKey } from './cellText';
import type { HeaderCell } from './header';

/** The allergen words that kitchens also use as categories, with the allergens that each covers. */
const ALLERGENS_BY_FOOD_GROUP = new Map<string, Allergen[]>([
  ['dairy', ['milk']],
  ['eggs', ['eggs']],
  ['fish', ['fish']],
  ['nuts', ['treeNuts']],
  ['seafood', ['fish', 'crustaceans', 'molluscs']],
  ['shellfish', ['crustaceans', 'molluscs']],
]);

/** Lower case only: a note that starts with a capital does not continue the list. */
const UNCERTAIN_ENTRY = /^ *(may|traces?)\b/;

/** The allergen cell of a row, and the cell after it. */
interface CellPair {
  list: string;
  next: string;
}

function isCapitalized(text: string): boolean {
  return /^\s*\p{Lu}/u.test(text);
}

function containsAllergenWord(text: string): boolean {
  const words = toSearchKey(text).match(/[a-z0-9]+/g) ?? [];
  return [...words, ...splitAllergenList(text)].some(isAllergenWord);
}

/** True for `milk, egss`: one word, capitalized as the list is. */
function canBeMisspelledEntry({ list, next }: CellPair): boolean {
  return /^\p{L}+$/u.test(next.trim()) && isCapitalized(next) === isCapitalized(list);
}

/** True when `list` has the allergen that `word` names, or one of its food group. */
function isListed(word: string, list: string): boolean {
  const allergens = ALLERGENS_BY_FOOD_GROUP.get(toWordKey(word)) ?? [lookUpAllergen(word)];
  return splitAllergenList(list)
    .map(lookUpAllergen)
    .some((allergen) => allergen && allergens.some((candidate) => candidate === allergen));
}

/** True for `fish,Fish` and `milk,Dairy & eggs`, where the next cell describes a listed allergen. */
function repeatsAllergen({ list, next }: CellPair): boolean {
  return splitAllergenList(next).some((word) => isListed(word, list));
}

/** A list that holds a delimiter was quoted, so its end is known. */
function isListComplete(list: string, delimiter: string): boolean {
  return list.trim() === '' || isNoAllergensText(list) || list.includes(delimiter);
}

/** True for `gluten,Fish`: a list does not change to capitals after its first word. */
function isCapitalizedFoodGroup({ list, next }: CellPair): boolean {
  return (
    ALLERGENS_BY_FOOD_GROUP.has(toWordKey(next)) && isCapitalized(next) && !isCapitalized(list)
  );
}

function isShellfishUnderFish({ list, next }: CellPair): boolean {
  return next.trim() === 'Fish' && isListed('shellfish', list);
}

/**
 * An unquoted `milk, eggs` puts `eggs` in the next column, where it also parses as a note or a
 * category. Returns a function that gives the row error for such an overflow, or `null`. A cell that
 * reads as an allergen is an overflow unless the row or the other `rows` show that it is not.
 */
export function createOverflowCheck(
  rows: readonly (readonly string[])[],
  header: readonly HeaderCell[],
  delimiter: string,
): (cells: readonly string[]) => string | null {
  const listIndex = header.findIndex(({ column }) => column === 'allergens');
  const nextHeading = header[listIndex + 1];
  // Nobody types a tab between allergens, and `parseItemRow` refuses a value without a heading.
  if (delimiter === '\t' || !nextHeading?.text) return () => null;

  const readPair = (cells: readonly string[]): CellPair => ({
    list: cells[listIndex] ?? '',
    next: cells[listIndex + 1] ?? '',
  });
  const isCategoryNext = nextHeading.column === 'category';
  // When rows omit their last cells, an overflow can leave a row with the header's cell count.
  const hasShortRows = rows.some(({ length }) => length > listIndex && length < header.length);
  // The values of the next column on the rows where they cannot be an overflow.
  const confirmedValues = new Set(
    rows
      .map(readPair)
      .filter((pair) => isListComplete(pair.list, delimiter) || repeatsAllergen(pair))
      .map(({ next }) => next),
  );

  function hasOverflow(cells: readonly string[]): boolean {
    const pair = readPair(cells);
    const { list, next } = pair;
    if (isListComplete(list, delimiter) || next.includes(delimiter)) return false;
    // In `wheat,barley,milk` the allergen that is lost is one cell further on.
    const cellAfterNext = cells[listIndex + 2] ?? '';
    if (isAllergenWord(next) && repeatsAllergen(pair) && isAllergenWord(cellAfterNext)) {
      return !isListed(cellAfterNext, list);
    }

    const hasTypedSpace = next.startsWith(' ') && cells.slice(1).some((cell) => /^[^ ]/.test(cell));
    if (hasTypedSpace || cells.length > header.length || UNCERTAIN_ENTRY.test(next)) {
      if (isCapitalized(next) && repeatsAllergen(pair)) return false;
      if (containsAllergenWord(next)) return true;
      return hasTypedSpace && canBeMisspelledEntry(pair) && !confirmedValues.has(next.trim());
    }

    if (!isAllergenWord(splitAllergenList(next)[0] ?? '') || repeatsAllergen(pair)) return false;
    if (isCategoryNext && isCapitalizedFoodGroup(pair)) return false;
    if (hasShortRows) return true;
    return !confirmedValues.has(next) && !(isCategoryNext && isShellfishUnderFish(pair));
  }

  const heading = quoteText(nextHeading.text);
  return (cells) =>
    hasOverflow(cells)
      ? `${quoteText(readPair(cells).next)} is under ${heading}, but looks like part of the allergen list. If it is, write the list like milk / eggs. If not, move the ${heading} column to the left of “Allergens”.`
      : null;
}
