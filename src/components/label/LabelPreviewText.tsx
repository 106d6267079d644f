import { useId } from 'react';
import { ClipPath, Defs, G, Rect, Text } from 'react-native-svg';
import { getGlyphWidth, LABEL_CAP_HEIGHT, type LabelTextElement } from '@lidmark/domain';
import { colors } from '../../theme';

const FONT_FAMILY = 'Helvetica, Arial, sans-serif';
/** The printer's font is about this much narrower than a regular bold sans-serif. */
const CONDENSED_RATIO = 0.8;
const BOLD_STROKE_WIDTH = 1;
/** The layout gives these about twice their width on screen, so they are centred in that space. */
const WIDE_SYMBOL_PATTERN = /[-+<=>~×°£]/;
const WIDE_SYMBOL_INSET = 0.24;

/** Returns where the printer starts each glyph of `text`, as multiples of the font width. */
function getGlyphOffsets(text: string): number[] {
  let nextOffset = 0;
  return Array.from(text, (glyph) => {
    const offset = nextOffset + (WIDE_SYMBOL_PATTERN.test(glyph) ? WIDE_SYMBOL_INSET : 0);
    nextOffset += getGlyphWidth(glyph);
    return offset;
  });
}

/** Positions each glyph and clips to the box, so the device's font cannot change the layout. */
export function LabelPreviewText({ element }: { element: LabelTextElement }) {
  const clipId = useId();
  const { box, origin, text, fontHeight, fontWidth, style } = element;
  const scaleX = (CONDENSED_RATIO * fontWidth) / fontHeight;
  const baselineY = origin.y + LABEL_CAP_HEIGHT * fontHeight;
  // The printer draws a hyphen as long as an en dash.
  const displayText = text.replace(/-/g, '–');
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...box} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {style === 'inverted' && <Rect {...box} fill={colors.labelInk} />}
        <G transform={`translate(${origin.x} ${baselineY}) scale(${scaleX} 1)`}>
          <Text
            x={getGlyphOffsets(text).map((offset) => (offset * fontWidth) / scaleX)}
            fontFamily={FONT_FAMILY}
            fontSize={fontHeight}
            fontWeight="bold"
            fontVariantLigatures="none"
            fill={style === 'inverted' ? colors.labelPaper : colors.labelInk}
            stroke={style === 'bold' ? colors.labelInk : 'none'}
            strokeWidth={BOLD_STROKE_WIDTH}
          >
            {displayText}
          </Text>
        </G>
      </G>
    </>
  );
}
