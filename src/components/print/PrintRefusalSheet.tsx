import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { ConfirmSheet } from '../ui';
import { WrongClockSheet } from './WrongClockSheet';

/** A sheet, because the print that was refused may have been started from another sheet. */
export function PrintRefusalSheet() {
  const { print } = useAppRuntime();
  const refusal = useStore(print, (state) => state.refusal);
  const dismissRefusal = useStore(print, (state) => state.dismissRefusal);
  const { dismissAll } = useBottomSheetModal();

  // The next person on a shared device must not see the answer to someone else's tap.
  useEffect(() => dismissRefusal, [dismissRefusal]);

  function openPrinterSettings() {
    dismissRefusal();
    dismissAll();
    router.navigate('/printer');
  }

  if (!refusal) return null;
  if (refusal.reason === 'clockWrong') return <WrongClockSheet onClose={dismissRefusal} />;

  const text =
    refusal.reason === 'labelTooSmall'
      ? { title: `Label too small for ${refusal.itemName}`, message: refusal.message }
      : {
          title: 'Set up the printer',
          message: 'This phone needs the label printer’s address before it can print.',
        };
  return (
    <ConfirmSheet
      {...text}
      isOpen
      onClose={dismissRefusal}
      confirmLabel="Open Printer Settings"
      cancelLabel="Not now"
      onConfirm={openPrinterSettings}
    />
  );
}
