import { generateId } from '@lidmark/domain';
import { useState } from 'react';
import { useDispatch } from '../../hooks/useDispatch';
import { Button, ScreenLayout, SegmentTabs } from '../ui';
import { ListTitleSheet } from './ListTitleSheet';
import { OpenLists } from './OpenLists';
import { PurchaseHistoryList } from './PurchaseHistoryList';
import { openShoppingList } from './shoppingLinks';

const TABS = [
  { value: 'lists', label: 'Lists' },
  { value: 'history', label: 'History' },
] as const;

export function ShoppingScreen({ initialTab }: { initialTab: (typeof TABS)[number]['value'] }) {
  const dispatch = useDispatch();
  const [tab, setTab] = useState(initialTab);
  const [isCreating, setIsCreating] = useState(false);
  const isListsTab = tab === 'lists';

  async function handleCreate(title: string) {
    const listId = generateId();
    if (!(await dispatch({ type: 'shoppingList.create', payload: { listId, title } }))) return;
    setIsCreating(false);
    openShoppingList(listId);
  }

  return (
    <ScreenLayout
      title={isListsTab ? 'Shopping lists' : 'Purchase history'}
      isScrollable={false}
      footer={
        isListsTab && <Button label="New list" icon="add" onPress={() => setIsCreating(true)} />
      }
    >
      <SegmentTabs options={TABS} value={tab} onChange={setTab} />
      {isListsTab ? <OpenLists /> : <PurchaseHistoryList />}
      {isCreating && (
        <ListTitleSheet
          heading="New list"
          submitLabel="Create list"
          onSubmit={handleCreate}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ScreenLayout>
  );
}
