import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Returns the height that the keyboard is moving to, and keeps its last value once `isActive` is
 * false. It starts at 0, unlike `useKeyboardState`, because opening a sheet dismisses the keyboard.
 */
export function useSheetKeyboardHeight(isActive: boolean): number {
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    if (!isActive) return;
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', ({ height }) => setKeyboardHeight(height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isActive]);

  return keyboardHeight;
}
