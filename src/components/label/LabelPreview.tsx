import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Rect } from 'react-native-svg';
import {
  buildLabelLayout,
  describeLabel,
  type LabelContent,
  type LabelFormat,
  type LabelLayout,
} from '@lidmark/domain';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { LabelPreviewText } from './LabelPreviewText';

// On a tablet, a preview at the container's width would push the form below the fold.
const MAX_HEIGHT = 208;
const MIN_WIDTH = 240;

interface LabelPreviewProps {
  content: LabelContent;
  format: LabelFormat;
}

/** Draws the layout that the printer receives, scaled to fit its container. */
export function LabelPreview({ content, format }: LabelPreviewProps) {
  const layout = buildLabelLayout(content, format);
  if (!layout.fits) {
    return (
      <View accessible role="alert" style={[styles.frame, styles.refusal]}>
        <AppText variant="subheading" color="danger" align="center">
          This label can’t be printed
        </AppText>
        <AppText color="danger" align="center">
          {layout.message}
        </AppText>
      </View>
    );
  }
  const maxWidth = Math.max(MIN_WIDTH, (MAX_HEIGHT * layout.width) / layout.height);
  return (
    <View
      accessible
      role="img"
      aria-label={`Label preview. ${describeLabel(content)}`}
      style={[styles.frame, { maxWidth }]}
    >
      <LabelDrawing layout={layout} />
    </View>
  );
}

function LabelDrawing({ layout }: { layout: LabelLayout }) {
  const [viewWidth, setViewWidth] = useState(0);
  const { width, height, elements } = layout;
  const scale = viewWidth / width;
  const qr = elements.find((element) => element.kind === 'qr');
  return (
    <View
      aria-hidden
      style={{ aspectRatio: width / height }}
      onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {elements.map((element, index) => {
          if (element.kind === 'qr') return null;
          if (element.kind === 'text') return <LabelPreviewText key={index} element={element} />;
          return <Rect key={index} {...element.box} fill={colors.labelInk} />;
        })}
      </Svg>
      {qr && scale > 0 && (
        <View style={[styles.qr, { left: qr.box.x * scale, top: qr.box.y * scale }]}>
          <QRCode
            value={qr.value}
            size={qr.box.width * scale}
            ecl="Q"
            color={colors.labelInk}
            backgroundColor={colors.labelPaper}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    padding: spacing.xs,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.labelPaper,
  },
  refusal: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  qr: { position: 'absolute' },
});
