import { StyleSheet, View } from 'react-native';
import { CoolingSection } from '../../../src/components/cooling/CoolingSection';
import { FirstSteps } from '../../../src/components/home/FirstSteps';
import { formatGreeting } from '../../../src/components/home/formatGreeting';
import { SiteSwitcher } from '../../../src/components/home/SiteSwitcher';
import { StockTiles } from '../../../src/components/home/StockTiles';
import { UseFirstSection } from '../../../src/components/home/UseFirstSection';
import { OverdueChecksSection } from '../../../src/components/records/OverdueChecksSection';
import { SwitchUserButton } from '../../../src/components/sharedDevice/SwitchUserButton';
import { AllergenWarningBanner } from '../../../src/components/stock/AllergenWarningBanner';
import { DayDot, ScreenLayout, useIsWideLayout } from '../../../src/components/ui';
import { useAppRuntime } from '../../../src/hooks/useAppRuntime';
import { useToday } from '../../../src/hooks/useNow';
import { useSite, useUser } from '../../../src/hooks/useSession';
import { useStockSummary } from '../../../src/hooks/useStockSummary';
import { sizes, spacing } from '../../../src/theme';

export default function HomeScreen() {
  const { syncNow } = useAppRuntime();
  const { displayName } = useUser();
  const site = useSite();
  const today = useToday();
  const summary = useStockSummary();
  const isWide = useIsWideLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <ScreenLayout
      variant="tab"
      isWide
      title={formatGreeting(displayName, summary.now, site)}
      subtitle={<SiteSwitcher />}
      headerAction={
        <>
          <SwitchUserButton />
          <DayDot date={today} today={today} size={sizes.touchTarget} />
        </>
      }
      onRefresh={syncNow}
    >
      <View style={isWide ? styles.columns : styles.column}>
        <View style={columnStyle}>
          <AllergenWarningBanner batchCount={summary.mislabelledBatchCount} />
          <StockTiles itemCounts={summary.itemCounts} />
          <FirstSteps />
          <OverdueChecksSection />
          <CoolingSection />
        </View>
        <View style={columnStyle}>
          <UseFirstSection summary={summary} limit={isWide ? 8 : 5} />
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { gap: spacing.md },
  wideColumn: { flex: 1 },
});
