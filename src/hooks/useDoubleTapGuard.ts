import { useMemo, useRef } from 'react';

/** A tap this soon after the previous one is the second half of a double tap. */
export const DOUBLE_TAP_MS = 500;

interface DoubleTapGuard {
  /** Call on each tap. False for the second half of a double tap. */
  acceptTap(): boolean;
  /** Starts the interval again, for an action whose result moves another control under the finger. */
  restartInterval(): void;
}

/** Covers what a button's busy state cannot: an action that finishes between the two taps. */
export function useDoubleTapGuard(): DoubleTapGuard {
  // A timeout, not a comparison of times: the render after the first tap can delay the second.
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  return useMemo(() => {
    function restartInterval(): void {
      clearTimeout(timeoutIdRef.current);
      timeoutIdRef.current = setTimeout(() => {
        timeoutIdRef.current = undefined;
      }, DOUBLE_TAP_MS);
    }

    function acceptTap(): boolean {
      if (timeoutIdRef.current !== undefined) return false;
      restartInterval();
      return true;
    }

    return { acceptTap, restartInterval };
  }, []);
}
