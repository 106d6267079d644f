import { formatShoppingListText, listBoughtLines, type ShoppingList } from '@lidmark/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useAppRuntime';
import { useDispatch } from '../../hooks/useDispatch';
import { runAction } from '../../utils/runAction';
import { showToast } from '../../utils/showToast';
import { ConfirmSheet, FormSheet, IconButton, ListGroup, ListItem, navigateBack } from '../ui';
import { ListTitleSheet } from './ListTitleSheet';

export function ShareListButton({ list }: { list: ShoppingList }) {
  const { fileSharing } = useServices();
  return (
    <IconButton
      icon="share-outline"
      accessibilityLabel="Share list"
      onPress={() => runAction(() => fileSharing.shareText(formatShoppingListText(list)))}
    />
  );
}

/** Share, and a menu to rename or delete the list. */
export function ListHeaderActions({ list }: { list: ShoppingList }) {
  const dispatch = useDispatch();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const listId = list.id;
  const hasPurchases = listBoughtLines(list).length > 0;

  async function renameList(title: string) {
    if (await dispatch({ type: 'shoppingList.rename', payload: { listId, title } })) closeSheet();
  }

  async function deleteList() {
    if (!(await dispatch({ type: 'shoppingList.delete', payload: { listId } }))) return;
    navigateBack();
    showToast({ message: `Deleted ${list.title}` });
  }

  return (
    <View style={styles.actions}>
      {list.lines.length > 0 && <ShareListButton list={list} />}
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="List options"
        onPress={() => setOpenSheet('menu')}
      />
      <FormSheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={list.title}>
        <ListGroup>
          <ListItem icon="create-outline" title="Rename" onPress={() => setOpenSheet('rename')} />
          <ListItem
            icon="trash-outline"
            title="Delete list"
            titleColor={hasPurchases ? 'textSecondary' : 'danger'}
            subtitle={hasPurchases && 'A list with ticked items is kept for History'}
            onPress={hasPurchases ? undefined : () => setOpenSheet('delete')}
          />
        </ListGroup>
      </FormSheet>
      {openSheet === 'rename' && (
        <ListTitleSheet
          heading="Rename list"
          submitLabel="Save"
          initialTitle={list.title}
          onSubmit={renameList}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete ${list.title}?`}
        message="It disappears for everyone at this site."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
