import {
  listBoughtLines,
  listCompletedLists,
  listOpenShoppingLists,
  toPurchaseEntry,
  type PurchaseEntry,
  type ShoppingList,
} from '@lidmark/domain';
import { useMemo } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import { usePersonNames, useSite } from '../../hooks/useSession';
import { formatRelativeDay } from '../../utils/formatTime';
import { AppText, EmptyView, GroupedList, ListItem, StatusBadge, type ListSection } from '../ui';
import { PurchaseRow } from './PurchaseRow';
import { openShoppingList } from './shoppingLinks';

const RECENT_LIST_COUNT = 3;

type Row = ShoppingList | PurchaseEntry;

function OpenListRow({ list }: { list: ShoppingList }) {
  const getPersonName = usePersonNames();
  const day = formatRelativeDay(list.createdAt, useNow(), useSite());
  const lineCount = list.lines.length;
  const progress = lineCount === 0 ? 'Empty' : `${listBoughtLines(list).length} of ${lineCount}`;
  return (
    <ListItem
      icon="cart-outline"
      title={list.title}
      subtitle={`${getPersonName(list.createdBy)} · ${day}`}
      trailing={<StatusBadge label={progress} />}
      onPress={() => openShoppingList(list.id)}
    />
  );
}

function getRowKey(row: Row): string {
  return 'list' in row ? row.key : row.id;
}

function renderRow(row: Row) {
  return 'list' in row ? <PurchaseRow entry={row} /> : <OpenListRow list={row} />;
}

/** The open lists, above the last few that were completed. */
export function OpenLists() {
  const { syncNow } = useAppRuntime();
  const lists = useRows('shoppingLists');
  const sections = useMemo((): [ListSection<Row>, ListSection<Row>] => {
    const recentLists = listCompletedLists(lists.values()).slice(0, RECENT_LIST_COUNT);
    return [
      { key: 'open', title: 'Open', items: listOpenShoppingLists(lists.values()) },
      { key: 'completed', title: 'Recently completed', items: recentLists.map(toPurchaseEntry) },
    ];
  }, [lists]);
  const hasOnlyCompletedLists = sections[0].items.length === 0 && sections[1].items.length > 0;

  return (
    <GroupedList
      sections={sections}
      getKey={getRowKey}
      renderItem={renderRow}
      onRefresh={syncNow}
      header={
        hasOnlyCompletedLists ? (
          <AppText color="textSecondary">No open lists. Start one for the next order.</AppText>
        ) : undefined
      }
      empty={
        <EmptyView
          illustration="shopping"
          title="No shopping lists"
          message="Start a list, then add everything that is running low in one tap."
        />
      }
    />
  );
}
