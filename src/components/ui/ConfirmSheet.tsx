import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet stays open until the caller clears `isOpen`, so a failure can be shown in it. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  children,
}: ConfirmSheetProps) {
  if (!isOpen) return null;
  return (
    <Sheet
      title={title}
      onRequestClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      {message ? (
        <AppText variant="bodyLarge" align="center">
          {message}
        </AppText>
      ) : null}
      {children}
    </Sheet>
  );
}

/** The question asked before unsaved input is dropped. */
export function DiscardChangesSheet(
  props: Pick<ConfirmSheetProps, 'isOpen' | 'onClose' | 'onConfirm'>,
) {
  return (
    <ConfirmSheet
      {...props}
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
