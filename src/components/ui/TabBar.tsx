import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TABS = [
  { name: 'index', label: 'Home', icon: 'home' },
  { name: 'print', label: 'Print', icon: 'print' },
  { name: 'scan', label: 'Scan', icon: 'scan' },
  { name: 'stock', label: 'Stock', icon: 'cube' },
  { name: 'more', label: 'More', icon: 'menu' },
] as const;

type Tab = (typeof TABS)[number];

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  badgeCount?: number;
  onPress: () => void;
}

function TabButton({ tab, isActive, badgeCount = 0, onPress }: TabButtonProps) {
  const isRaised = tab.name === 'scan';
  const color = isActive ? 'text' : 'textSecondary';
  return (
    <AppPressable
      role="tab"
      aria-selected={isActive}
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} to review` : tab.label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={isRaised && styles.raised}>
        <Icon
          name={isActive ? tab.icon : `${tab.icon}-outline`}
          size={26}
          color={isRaised ? 'textInverse' : color}
        />
      </View>
      <AppText variant="tabLabel" color={color} maxFontSizeMultiplier={1.3}>
        {tab.label}
      </AppText>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tabLabel" color="textInverse" allowFontScaling={false}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

interface TabBarProps {
  /** The route name of the focused tab. */
  activeTab: string | undefined;
  onSelect: (routeName: Tab['name']) => void;
  badgeCounts?: Partial<Record<Tab['name'], number>>;
}

export function TabBar({ activeTab, onSelect, badgeCounts }: TabBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={tab.name === activeTab}
            badgeCount={badgeCounts?.[tab.name]}
            onPress={() => onSelect(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.background, borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: {
    height: sizes.tabBar,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.sm,
  },
  raised: {
    width: 58,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: '55%',
    paddingHorizontal: spacing.xs,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
