import { LABEL_CAP_HEIGHT, measureAscent, measureText } from './labelFont';
import type { LabelElement, LabelTextElement } from './types';

/** Bold text is printed a second time this many dots to the right. */
export const BOLD_OFFSET = 1;

export interface TextPlacement {
  x: number;
  y: number;
  fontHeight: number;
  /** Text wider than this is condensed. */
  maxWidth?: number;
  style?: LabelTextElement['style'];
}

export function createTextElement(
  role: LabelTextElement['role'],
  text: string,
  { x, y, fontHeight, maxWidth = Infinity, style = 'regular' }: TextPlacement,
): LabelTextElement {
  const isInverted = style === 'inverted';
  const paddingX = isInverted ? Math.round(fontHeight * 0.3) : 0;
  const paddingTop = isInverted ? Math.round(fontHeight * 0.2) : measureAscent(text, fontHeight);
  const inkHeight = isInverted
    ? Math.round(fontHeight * LABEL_CAP_HEIGHT) + paddingTop
    : fontHeight;
  const extraWidth = 2 * paddingX + (style === 'bold' ? BOLD_OFFSET : 0);
  const textWidth = measureText(text);
  const fontWidth = Math.min(fontHeight, Math.floor((maxWidth - extraWidth) / textWidth));
  const width = Math.ceil(textWidth * fontWidth) + extraWidth;
  return {
    kind: 'text',
    role,
    text,
    box: { x, y, width, height: paddingTop + inkHeight },
    origin: { x: x + paddingX, y: y + paddingTop },
    fontHeight,
    fontWidth,
    style,
  };
}

export function getBottomEdge(elements: readonly LabelElement[]): number {
  return Math.max(...elements.map(({ box }) => box.y + box.height));
}

export function getRightEdge(elements: readonly LabelElement[]): number {
  return Math.max(...elements.map(({ box }) => box.x + box.width));
}
