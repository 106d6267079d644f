import {
  buildLineTick,
  formatCount,
  listBoughtLines,
  type NewShoppingLine,
  type ShoppingLine,
  type ShoppingList,
} from '@lidmark/domain';
import { useCallback, useState } from 'react';
import { useAppRuntime, useServices } from '../../hooks/useAppRuntime';
import { useDispatch } from '../../hooks/useDispatch';
import { ConfirmSheet, EmptyView, ScreenLayout } from '../ui';
import { AddItemSheet } from './AddItemSheet';
import { EditLineSheet } from './EditLineSheet';
import { CompletedLineRow, LineList, OpenLineRow } from './LineRows';
import { CompletedListFooter, OpenListFooter } from './ListFooters';
import { ListHeaderActions } from './ListHeaderActions';
import { CompletedSummary, ListProgress } from './ListSummary';
import { NewLineSheet } from './NewLineSheet';

type OpenSheet =
  | { name: 'addItem' | 'complete' }
  | { name: 'newLine'; line: NewShoppingLine }
  | { name: 'editLine'; line: ShoppingLine };

/** A list in the replica, open or completed. */
export function ShoppingListScreen({ list }: { list: ShoppingList }) {
  const { syncNow } = useAppRuntime();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const { id: listId, completedAt } = list;
  const isOpen = completedAt === null;
  const untickedCount = list.lines.length - listBoughtLines(list).length;

  const editLine = useCallback((line: ShoppingLine) => setSheet({ name: 'editLine', line }), []);

  const renderLine = useCallback(
    (line: ShoppingLine) => {
      if (!isOpen) return <CompletedLineRow line={line} onEdit={editLine} />;
      const handleTick = (isChecked: boolean) => {
        haptics.playFeedback('selection');
        void dispatch(buildLineTick(listId, line.id, isChecked));
      };
      return <OpenLineRow line={line} onTick={handleTick} onEdit={editLine} />;
    },
    [isOpen, listId, dispatch, haptics, editLine],
  );

  async function setCompleted(isCompleted: boolean) {
    const payload = { listId, isCompleted };
    if (await dispatch({ type: 'shoppingList.setCompleted', payload })) closeSheet();
  }

  function handleComplete() {
    return untickedCount > 0 ? setSheet({ name: 'complete' }) : setCompleted(true);
  }

  function renderSummary() {
    if (!isOpen) return <CompletedSummary list={list} completedAt={completedAt} />;
    if (list.lines.length > 0) return <ListProgress list={list} onComplete={handleComplete} />;
  }

  return (
    <ScreenLayout
      title={list.title}
      headerAction={<ListHeaderActions list={list} />}
      isScrollable={false}
      footer={
        isOpen ? (
          <OpenListFooter list={list} onAddItem={() => setSheet({ name: 'addItem' })} />
        ) : (
          <CompletedListFooter list={list} onReopen={() => setCompleted(false)} />
        )
      }
    >
      <LineList
        // Remounting scrolls to the summary, which says where a completed list went.
        key={list.status}
        lines={list.lines}
        renderItem={renderLine}
        header={renderSummary()}
        onRefresh={syncNow}
        empty={
          <EmptyView
            illustration="shopping"
            title="Nothing on this list"
            message="Add what is running low, or choose items one by one."
          />
        }
      />
      {sheet?.name === 'addItem' && (
        <AddItemSheet
          list={list}
          onSelectNewLine={(line) => setSheet({ name: 'newLine', line })}
          onSelectListedLine={editLine}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'newLine' && (
        <NewLineSheet listId={listId} line={sheet.line} onClose={closeSheet} />
      )}
      {sheet?.name === 'editLine' && (
        <EditLineSheet listId={listId} line={sheet.line} onClose={closeSheet} />
      )}
      <ConfirmSheet
        isOpen={sheet?.name === 'complete'}
        onClose={closeSheet}
        title="Complete this list?"
        message={`It moves to History, with ${formatCount(untickedCount, 'item')} marked as not bought.`}
        confirmLabel="Complete list"
        cancelLabel="Keep shopping"
        onConfirm={() => setCompleted(true)}
      />
    </ScreenLayout>
  );
}
