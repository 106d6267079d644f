import { formatLabelCode } from '../common';
import { BOLD_OFFSET, createTextElement, getBottomEdge, getRightEdge } from './labelElements';
import { measureText, wrapText } from './labelFont';
import type { LabelText } from './labelText';
import type { LabelElement, LabelQrElement, LabelTextElement } from './types';

const MIN_FONT_MM = 2.5;
/** Font heights at scale 1, which is a 57 × 32 mm label. */
const FONT_MM = { name: 5, heading: 3.9, date: 4, detail: 2.9, code: 2.5, allergens: 4 };

/** A label code is a version 1 symbol. */
const QR_MODULE_COUNT = 21;
export const QR_QUIET_MODULE_COUNT = 4;
const QR_MODULE_MM = 0.57;
const MIN_QR_MODULE_MM = 0.5;
const MAX_QR_MODULE_DOTS = 10;

export interface Typography {
  dotsPerMm: number;
  scale: number;
  /** Extra dots between rows. */
  rowGap: number;
}

/** The top edge and horizontal extent available to a section, in dots. */
export interface Column {
  x: number;
  y: number;
  width: number;
}

function getFontHeight(font: keyof typeof FONT_MM, { scale, dotsPerMm }: Typography): number {
  return Math.round(Math.max(MIN_FONT_MM, FONT_MM[font] * scale) * dotsPerMm);
}

export function getQrModuleSize({ scale, dotsPerMm }: Typography): number {
  const moduleMm = Math.max(MIN_QR_MODULE_MM, QR_MODULE_MM * scale);
  return Math.min(MAX_QR_MODULE_DOTS, Math.floor(moduleMm * dotsPerMm));
}

/** Independent of the code itself, so that a preview fits exactly when the printed label does. */
export function getCodeColumnWidth(typography: Typography): number {
  return (QR_MODULE_COUNT + 2 * QR_QUIET_MODULE_COUNT) * getQrModuleSize(typography);
}

/** Returns null when the name needs more than `maxLineCount` lines and `canShorten` is false. */
export function layOutName(
  name: string,
  column: Column,
  typography: Typography,
  { maxLineCount, canShorten }: { maxLineCount: number; canShorten: boolean },
): LabelTextElement[] | null {
  const fontHeight = getFontHeight('name', typography);
  const lines = wrapText(name, column.width / fontHeight, canShorten ? maxLineCount : Infinity);
  if (lines.length > maxLineCount) return null;
  let { y } = column;
  return lines.map((line) => {
    const element = createTextElement('name', line, { x: column.x, y, fontHeight });
    y += element.box.height;
    return element;
  });
}

export function layOutDates(
  text: LabelText,
  { x, y, width }: Column,
  typography: Typography,
): LabelTextElement[] {
  const fontHeight = getFontHeight('heading', typography);
  const stageWidth = text.stage ? Math.round(width * 0.36) : 0;
  const heading = createTextElement('useBy', text.useByHeading, {
    x,
    y,
    fontHeight,
    maxWidth: width - stageWidth,
    style: 'inverted',
  });
  const elements = [heading];
  const headingGap = Math.round(fontHeight * 0.15);
  if (text.stage) {
    const stageX = getRightEdge([heading]) + 2 * headingGap;
    elements.push(
      createTextElement('stage', text.stage, {
        x: stageX,
        y: y + headingGap,
        fontHeight,
        maxWidth: x + width - stageX,
        style: 'bold',
      }),
    );
  }
  const rows = [
    ['useBy', text.useByDate, 'date'],
    ['detail', text.preparation, 'detail'],
    ['detail', text.storage, 'detail'],
  ] as const;
  let rowY = getBottomEdge([heading]) + headingGap;
  for (const [role, rowText, font] of rows) {
    const row = createTextElement(role, rowText, {
      x,
      y: rowY + typography.rowGap,
      fontHeight: getFontHeight(font, typography),
      maxWidth: width,
    });
    elements.push(row);
    rowY = getBottomEdge([row]);
  }
  return elements;
}

/** `column.y` is the top of the symbol; the caller keeps the quiet zone above it clear. */
export function layOutCode(code: string, column: Column, typography: Typography): LabelElement[] {
  const moduleSize = getQrModuleSize(typography);
  const quietZone = QR_QUIET_MODULE_COUNT * moduleSize;
  const size = QR_MODULE_COUNT * moduleSize;
  const qr: LabelQrElement = {
    kind: 'qr',
    box: { x: column.x + quietZone, y: column.y, width: size, height: size },
    value: code,
    moduleSize,
  };
  const placement = {
    x: column.x,
    y: column.y + size + quietZone,
    fontHeight: getFontHeight('code', typography),
    maxWidth: column.width,
  };
  const codeText = formatLabelCode(code);
  const spareWidth = column.width - createTextElement('code', codeText, placement).box.width;
  const x = column.x + Math.floor(spareWidth / 2);
  return [qr, createTextElement('code', codeText, { ...placement, x })];
}

/** Lines break only between allergens, and allergens are never condensed. */
export function layOutAllergens(
  allergens: string,
  { x, y, width }: Column,
  typography: Typography,
): LabelElement[] {
  const fontHeight = getFontHeight('allergens', typography);
  const ruleHeight = Math.round(fontHeight / 12);
  const rule: LabelElement = { kind: 'rule', box: { x, y, width, height: ruleHeight } };
  const firstY = y + 2 * ruleHeight + typography.rowGap;
  const caption = createTextElement('caption', 'Allergens:', { x, y: firstY, fontHeight });
  const elements = [rule, caption];

  let position = { x: getRightEdge([caption]) + Math.round(fontHeight * 0.3), y: firstY };
  let line = '';
  function appendLine() {
    if (line === '') return;
    elements.push(createTextElement('allergens', line, { ...position, fontHeight, style: 'bold' }));
  }
  for (const allergen of allergens.replace(/, /g, ',\n').split('\n')) {
    const extendedLine = line === '' ? allergen : `${line} ${allergen}`;
    const lineWidth = Math.ceil(measureText(extendedLine) * fontHeight) + BOLD_OFFSET;
    if (position.x + lineWidth <= x + width) {
      line = extendedLine;
    } else {
      appendLine();
      position = { x, y: getBottomEdge(elements) };
      line = allergen;
    }
  }
  appendLine();
  return elements;
}
