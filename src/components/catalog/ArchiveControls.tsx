import type { CatalogItem } from '@lidmark/domain';
import { useState } from 'react';
import { useDispatch } from '../../hooks/useDispatch';
import { showToast } from '../../utils/showToast';
import { AlertBanner, Button, ConfirmSheet } from '../ui';

function useSetArchived({ id: itemId, name }: CatalogItem) {
  const dispatch = useDispatch();
  return async (archived: boolean) => {
    const isSaved = await dispatch({ type: 'item.setArchived', payload: { itemId, archived } });
    if (isSaved) showToast({ message: `${name} ${archived ? 'archived' : 'restored'}` });
    return isSaved;
  };
}

export function ArchivedBanner({ item }: { item: CatalogItem }) {
  const setArchived = useSetArchived(item);
  return (
    <AlertBanner
      tone="neutral"
      icon="archive"
      title="Archived"
      message="It isn’t offered for printing or receiving."
      action={{ label: 'Restore item', onPress: () => setArchived(false) }}
    />
  );
}

export function ArchiveButton({ item, onArchived }: { item: CatalogItem; onArchived: () => void }) {
  const setArchived = useSetArchived(item);
  const [isConfirming, setIsConfirming] = useState(false);

  async function archiveItem() {
    if (!(await setArchived(true))) return;
    setIsConfirming(false);
    onArchived();
  }

  return (
    <>
      <Button
        label="Archive item"
        icon="archive-outline"
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Archive ${item.name}?`}
        message="It leaves the print list. Its batches, labels and history stay, and you can restore it at any time."
        confirmLabel="Archive"
        onConfirm={archiveItem}
      />
    </>
  );
}
