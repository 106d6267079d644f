import { getBottomEdge, getRightEdge } from './labelElements';
import {
  getCodeColumnWidth,
  getQrModuleSize,
  layOutAllergens,
  layOutCode,
  layOutDates,
  layOutName,
  QR_QUIET_MODULE_COUNT,
} from './labelSections';
import { buildLabelText, type LabelText } from './labelText';
import { DEFAULT_LABEL_FORMAT, DOTS_PER_MM, formatLabelSize } from './printerConfig';
import type { LabelContent, LabelElement, LabelFormat, LabelLayoutResult } from './types';

const MARGIN_MM = 1.5;
/** At this scale every font is at its 2.5 mm minimum. */
const MIN_SCALE = 0.5;
const SCALE_STEP = 0.04;
/** Below this share of the full scale, larger type is worth moving the name beside the QR code. */
const MIN_FULL_WIDTH_SHARE = 0.8;
const MAX_NAME_LINE_COUNT = 3;
const ROW_GAP_COUNT = 6;

interface Variant {
  scale: number;
  namePosition: 'aboveQr' | 'besideQr';
  maxLineCount: number;
  canShorten: boolean;
}

function getFullScale({ labelWidthMm, labelHeightMm }: LabelFormat): number {
  return Math.min(
    labelWidthMm / DEFAULT_LABEL_FORMAT.labelWidthMm,
    labelHeightMm / DEFAULT_LABEL_FORMAT.labelHeightMm,
  );
}

/** Returns the variants to try, best first: the type shrinks before the name is shortened. */
function listVariants(fullScale: number): Variant[] {
  const scales = [];
  for (let scale = fullScale; scale > MIN_SCALE; scale -= SCALE_STEP) scales.push(scale);
  scales.push(MIN_SCALE);

  const wholeName = { maxLineCount: MAX_NAME_LINE_COUNT, canShorten: false };
  const largeScales = scales.filter((scale) => scale >= fullScale * MIN_FULL_WIDTH_SHARE);
  return [
    ...largeScales.map((scale): Variant => ({ ...wholeName, scale, namePosition: 'aboveQr' })),
    ...scales.flatMap((scale): Variant[] => [
      { ...wholeName, scale, namePosition: 'aboveQr' },
      { ...wholeName, scale, namePosition: 'besideQr' },
    ]),
    ...[MAX_NAME_LINE_COUNT, 2, 1].map((maxLineCount): Variant => ({
      scale: MIN_SCALE,
      namePosition: 'besideQr',
      maxLineCount,
      canShorten: true,
    })),
  ];
}

function getMargin(format: LabelFormat): number {
  return Math.round(MARGIN_MM * Math.max(1, getFullScale(format)) * DOTS_PER_MM[format.dpi]);
}

/** Returns null when the variant does not fit the label. */
function layOutVariant(
  text: LabelText,
  format: LabelFormat,
  variant: Variant,
  rowGap: number,
): LabelElement[] | null {
  const dotsPerMm = DOTS_PER_MM[format.dpi];
  const typography = { dotsPerMm, scale: variant.scale, rowGap };
  const margin = getMargin(format);
  const fullWidth = format.labelWidthMm * dotsPerMm - 2 * margin;
  const codeWidth = getCodeColumnWidth(typography);
  const quietZone = QR_QUIET_MODULE_COUNT * getQrModuleSize(typography);
  const datesWidth = fullWidth - codeWidth - dotsPerMm / 2;
  const isNameAboveQr = variant.namePosition === 'aboveQr';

  const nameColumn = { x: margin, y: margin, width: isNameAboveQr ? fullWidth : datesWidth };
  const name = layOutName(text.name, nameColumn, typography, variant);
  if (!name) return null;
  const nameBottom = getBottomEdge(name);

  const datesColumn = { x: margin, y: nameBottom + 1 + rowGap, width: datesWidth };
  const dates = layOutDates(text, datesColumn, typography);
  const codeY = isNameAboveQr ? nameBottom + quietZone + rowGap : Math.max(margin, quietZone);
  const codeColumn = { x: margin + fullWidth - codeWidth, y: codeY, width: codeWidth };
  const code = layOutCode(text.labelCode, codeColumn, typography);

  const allergensY = getBottomEdge([...dates, ...code]) + rowGap;
  const allergensColumn = { x: margin, y: allergensY, width: fullWidth };
  const allergens = layOutAllergens(text.allergens, allergensColumn, typography);

  const elements = [...name, ...dates, ...code, ...allergens];
  // The last line has only capitals, so the blank foot of its box supplies half of the margin.
  const maxBottom = format.labelHeightMm * dotsPerMm - margin / 2;
  const fits = getBottomEdge(elements) <= maxBottom && getRightEdge(elements) <= margin + fullWidth;
  return fits ? elements : null;
}

/** Positions everything on a label. The ZPL builder and the preview both draw from the result. */
export function buildLabelLayout(content: LabelContent, format: LabelFormat): LabelLayoutResult {
  const text = buildLabelText(content);
  const dotsPerMm = DOTS_PER_MM[format.dpi];
  const width = format.labelWidthMm * dotsPerMm;
  const height = format.labelHeightMm * dotsPerMm;

  for (const variant of listVariants(getFullScale(format))) {
    const denseElements = layOutVariant(text, format, variant, 0);
    if (!denseElements) continue;
    const spareHeight = Math.max(0, height - getMargin(format) - getBottomEdge(denseElements));
    const rowGap = Math.floor(spareHeight / ROW_GAP_COUNT);
    const elements = layOutVariant(text, format, variant, rowGap) ?? denseElements;
    return { fits: true, width, height, dotsPerMm, elements };
  }
  return {
    fits: false,
    message: `The allergens don’t fit on a ${formatLabelSize(format)} label. Load larger labels and change the size in Printer Settings.`,
  };
}
