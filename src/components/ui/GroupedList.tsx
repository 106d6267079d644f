import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { colors, radius, sizes, spacing } from '../../theme';
import { ListCell } from './ListCell';
import { SectionHeader } from './SectionHeader';
import { useRefreshControl } from './useRefreshControl';

export interface ListSection<Item> {
  key: string;
  title?: string;
  detail?: string;
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: 'header'; key: string; title: string; detail?: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> {
  /** Sections without items are omitted. */
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  /** A row renders again only when its item's fields or this function changes, so memoize it. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const { key, title, detail, items } of sections) {
    if (title && items.length > 0) entries.push({ type: 'header', key, title, detail });
    items.forEach((item, index) => {
      entries.push({
        type: 'row',
        key: `${key}/${getKey(item)}`,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      });
    });
  }
  return entries;
}

interface GroupedRowProps<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  renderItem: (item: Item) => ReactNode;
}

function GroupedRow<Item>({ item, isFirst, isLast, renderItem }: GroupedRowProps<Item>) {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <View style={styles.divider} />}
      {renderItem(item)}
    </View>
  );
}

/** A pull replaces every child of a changed row, such as a list's lines, with an equal object. */
function areRowPropsEqual<Item>(
  { item: previousItem, ...previousProps }: GroupedRowProps<Item>,
  { item, ...props }: GroupedRowProps<Item>,
): boolean {
  return shallow(previousProps, props) && shallow(previousItem, item);
}

// memo() erases the type parameter.
const MemoizedRow = memo(GroupedRow, areRowPropsEqual) as typeof GroupedRow;

/** A virtualized list of outlined groups, for a `ScreenLayout` with `isScrollable={false}`. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
}: GroupedListProps<Item>) {
  const entries = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);
  const refreshControl = useRefreshControl(onRefresh);

  const renderEntry = useCallback(
    ({ item: entry }: { item: ListEntry<Item> }) =>
      entry.type === 'header' ? (
        <View style={styles.header}>
          <SectionHeader title={entry.title} detail={entry.detail} />
        </View>
      ) : (
        <MemoizedRow
          item={entry.item}
          isFirst={entry.isFirst}
          isLast={entry.isLast}
          renderItem={renderItem}
        />
      ),
    [renderItem],
  );

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      // FlashList can keep a pooled cell at an index that shorter data has removed, and then throws.
      // It keeps only cells of a type that is still in use, so the type includes the length.
      getItemType={(entry) => `${entry.type}/${entries.length}`}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      // Anchoring would scroll past the rows that a cleared search inserts at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md, gap: spacing.md },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderLeftWidth: sizes.outline,
    borderRightWidth: sizes.outline,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: sizes.outline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: sizes.outline,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
  divider: { height: 1, backgroundColor: colors.divider },
});
