import { useCallback, useRef } from 'react';
import { useServices } from './useAppRuntime';

/** A tap this soon after the previous one is the second half of a double tap. */
const DOUBLE_TAP_MS = 500;

/** Returns a function to call on each tap, which is false for the second half of a double tap. */
export function useDoubleTapGuard(): () => boolean {
  const services = useServices();
  const lastTapAtRef = useRef(-Infinity);
  return useCallback(() => {
    const now = services.getCurrentTime();
    if (Math.abs(now - lastTapAtRef.current) < DOUBLE_TAP_MS) return false;
    lastTapAtRef.current = now;
    return true;
  }, [services]);
}
