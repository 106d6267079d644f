import { BOLD_OFFSET } from './labelElements';
import type { LabelBox, LabelElement, LabelLayout, LabelTextElement } from './types';

/** Firmware draws a QR symbol lower than its field origin by the `^BY` bar height. */
const QR_OFFSET_Y = 10;

/** Hex-escapes for `^FH`. Firmware runs a `^` or `~` command even inside field data. */
function escapeFieldData(text: string): string {
  return text
    .replace(/[\^~_]/g, (character) => `_${character.charCodeAt(0).toString(16).toUpperCase()}`)
    .replace(/[^ -~]+/g, (nonAscii) => encodeURIComponent(nonAscii).replace(/%/g, '_'));
}

function buildFilledBox({ x, y, width, height }: LabelBox): string {
  return `^FO${x},${y}^GB${width},${height},${Math.min(width, height)}^FS`;
}

function buildTextField(element: LabelTextElement, offsetX: number): string {
  const { origin, fontHeight, fontWidth, style, text } = element;
  const position = `^FO${origin.x + offsetX},${origin.y}`;
  const reverse = style === 'inverted' ? '^FR' : '';
  return `${position}^A0N,${fontHeight},${fontWidth}${reverse}^FH^FD${escapeFieldData(text)}^FS`;
}

function buildFields(element: LabelElement): string[] {
  const { box } = element;
  if (element.kind === 'rule') return [buildFilledBox(box)];
  if (element.kind === 'qr') {
    const position = `^BY2,3,${QR_OFFSET_Y}^FO${box.x},${box.y - QR_OFFSET_Y}`;
    return [`${position}^BQN,2,${element.moduleSize}^FDQA,${element.value}^FS`];
  }
  const field = buildTextField(element, 0);
  if (element.style === 'inverted') return [buildFilledBox(box), field];
  return element.style === 'bold' ? [field, buildTextField(element, BOLD_OFFSET)] : [field];
}

/** Returns one ASCII-only job that prints one label. */
export function buildLabelZpl(layout: LabelLayout): string {
  return [
    '^XA',
    // The printer ignores this comment. It tells a renderer the physical size of a dot.
    `^FX ${layout.dotsPerMm} dots per mm`,
    // The printer keeps these settings between jobs, so every job sets them.
    `^CI28^PW${layout.width}^LL${layout.height}^LH0,0`,
    ...layout.elements.flatMap(buildFields),
    '^XZ\n',
  ].join('\n');
}
