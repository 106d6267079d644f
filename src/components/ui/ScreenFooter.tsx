import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

interface ScreenFooterProps {
  /** The distance to the bottom of the window: the safe area and any tab bar. */
  heightBelow: number;
  /** Shortens the body above by the part that the keyboard covers. */
  isBodyResized: boolean;
  children?: ReactNode;
}

/** Keeps `children` above the keyboard, which does not resize an edge-to-edge window. */
export function ScreenFooter({ heightBelow, isBodyResized, children }: ScreenFooterProps) {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The shortcut bar of a hardware keyboard is lower than the tab bar and moves nothing.
  const openedOffset = Math.min(heightBelow, keyboardHeight);
  return (
    <>
      {isBodyResized && <View style={{ height: keyboardHeight - openedOffset }} />}
      {children ? (
        <KeyboardStickyView offset={{ opened: openedOffset }}>{children}</KeyboardStickyView>
      ) : null}
    </>
  );
}
