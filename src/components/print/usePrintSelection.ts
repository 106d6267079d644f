import { generateId, getSubjectFields, type CustomItem, type PrintSubject } from '@lidmark/domain';
import { router } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRow } from '../../hooks/useRows';
import { useIsWideLayout } from '../ui';

/** `key` identifies one opening of the form, which has its own label code and input. */
type Selection = { key: string } & ({ itemId: string } | { customItem: CustomItem });

/** What the Print tab prints next: in a pane beside the list on a tablet, else on its own screen. */
export function usePrintSelection() {
  const { print } = useAppRuntime();
  const isWide = useIsWideLayout();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [blockedSelection, setBlockedSelection] = useState<Selection | null>(null);
  const isPaneDirtyRef = useRef(false);
  const itemId = isWide && selection && 'itemId' in selection ? selection.itemId : undefined;
  const item = useRow('items', itemId);

  const requestSelection = useCallback(
    (next: Selection) => {
      Keyboard.dismiss();
      if (isWide) {
        if (isPaneDirtyRef.current) setBlockedSelection(next);
        else setSelection(next);
      } else if ('itemId' in next) {
        router.navigate(`/print/${next.itemId}`);
      } else {
        print.getState().setCustomItem(next.customItem);
        router.navigate('/print/custom');
      }
    },
    [isWide, print],
  );

  const selectItem = useCallback(
    (nextItemId: string) => {
      if (nextItemId !== itemId) requestSelection({ key: generateId(), itemId: nextItemId });
    },
    [itemId, requestSelection],
  );

  const setIsPaneDirty = useCallback((isDirty: boolean) => {
    isPaneDirtyRef.current = isDirty;
  }, []);

  let subject: PrintSubject | null = item && !item.archived ? { item } : null;
  if (isWide && selection && 'customItem' in selection)
    subject = { customItem: selection.customItem };

  return {
    subject,
    paneKey: `${selection?.key}/${subject && getSubjectFields(subject).unit}`,
    itemId,
    selectItem,
    selectCustomItem: (customItem: CustomItem) =>
      requestSelection({ key: generateId(), customItem }),
    editCustomItem: (customItem: CustomItem) =>
      setSelection((current) => current && { key: current.key, customItem }),
    /** Keeps a selection that the user made while the printer was answering. */
    clearSelection: () =>
      setSelection((current) => (current?.key === selection?.key ? null : current)),
    setIsPaneDirty,
    discardSheetProps: {
      isOpen: blockedSelection !== null,
      onClose: () => setBlockedSelection(null),
      onConfirm: () => {
        setSelection(blockedSelection);
        setBlockedSelection(null);
      },
    },
  };
}
