import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useAppRuntime';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppText, IconButton, useAnnouncement } from '../ui';

const CORNER_SIZE = '22%';
const CORNER_WIDTH = 4;
const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

interface ViewfinderProps {
  isChecking: boolean;
  onScan: (text: string) => void;
  /** Drawn over the top of the picture. */
  children: ReactNode;
}

/** The camera and its torch are on only while this is mounted. */
export function Viewfinder({ isChecking, onScan, children }: ViewfinderProps) {
  const { QrScanner } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hint = isChecking ? 'Checking this label…' : 'Point at the QR code';
  useAnnouncement(isChecking ? hint : undefined);

  return (
    <View style={styles.viewfinder}>
      <QrScanner isTorchOn={isTorchOn} onScan={onScan} style={StyleSheet.absoluteFill} />
      <View style={styles.notice}>{children}</View>
      <View style={styles.targetArea}>
        <View style={styles.target}>
          {CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
        </View>
      </View>
      <View style={styles.controls}>
        <View style={styles.hint}>
          {isChecking && <ActivityIndicator color={colors.textInverse} aria-hidden />}
          <AppText color="textInverse" style={styles.hintText}>
            {hint}
          </AppText>
        </View>
        <IconButton
          variant="outlined"
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          accessibilityLabel={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.primary,
  },
  targetArea: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  target: { height: '70%', maxHeight: 220, aspectRatio: 1 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: colors.background,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radius.sheet,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderTopRightRadius: radius.sheet,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderBottomLeftRadius: radius.sheet,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderBottomRightRadius: radius.sheet,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.md,
  },
  hint: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
  hintText: { flexShrink: 1 },
  notice: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
});
