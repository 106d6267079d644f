import anyAscii from 'any-ascii';

// Metrics of ZPL font 0. Widths are shares of the font width, heights of the font height.

const GLYPHS_BY_WIDTH: [width: number, glyphs: string][] = [
  [0.3, " Ifijlt/:;'|"],
  [0.34, '!"(),.[]`r{}·'],
  [0.45, 'Jcksvxyz'],
  [0.5, '0123456789EFLTZabdeghnopqu#$*?^_'],
  [0.56, 'ABCKPSVXY'],
  [0.62, 'DGHNOQRUØßø'],
  [0.67, '&w'],
  [0.78, 'Mm'],
  [0.84, 'W'],
  [0.91, '-%'],
];
const WIDEST_GLYPH_WIDTH = 1;

const GLYPH_WIDTHS = new Map(
  GLYPHS_BY_WIDTH.flatMap(([width, glyphs]) => [...glyphs].map((glyph) => [glyph, width] as const)),
);

export const LABEL_CAP_HEIGHT = 0.75;
const ACCENT_HEIGHT = 0.25;

export function getGlyphWidth(glyph: string): number {
  const baseLetter = glyph.normalize('NFD').charAt(0);
  return GLYPH_WIDTHS.get(baseLetter) ?? WIDEST_GLYPH_WIDTH;
}

/** Returns the advance width of `text` as a multiple of the font width. */
export function measureText(text: string): number {
  return [...text].reduce((width, glyph) => width + getGlyphWidth(glyph), 0);
}

/** Returns how far the ink of `text` can rise above the top of a capital, in dots. */
export function measureAscent(text: string, fontHeight: number): number {
  return Math.ceil(fontHeight * (/[À-Ýå]/.test(text) ? ACCENT_HEIGHT : 0.05));
}

/** any-ascii gives an emoji as a short code, such as `:hot_pepper:`. It prints as `(hot pepper)`. */
function transliterateCharacter(character: string): string {
  return anyAscii(character).replace(
    /^:(\w+):$/,
    (_code, name: string) => ` (${name.replace(/_/g, ' ')}) `,
  );
}

/** Reduces `text` to one line of the Latin-1 characters that font 0 prints. */
export function toPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(/[\p{Cc}\p{Cf}]/gu, '')
    .replace(/[^ -ÿ]/gu, transliterateCharacter)
    .replace(/\\/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function countFittingGlyphs(text: string, maxWidth: number): number {
  let width = 0;
  const overflowIndex = [...text].findIndex((glyph) => (width += getGlyphWidth(glyph)) > maxWidth);
  return overflowIndex === -1 ? text.length : Math.max(1, overflowIndex);
}

/**
 * Wraps at spaces, and inside a word only when the word is longer than a line. `maxWidth` is a
 * multiple of the font width. Text beyond `maxLineCount` is replaced by an ellipsis.
 */
export function wrapText(text: string, maxWidth: number, maxLineCount = Infinity): string[] {
  const fittingCount = countFittingGlyphs(text, maxWidth);
  if (fittingCount >= text.length) return [text];
  if (maxLineCount === 1) {
    const keptCount = countFittingGlyphs(text, maxWidth - measureText('...'));
    return [`${text.slice(0, keptCount).trimEnd()}...`];
  }
  const spaceIndex = text.lastIndexOf(' ', fittingCount);
  const breakIndex = spaceIndex > 0 ? spaceIndex : fittingCount;
  const remainder = text.slice(breakIndex).trimStart();
  return [text.slice(0, breakIndex), ...wrapText(remainder, maxWidth, maxLineCount - 1)];
}
