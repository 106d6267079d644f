import { useRef, useState } from 'react';

/** Wraps `onPress` so that presses are ignored while the promise that it returned is pending. */
export function usePressGuard(onPress: () => unknown) {
  // Two taps can arrive before the next render, so state alone cannot block the second.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress: () => void handlePress() };
}
