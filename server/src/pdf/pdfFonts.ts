import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import anyAscii from 'any-ascii';
import { create as parseFont } from 'fontkit';
import { SERVER_DIRECTORY } from '../serverDirectory';

// The fonts stay in node_modules, where the bundle in dist/ finds them as the source does.
const serverRequire = createRequire(path.join(SERVER_DIRECTORY, 'package.json'));

function loadFont(modulePath: string) {
  const content = readFileSync(serverRequire.resolve(modulePath));
  const font = parseFont(content);
  if (!('characterSet' in font)) throw new Error(`${modulePath} is a collection, not one font`);
  return { content, codePoints: new Set(font.characterSet) };
}

export const PDF_FONTS = {
  display: loadFont('@expo-google-fonts/overlock/Overlock_900Black.ttf'),
  body: loadFont('@expo-google-fonts/shanti/Shanti_400Regular.ttf'),
};

/** Returns one line of text in which each character that the font lacks is transliterated. */
export function toPrintableText(text: string, fontName: keyof typeof PDF_FONTS): string {
  const { codePoints } = PDF_FONTS[fontName];
  return text
    .normalize('NFC')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .replace(/[^ -~]/gu, (character) =>
      codePoints.has(character.codePointAt(0) ?? 0) ? character : anyAscii(character),
    )
    .trim();
}
