import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IsInsideSheetContext } from './AppTextInput';
import { DoubleTapOverlay } from './DoubleTapOverlay';
import { RevealFieldContext, useFieldScroll } from './fieldScroll';
import { IconButton } from './IconButton';
import { useSheetStackEntry } from './sheetStack';
import { useAnnouncement } from './useAnnouncement';
import { useHardwareBack } from './useHardwareBack';
import { useSheetKeyboardHeight } from './useSheetKeyboardHeight';

const HANDLE_HEIGHT = 20;

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the body holds a `GroupedList`: the sheet then takes its full height. */
  isScrollable?: boolean;
  children?: ReactNode;
}

interface SheetProps extends SheetContentProps {
  /** Called for the close button, the backdrop, Android back and a swipe down. */
  onRequestClose: () => void;
  isSwipeEnabled?: boolean;
}

interface SheetContentHandle {
  deactivate: () => void;
}

function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetContent({
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
  onRequestClose,
  isCovered,
  ref,
}: SheetProps & { isCovered: boolean; ref: Ref<SheetContentHandle> }) {
  const [isActive, setIsActive] = useState(true);
  useImperativeHandle(ref, () => ({ deactivate: () => setIsActive(false) }), []);
  const isTopSheet = isActive && !isCovered;
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useSheetKeyboardHeight(isActive);
  const { scrollRef, contentRef, revealField, handleScroll, handleLayout } = useFieldScroll();
  const maxHeight = windowHeight - insets.top - spacing.lg - HANDLE_HEIGHT;
  // The sheet follows the height of its content, so this padding lifts it above the keyboard. The
  // library's own avoidance starts on Android only after the keyboard has covered the input.
  const paddingBottom = spacing.md + Math.max(keyboardHeight, insets.bottom);
  useAnnouncement(title);

  // The keyboard shrinks the viewport, which can leave the focused input outside it.
  function handleViewportLayout(event: LayoutChangeEvent) {
    handleLayout(event);
    const focusedInput = keyboardHeight > 0 ? TextInput.State.currentlyFocusedInput() : null;
    if (focusedInput) revealField(focusedInput);
  }

  return (
    <View
      role="dialog"
      aria-modal={isTopSheet}
      aria-hidden={!isTopSheet}
      aria-label={title}
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={[
        { maxHeight, paddingBottom },
        !isScrollable && { height: maxHeight },
        !isActive && styles.inactive,
      ]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText color="textSecondary" align="center">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="close" accessibilityLabel="Close" onPress={onRequestClose} />
      </View>
      <IsInsideSheetContext value>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            onScroll={handleScroll}
            onLayout={handleViewportLayout}
            scrollEventThrottle={32}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <View ref={contentRef} collapsable={false} style={styles.body}>
              <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
            </View>
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </IsInsideSheetContext>
      {/* The sheet slides in under the finger, where a second tap would confirm it. */}
      <DoubleTapOverlay />
    </View>
  );
}

/** Presented while mounted. On unmount the library animates the last rendered content out. */
function PresentedSheet({ isSwipeEnabled = true, ...props }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const contentRef = useRef<SheetContentHandle>(null);
  const [isPresented, setIsPresented] = useState(false);
  const { isCovered } = useSheetStackEntry(isPresented);
  // Null after unmount, so that the end of the closing animation cannot close a reopened sheet.
  const onRequestCloseRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    onRequestCloseRef.current = props.onRequestClose;
    return () => {
      onRequestCloseRef.current = null;
    };
  }, [props.onRequestClose]);

  const requestClose = useCallback(() => onRequestCloseRef.current?.(), []);
  useHardwareBack(requestClose);

  useEffect(() => {
    const modal = modalRef.current;
    // The content outlives this component by the closing animation, in which a second tap on
    // its save button would save twice.
    const deactivateContent = () => contentRef.current?.deactivate();
    Keyboard.dismiss();
    modal?.present();
    return () => {
      deactivateContent();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  // The library's own press behaviours move the sheet before `onRequestClose` can refuse.
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.55}
        pressBehavior="none"
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        accessibilityHint={null}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={requestClose} style={styles.fill} />
        <DoubleTapOverlay />
      </BottomSheetBackdrop>
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top}
      enablePanDownToClose={isSwipeEnabled}
      enableContentPanningGesture={false}
      onAnimate={(_fromIndex, toIndex) => setIsPresented(toIndex >= 0)}
      onDismiss={requestClose}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The default groups all content into one adjustable element for screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, (windowWidth - sizes.contentMaxWidth) / 2) }}
    >
      <BottomSheetView>
        <SheetContent {...props} isCovered={isCovered} ref={contentRef} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

/**
 * Shown only while its screen is focused. A second tap can leave the screen before the backdrop
 * appears, and a blurred tab is frozen, so it could never close a sheet that outlasted it.
 */
export function Sheet(props: SheetProps) {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
  handleBar: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: sizes.touchTarget + spacing.sm,
    paddingRight: spacing.sm,
  },
  titles: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.md },
  fill: { flex: 1 },
  inactive: { pointerEvents: 'none' },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
