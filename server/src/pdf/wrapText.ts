type TextMeasurer = (text: string) => number;

function splitLongWord(word: string, maxWidth: number, measureText: TextMeasurer): string[] {
  if (measureText(word) <= maxWidth) return [word];
  const parts: string[] = [];
  let part = '';
  for (const character of word) {
    if (part !== '' && measureText(part + character) > maxWidth) {
      parts.push(part);
      part = '';
    }
    part += character;
  }
  return [...parts, part];
}

/** Breaks `text` at spaces, and inside a word that is wider than `maxWidth`. Nothing is cut off. */
export function wrapText(text: string, maxWidth: number, measureText: TextMeasurer): string[] {
  if (text === '') return [];
  if (measureText(text) <= maxWidth) return [text];
  const words = text.split(' ').flatMap((word) => splitLongWord(word, maxWidth, measureText));
  const lines: string[] = [];
  let line = '';
  for (const word of words) {
    const longerLine = line === '' ? word : `${line} ${word}`;
    if (line !== '' && measureText(longerLine) > maxWidth) {
      lines.push(line);
      line = word;
    } else {
      line = longerLine;
    }
  }
  return [...lines, line];
}
