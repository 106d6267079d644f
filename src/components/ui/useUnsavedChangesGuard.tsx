import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { DiscardChangesSheet } from './ConfirmSheet';

/**
 * Asks before any navigation removes a screen while `isDirty`. Render `discardSheet` in the screen,
 * and call `allowLeaving` after a successful save, before navigating.
 */
export function useUnsavedChangesGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // An action that was already blocked once passes the guard when it is dispatched again.
  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function handleDiscard() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardSheet = (
    <DiscardChangesSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={handleDiscard}
    />
  );
  return { discardSheet, allowLeaving };
}
