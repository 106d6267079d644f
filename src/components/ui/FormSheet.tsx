import { useState } from 'react';
import { DiscardChangesSheet } from './ConfirmSheet';
import { Sheet, type SheetContentProps } from './Sheet';

interface FormSheetProps extends SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
  /** Asks before the user closes the sheet. Clearing `isOpen` never asks. */
  isDirty?: boolean;
}

function OpenFormSheet({ onClose, isDirty = false, ...props }: Omit<FormSheetProps, 'isOpen'>) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        {...props}
        isSwipeEnabled={!isDirty}
        onRequestClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      />
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={onClose}
      />
    </>
  );
}

/**
 * Children are mounted only while `isOpen`, in a portal at the root: they do not receive context
 * that is provided below `BottomSheetModalProvider`, such as the route's parameters.
 */
export function FormSheet({ isOpen, ...props }: FormSheetProps) {
  return isOpen ? <OpenFormSheet {...props} /> : null;
}
