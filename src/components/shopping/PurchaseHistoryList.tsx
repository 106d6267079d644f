import {
  formatCalendarDate,
  formatPrice,
  getStartOfDay,
  LIMITS,
  type PurchaseEntry,
} from '@lidmark/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { usePurchaseHistory, type PurchaseHistory } from '../../hooks/usePurchaseHistory';
import { useSite } from '../../hooks/useSession';
import { NetworkError } from '../../services/api/Api';
import { spacing } from '../../theme';
import { describeError } from '../../utils/describeError';
import {
  AlertBanner,
  Button,
  EmptyView,
  GroupedList,
  LoadingPlaceholder,
  SearchField,
} from '../ui';
import { PurchaseRow } from './PurchaseRow';

function getEntryKey({ key }: PurchaseEntry): string {
  return key;
}

function renderEntry(entry: PurchaseEntry) {
  return <PurchaseRow entry={entry} />;
}

function OlderListsStatus({ history }: { history: PurchaseHistory }) {
  if (history.isLoading) {
    return <LoadingPlaceholder rowCount={1} accessibilityLabel="Loading older purchases" />;
  }
  if (!history.error) {
    return <Button label="Show older purchases" variant="secondary" onPress={history.loadMore} />;
  }
  const isOffline = history.error instanceof NetworkError;
  return (
    <AlertBanner
      tone="neutral"
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      title={isOffline ? 'Older purchases need a connection' : 'Older purchases didn’t load'}
      message={isOffline ? 'This phone keeps the last 90 days.' : describeError(history.error)}
      action={{ label: 'Retry', onPress: history.loadMore }}
    />
  );
}

function EmptyHistory({ search, onClear }: { search: string; onClear: () => void }) {
  return search === '' ? (
    <EmptyView
      illustration="shopping"
      title="No purchases yet"
      message="A list moves here, with its prices, once it is complete."
    />
  ) : (
    <EmptyView
      illustration="search"
      title={`No purchases of “${search}”`}
      action={{ label: 'Clear search', onPress: onClear }}
    />
  );
}

export function PurchaseHistoryList() {
  const site = useSite();
  const { syncNow } = useAppRuntime();
  const [query, setQuery] = useState('');
  const search = query.trim().slice(0, LIMITS.nameLength);
  const history = usePurchaseHistory(search);
  const { months, loadedSince, isComplete } = history;

  const sections = useMemo(
    () =>
      months.map(({ date, entries, total }) => {
        // The total of a partly loaded month would be too low.
        const hasTotal = total !== null && getStartOfDay(date, site) > loadedSince;
        return {
          key: date,
          title: formatCalendarDate(date, 'MMMM yyyy'),
          detail: hasTotal ? formatPrice(total, site.currency) : undefined,
          items: entries,
        };
      }),
    [months, loadedSince, site],
  );

  function handleEndReached() {
    if (!isComplete && !history.isLoading && !history.error) void history.loadMore();
  }

  return (
    <>
      <SearchField placeholder="Search by item" value={query} onChangeText={setQuery} />
      <GroupedList
        sections={sections}
        getKey={getEntryKey}
        renderItem={renderEntry}
        onRefresh={() => Promise.all([syncNow(), history.refresh()])}
        onEndReached={handleEndReached}
        empty={
          isComplete ? <EmptyHistory search={search} onClear={() => setQuery('')} /> : undefined
        }
        footer={
          isComplete ? undefined : (
            <View style={styles.footer}>
              <OlderListsStatus history={history} />
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: spacing.lg },
});
