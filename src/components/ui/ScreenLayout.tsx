import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { RevealFieldContext, useFieldScroll } from './fieldScroll';
import { IconButton } from './IconButton';
import { ScreenFooter } from './ScreenFooter';
import { useRefreshControl } from './useRefreshControl';

interface ScreenHeaderProps {
  title?: string;
  /** A string is drawn as secondary text; an element is rendered as it is. */
  subtitle?: ReactNode;
  headerAction?: ReactNode;
  /**
   * `stack` has a back button. `tab` has a large title and sits above the tab bar. `root` has a
   * large title and neither, as on Sign In.
   */
  variant?: 'stack' | 'tab' | 'root';
  onBack?: () => void;
}

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Pass false when the body holds a `GroupedList` or otherwise fills the screen. */
  isScrollable?: boolean;
  /** Uses a tablet's width, for a `SplitView`. */
  isWide?: boolean;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Returns to the previous screen, or to Home after a deep link, which leaves no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function ScreenHeader({
  title,
  subtitle,
  headerAction,
  variant,
  onBack = navigateBack,
}: ScreenHeaderProps) {
  const isStack = variant === 'stack';
  if (!isStack && !title) return null;
  return (
    <View style={[styles.header, isStack && styles.stackHeader]}>
      {isStack && <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />}
      <View style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant={isStack ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : null}
        {typeof subtitle === 'string' ? (
          <AppText color="textSecondary">{subtitle}</AppText>
        ) : (
          subtitle
        )}
      </View>
      {headerAction ? <View style={styles.headerAction}>{headerAction}</View> : null}
    </View>
  );
}

/** The root layout applies the top inset; the tab bar applies the bottom inset of tab screens. */
export function ScreenLayout({
  variant = 'stack',
  isScrollable = true,
  isWide = false,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const { scrollRef, contentRef, revealField, handleScroll, handleLayout } =
    useFieldScroll<KeyboardAwareScrollViewRef>();
  const isTab = variant === 'tab';
  const heightBelowFooter = insets.bottom + (isTab ? sizes.tabBar : 0);
  const column = [styles.column, isWide && styles.wideColumn];

  return (
    <View
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: isTab ? 0 : insets.bottom,
        },
      ]}
    >
      <View style={column}>
        <ScreenHeader variant={variant} {...headerProps} />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          onScroll={handleScroll}
          onLayout={handleLayout}
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={styles.scrollContent}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[column, styles.body, styles.scrollBody]}
          >
            <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[column, styles.body, styles.fill]}>{children}</View>
      )}
      <ScreenFooter heightBelow={heightBelowFooter} isBodyResized={!isScrollable}>
        {footer ? (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[column, styles.footer]}
          >
            {footer}
          </View>
        ) : null}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  wideColumn: { maxWidth: sizes.wideContentMaxWidth },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stackHeader: { paddingLeft: spacing.xs },
  titles: { flex: 1 },
  headerAction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
  },
  scrollContent: { flexGrow: 1 },
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  scrollBody: { flexGrow: 1, paddingBottom: spacing.xl },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.background,
  },
});
