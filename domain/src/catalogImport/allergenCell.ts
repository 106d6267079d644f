import { mergeAllergens, toSearchKey, type Allergen } from '../common';
import { CellError, createVocabulary, quoteText, toWordKey } from './cellText';

const ALLERGEN_BY_WORD = createVocabulary<Allergen>({
  celery: 'celery, celeriac',
  gluten:
    'gluten, cereals containing gluten, cereal containing gluten, cereals with gluten, ' +
    'wheat, barley, rye, oats, oat, spelt',
  crustaceans:
    'crustaceans, crustacean, crustacea, prawns, prawn, shrimps, shrimp, crab, lobster, crayfish',
  eggs: 'eggs, egg',
  fish: 'fish, anchovy, anchovies',
  lupin: 'lupin, lupins, lupine',
  milk: 'milk, dairy, lactose, cows milk, milk products, dairy products',
  molluscs: 'molluscs, mollusc, mollusks, mollusk, mussels, oysters, squid, clams, scallops',
  mustard: 'mustard, mustard seeds, mustard seed',
  peanuts: 'peanuts, peanut, groundnuts, groundnut',
  sesame: 'sesame, sesame seeds, sesame seed',
  soya: 'soya, soy, soybeans, soybean, soya beans, soya bean',
  sulphites: 'sulphites, sulphite, sulfites, sulfite, sulphur dioxide, sulfur dioxide, so2',
  treeNuts:
    'tree nuts, tree nut, almonds, almond, hazelnuts, hazelnut, walnuts, walnut, ' +
    'cashews, cashew, pecans, pecan, brazil nuts, pistachios, pistachio, macadamias, macadamia',
});

// "Nuts" is the legal name of tree nuts, but kitchens also write it for peanuts.
const NUT_KEYS = ['nuts', 'nut'];
const SHELLFISH_KEYS = ['shellfish', 'seafood'];
const NO_ALLERGEN_KEYS = ['none', 'nil', 'noallergens', 'allergenfree'];
const SEPARATOR = /[,;:/|&+()\n]|\band\b| - /;
const LEADING_VERB = /^\s*(contains?|including)\b/;
const UNCERTAINTY = /\b(may|might|traces?|possibl[ey])\b|\?/;
const NEGATION = /\b(no|not|non|none|without)\b|free\b/;

export function isAllergenWord(text: string): boolean {
  const key = toWordKey(text);
  return ALLERGEN_BY_WORD.has(key) || NUT_KEYS.includes(key) || SHELLFISH_KEYS.includes(key);
}

export function lookUpAllergen(word: string): Allergen | undefined {
  return ALLERGEN_BY_WORD.get(toWordKey(word));
}

export function isNoAllergensText(text: string): boolean {
  return NO_ALLERGEN_KEYS.includes(toWordKey(text));
}

/** Returns the entries of a list such as `Contains milk, eggs and tree nuts`, in lower case. */
export function splitAllergenList(text: string): string[] {
  return toSearchKey(text)
    .split(SEPARATOR)
    .map((word) => word.replace(LEADING_VERB, ''))
    .filter((word) => toWordKey(word) !== '');
}

function isSpecificNutWord(word: string): boolean {
  const allergen = lookUpAllergen(word);
  return allergen === 'treeNuts' || allergen === 'peanuts';
}

/** `cellWords` are all the words of the cell that holds `word`. */
function parseAllergenWord(word: string, cellWords: readonly string[]): Allergen {
  const key = toWordKey(word);
  const allergen = ALLERGEN_BY_WORD.get(key);
  if (allergen) return allergen;
  if (NUT_KEYS.includes(key)) {
    if (cellWords.some(isSpecificNutWord)) return 'treeNuts';
    throw new CellError(`${quoteText(word)} could mean tree nuts, peanuts or both. Write which.`);
  }
  if (SHELLFISH_KEYS.includes(key)) {
    throw new CellError(`${quoteText(word)} could mean crustaceans or molluscs. Write which.`);
  }
  throw new CellError(
    `${quoteText(word)} isn’t one of the 14 allergens. Check the spelling, with commas between allergens.`,
  );
}

/** Never guesses: blank, uncertain, negated and unknown text all throw `CellError`. */
export function parseAllergenCell(text: string): Allergen[] {
  if (isNoAllergensText(text)) return [];
  const searchKey = toSearchKey(text);
  if (UNCERTAINTY.test(searchKey)) {
    throw new CellError(
      `${quoteText(text)} isn’t definite, and a label has no “may contain”. List each allergen that the label must show.`,
    );
  }
  if (NEGATION.test(searchKey)) {
    throw new CellError(
      `${quoteText(text)} says what is left out. List only the allergens in it, or write “none”.`,
    );
  }
  const words = splitAllergenList(text);
  if (words.length === 0 || toWordKey(text) === 'n/a') {
    throw new CellError('No allergens are given. List them, or write “none”.');
  }
  return mergeAllergens(words.map((word) => parseAllergenWord(word, words)));
}
