import { createTextElement } from './labelElements';
import { DOTS_PER_MM, formatLabelSize } from './printerConfig';
import type { LabelElement, LabelFormat, LabelLayout } from './types';

/**
 * Has no date, allergen or QR code, so it cannot pass for a food label. The frame shows whether
 * the configured size and resolution match the printer.
 */
export function buildTestLabelLayout(format: LabelFormat): LabelLayout {
  const dotsPerMm = DOTS_PER_MM[format.dpi];
  const width = format.labelWidthMm * dotsPerMm;
  const height = format.labelHeightMm * dotsPerMm;
  const inset = dotsPerMm;
  const thickness = dotsPerMm / 2;
  const horizontalEdge = { x: inset, width: width - 2 * inset, height: thickness };
  const verticalEdge = {
    y: inset + thickness,
    width: thickness,
    height: height - 2 * (inset + thickness),
  };
  const frame = [
    { ...horizontalEdge, y: inset },
    { ...horizontalEdge, y: height - inset - thickness },
    { ...verticalEdge, x: inset },
    { ...verticalEdge, x: width - inset - thickness },
  ].map((box): LabelElement => ({ kind: 'rule', box }));

  const fontUnit = Math.min(height, width / 1.7);
  const rows = [
    { text: 'TEST PRINT', top: 0.14, size: 0.22 },
    { text: 'NOT A FOOD LABEL', top: 0.4, size: 0.15 },
    { text: `Lidmark · ${formatLabelSize(format)} · ${format.dpi} dpi`, top: 0.62, size: 0.1 },
    { text: 'The whole frame should be visible', top: 0.75, size: 0.1 },
  ].map(({ text, top, size }) => {
    const placement = {
      x: 0,
      y: Math.round(height * top),
      fontHeight: Math.round(fontUnit * size),
    };
    const textWidth = createTextElement('detail', text, placement).box.width;
    const x = Math.round((width - textWidth) / 2);
    return createTextElement('detail', text, { ...placement, x });
  });

  return { fits: true, width, height, dotsPerMm, elements: [...frame, ...rows] };
}
